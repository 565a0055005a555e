// Each list is comma-separated, and matched without case, accents or
// punctuation. Words that are also given names (Max, Mark, Dean) are left out.

/** Values of a role column. Alone in a name cell, they mark a signature line. */
export const NON_STUDENT_ROLES = `
  teacher, teachers, editingteacher, headteacher, headmaster, headmistress,
  principal, hod, coordinator, instructor, professor, lecturer, tutor,
  trainer, faculty, staff, assistant, aide, administrator, admin, manager,
  designer, grader, observer, organizer, proctor, invigilator, examiner,
  parent, guardian, relative, enseignant, enseignante, professeur, directeur,
  directrice, lehrer, lehrerin, lehrkraft, klassenlehrer, klassenlehrerin,
  klassenleitung, schulleiter, schulleiterin, schulleitung, dozent, dozentin,
  profesor, profesora, professora, docente, director, directora, diretor,
  diretora, coordinador, coordinadora, coordenador, coordenadora, insegnante,
  docent, leraar, nauczyciel, учитель, преподаватель, руководитель, директор,
  शिक्षक, अध्यापक, शिक्षिका, अध्यापिका, कक्षाध्यापक, प्रधानाध्यापक,
  प्रधानाचार्य, معلم, معلمة, المعلم, المعلمة, مدرس, مدير, مديرة, المدير,
  المديرة`;

/** Roles that are also names, and so count in a role column only. */
export const AMBIGUOUS_ROLES = 'ta, guest, owner';

/** These make any role a student's: "Student assistant", "Assistant Monitor". */
export const STUDENT_ROLES = 'student, monitor, prefect, captain';

/** A label when the cell has only these words, LABEL_QUALIFIERS and numbers. */
export const LABEL_WORDS = `
  total, totals, subtotal, count, average, averages, avg, median, maximum,
  minimum, highest, lowest, percentage, summary, strength, points, marks,
  score, date, present, absent, absentees, attendance, boys, girls, male,
  female, students, pupils, sign, signed, remarks, note, notes, weight,
  posting, admissions, continued, combined, jumlah, yhteensä, celkem,
  összesen, σύνολο, effectif, moyenne, garçons, filles, élèves, summe, gesamt,
  insgesamt, anzahl, durchschnitt, kursdurchschnitt, klassendurchschnitt,
  mittelwert, punkte, datum, jungen, mädchen, promedio, media, puntos,
  hombres, mujeres, fecha, alumnos, estudiantes, totale, alunni, punti,
  maschi, femmine, data, pontos, alunos, totaal, aantal, gemiddelde, punten,
  totalt, razem, średnia, punkty, toplam, итого, всего, дата, балл, баллы,
  कुल, योग, दिनांक, तारीख, अंक, औसत, उपस्थित, अनुपस्थित, المجموع, مجموع,
  الإجمالي, إجمالي, العدد, عدد, التاريخ, النقاط, متوسط, المتوسط`;

export const LABEL_QUALIFIERS = `
  no, number, grand, sub, overall, daily, class, section, subject, form,
  course, student, roll, enrolled, records, rows, possible, max, min, due,
  manual, head, vice, new, late, name, initials, général, generale, classe,
  nombre, possibles, mögliche, schüler, clase, posibles, corso, turma,
  possíveis, leerlingen, klasy, средний, классный, छात्र, विद्यार्थी, संख्या,
  कक्षा, الطلاب, الطالبات, الصف, الفصل, المادة, المدرسة, الكلي`;

/** Ignored, except as the first word, where they are initials or given names. */
export const LABEL_CONNECTORS = `
  of, the, in, on, s, de, des, d, la, der, del, da, do, का, की, के`;

/** A label when nothing else is in the cell. */
export const LABEL_PHRASES = `
  test student, student test, demo student, h.o.d, mean, sum, std dev,
  standard deviation, confidential, étudiant test, chef d'établissement,
  le chef d'établissement, estudiante de prueba, profesor jefe,
  dirigente scolastico, il dirigente scolastico, رائد الفصل`;

/** A label whatever follows. */
export const LABEL_PREFIXES = `
  signature, signatures, class teacher, head of, total no, total number,
  prepared by, checked by, verified by, approved by, submitted by, signed by,
  powered by, printed, generated, exported, downloaded, report generated,
  last updated, end of, this is, out of, unterschrift, erstellt am,
  gedruckt am, édité le, imprimé le, fait à, firma, assinatura, handtekening,
  podpis, подпись, हस्ताक्षर, توقيع, التوقيع`;

/** A label whatever precedes. */
export const LABEL_SUFFIXES =
  'signature, हस्ताक्षर, in charge, incharge, previewuser';

/** A heading when a number or a single letter follows: "Section B". */
export const HEADING_WORDS = `
  class, section, group, grade, year, batch, division, period, semester, room,
  classe, groupe, klasse, gruppe, seite, grupo, página, turma, कक्षा, الصف`;

/** A sentence when one of these has words on both sides. */
export const SENTENCE_WORDS =
  'is, are, have, has, must, should, with, not, for, from';

/** Accounts that a gradebook creates, and gives an ID like any student's. */
export const GENERATED_ACCOUNT_NAMES = ['Student, Test'];
