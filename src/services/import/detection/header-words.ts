// Each list is comma-separated, and matched without case or accents.

export const STOP_WORDS = `
  of, the, and, your, legal, official, de, du, des, del, della, dell, dello,
  di, do, da, la, el, der, van, et, und, का, की, के`;

export const STUDENT_WORDS = `
  student, students, pupil, pupils, learner, learners, candidate, candidates,
  child, childs, children, participant, participants, trainee, trainees,
  attendee, attendees, member, members, scholar, employee, staff, delegate,
  athlete, player, stu, stud, élève, élèves, étudiant, étudiante, étudiants,
  apprenant, stagiaire, schüler, schülers, schülerin, schülerinnen,
  teilnehmer, teilnehmerin, alumno, alumna, alumnos, alumnado, estudiante,
  estudiantes, alumne, aluno, aluna, alunos, estudante, alunno, alunna,
  alunni, studente, studenti, allievo, leerling, leerlingen, elev, elevens,
  oppilas, uczeń, ucznia, žák, tanuló, öğrenci, öğrencinin, μαθητής, μαθητή,
  ученик, ученика, учащегося, студент, студента, учень, учня, छात्र, छात्रा,
  विद्यार्थी, طالب, الطالب, الطالبة, الطلاب, التلميذ`;

/** A header with one of these words describes neither the name nor the ID. */
export const OTHER_COLUMN_WORDS = `
  father, fathers, mother, mothers, parent, parents, guardian, guardians,
  carer, caregiver, kin, husband, spouse, contact, emergency, teacher,
  teachers, tutor, instructor, faculty, mentor, advisor, staff, user,
  username, login, nick, nickname, preferred, class, section, course, subject,
  school, college, institute, department, branch, program, programme, company,
  batch, group, groups, team, house, hostel, instrument, room, homeroom, form,
  year, term, grade, file, exam, test, quiz, assignment, project, score,
  marks, points, total, rank, percentage, result, attendance, present, absent,
  fee, fees, amount, balance, email, mail, phone, mobile, tel, telephone,
  whatsapp, address, city, zip, postcode, pincode, postal, cell, mob, ph, hp,
  fax, door, flat, route, account, receipt, national, ssn, passport, curp,
  cpf, pesel, personnummer, bsn, klass, luokka, aadhaar, aadhar, bank, bus,
  locker, date, dob, birth, birthday, age, gender, sex, status, timestamp,
  remarks, notes, comments, signature, mon, tue, wed, monday, tuesday,
  wednesday, père, mère, responsable, professeur, utilisateur, classe, groupe,
  école, sexe, portable, cp, lieu, année, note, vater, vaters, mutter, eltern,
  erziehungsberechtigte, lehrer, benutzername, klasse, kurs, schule,
  geschlecht, geburtsdatum, geb, handy, plz, telefon, adresse, padre, madre,
  apoderado, profesor, docente, usuario, curso, grupo, escuela, sexo, fecha,
  edad, teléfono, celular, móvil, correo, nota, genitore, utente, nascita,
  cellulare, cap, voto, pai, mãe, responsável, encarregado, telefone, cep,
  turma, escola, ouder, telefoon, klas, klasa, rodzica, класс, группа,
  родителя, телефон, पिता, माता, अभिभावक, शिक्षक, कक्षा, विद्यालय, मोबाइल,
  फोन, जन्म, الأب, الأم, ولي, المعلم, المستخدم, الصف, الفصل, المدرسة, الهاتف,
  الجوال`;

/** Headers that are also people's names, and so are never an exact match. */
export const AMBIGUOUS_WORDS = `
  first, last, middle, given, roll, rolle, rola, row, no, mi, sr, sid, nia,
  ra, paterno, materno, vorn, osis, ine, ad, adı, ime, nimi, név, nama, meno,
  code, player, child, childs, schüler, scholar, stu, stud, nis, nim, žák,
  aluna, طالب, أسماء, أسماء طالب, م, ت`;

/** Values that stand for a missing number. */
export const MISSING_VALUE_WORDS = `
  n/a, na, nil, none, null, tba, tbc, tbd, new, pending, unknown, absent, abs,
  ab, a, x`;

/** Single words that fill a column but are not part of a name. */
export const CATEGORY_WORDS = `
  student, male, female, boy, girl, yes, no, present, absent, late, active,
  inactive, paid, unpaid, red, green, blue, yellow`;

/** Headers of side-by-side lists that divide one class. */
export const GROUP_HEADERS = `
  boys, girls, male, female, males, females, garçons, filles, jungen, mädchen,
  niños, niñas, hombres, mujeres, meninos, meninas, maschi, femmine, jongens,
  meisjes, chłopcy, dziewczęta, мальчики, девочки, लड़के, लड़कियाँ, بنين, بنات,
  ذكور, إناث`;

/** Group headers when a number or a single letter follows: "Team B". */
export const NUMBERED_GROUP_WORDS =
  'group, team, table, row, groupe, gruppe, grupo, gruppo, groep';

/** Words that mark a title above a list that has no header. */
export const TITLE_WORDS = `
  attendance, students, pupils, names, class, homeroom, section, year, term,
  semester, session, period, course, subject, teacher, school, academy,
  college, university, institute, department, club, vidyalaya, maths,
  mathematics, science, physics, chemistry, biology, history, geography,
  roster, liste, classe, école, lycée, klasse, klassenliste, schule,
  gymnasium, listado, clase, curso, alumnos, colegio, escuela, elenco, scuola,
  turma, alunos, escola, klasa, список, класс, школа, सूची, कक्षा, विद्यालय,
  قائمة, كشف, الصف, مدرسة`;

/** Title words that are also parts of names, as in "Peyton List". */
export const AMBIGUOUS_TITLE_WORDS = `
  list, register, grade, batch, lista, klas`;

/** Beside one of AMBIGUOUS_TITLE_WORDS, these mark a title: "Fifth Grade". */
export const TITLE_QUALIFIERS = `
  second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth,
  eleventh, twelfth, one, two, three, four, five, six, seven, eight, nine,
  ten, eleven, twelve, morning, afternoon, evening, weekend, junior, senior,
  new, book, sheet, report`;
