/**
 * Comma-separated headers for each kind of column. Matching ignores case,
 * accents, spacing, punctuation, STOP_WORDS and STUDENT_WORDS, so "name" also
 * covers "Name of the Student" and "STUDENT_NAME".
 */
export const HEADER_SYNONYMS = {
  fullName: `
    full name, full names, complete name, display name, sortable name,
    last first, first last, last first middle, last first mi,
    first and last name, last name first name, first name last name,
    name and surname, surname and name, surname forename, surname first name,
    nom complet, nom et prénom, nom et prénoms, noms et prénoms,
    prénom et nom, vollständiger name, name vorname, vorname name,
    nachname vorname, vorname nachname, vor und nachname, nombre completo,
    nombre y apellido, nombre y apellidos, nombres y apellidos,
    apellido y nombre, apellidos y nombre, apellidos y nombres, nome completo,
    nome e cognome, cognome e nome, nominativo, volledige naam,
    imię i nazwisko, nazwisko i imię, jméno a příjmení, příjmení a jméno,
    nume și prenume, ad soyad, adı soyadı, ονοματεπώνυμο, фио, піб,
    фамилия имя, фамилия имя отчество, पूरा नाम, الاسم الكامل, الاسم الثلاثي,
    الاسم الرباعي, الاسم واللقب, họ và tên, họ tên, 姓名, 氏名, 名前, 이름, 성명`,

  // A whole name or, beside a first or last name column, the other part.
  name: `
    name, names, nom, noms, namen, nombre, nombres, nome, naam, namn, navn,
    nimi, név, nume, isim, nama, jméno, meno, ime, όνομα, имя, ім'я, име, नाम,
    नाव, اسم, الاسم, أسماء`,

  firstName: `
    first name, first names, first, name first, given name, given names,
    given, forename, forenames, christian name, prénom, prénoms, prénom 1,
    vorname, vornamen, vorn, rufname, primer nombre, 1er nombre, nombre 1,
    primeiro nome, nome próprio, voornaam, voornamen, roepnaam, förnamn,
    fornavn, etunimi, imię, imiona, keresztnév, etunimet, prenume, ad, adı,
    पहला नाम, प्रथम नाम, الاسم الأول, الاسم الشخصي`,

  middleName: `
    middle name, middle names, middle, mname, middle initial, mi, other names,
    name middle, deuxième prénom, zweiter vorname, zweitname, segundo nombre,
    2º nombre, 2do nombre, nombre 2, secondo nome, nome do meio,
    tussenvoegsel, voorvoegsel, mellannamn, mellomnavn, drugie imię, отчество,
    по батькові, मध्य नाम, الاسم الأوسط`,

  lastName: `
    last name, last names, last, name last, lname, surname, surnames,
    family name, second name, nom de famille, nom d'usage, nom de naissance,
    nachname, nachn, familienname, zuname, apellido, apellidos,
    primer apellido, 1er apellido, apellido 1, apellido paterno, ap paterno,
    paterno, cognome, cognoms, cognom, cognom 1, primer cognom, sobrenome,
    apelido, apelidos, último nome, achternaam, familienaam, efternamn,
    efternavn, etternavn, sukunimi, nazwisko, příjmení, priezvisko, prezime,
    vezetéknév, soyad, soyadı, επώνυμο, фамилия, прізвище, उपनाम, कुलनाम,
    सरनेम, अंतिम नाम, اسم العائلة, الاسم الأخير, الاسم العائلي, اللقب,
    العائلة, الكنية, النسب`,

  secondLastName: `
    segundo apellido, 2º apellido, 2do apellido, apellido 2, apellido materno,
    ap materno, materno, cognom 2, segon cognom`,

  // Replaces a missing first name. Beside "Name", "F. Name" is the father's.
  shortName: `
    preferred name, preferred first name, nickname, known as, initials, fname,
    voorletters`,

  roll: `
    roll, roll no, roll nos, roll number, roll num, roll id, rno, class roll,
    class roll no, class no, class number, número de lista, no de lista,
    número de chamada, no de chamada, no chamada, n.l., nr w dzienniku,
    numer w dzienniku, रोल, रोल नंबर, रोल नम्बर, रोल नं, रोल संख्या,
    अनुक्रमांक, رقم الجلوس`,

  studentId: `
    sis id, sis user id, org defined id, unique id, unique user id,
    external id, extern key, id number, identifier, sid, upn, uln, ssid, osis,
    cwid, usn, prn, lrn, admission no, admission number, admission id, adm no,
    admn no, adno, enrollment, enrollment no, enrollment number,
    enrollment id, enrolment, enrolment no, enrolment number, enrolment id,
    enroll no, registration no, registration number, registration id,
    register no, register number, reg no, regd no, regn no, reg number,
    reg id, index no, index number, matric no, matric number,
    matriculation number, gr no, hall ticket no, hall ticket number,
    university id, school id, college id, registration, exam no, exam number,
    matricule, no d'inscription, ine, matrikelnummer, matrikelnr, matr nr,
    matrícula, matricola, expediente, legajo, nia, ra, no de processo,
    número de processo, stamnummer, stamnr, nr albumu, numer albumu,
    nr indeksu, numer indeksu, okul no, nr matricol, număr matricol, nis,
    nisn, nim, αριθμός μητρώου, номер зачетной книжки, प्रवेश संख्या,
    प्रवेश क्रमांक, नामांकन संख्या, नामांकन क्रमांक, पंजीकरण संख्या,
    पंजीकरण क्रमांक, स्कॉलर नंबर, رقم القيد, رقم التسجيل, الرقم الجامعي,
    الرقم الأكاديمي, الرقم المدرسي, رقم مسار, 学号, 學號, 学籍番号, 학번`,

  id: `
    id, id no, uid, user id, code, identifiant, kennung, código, codice,
    identificador, الكود, كود`,

  number: `
    number, no, num, nr, numéro, nummer, numer, numara, numarası, číslo,
    номер, संख्या, رقم, الرقم`,

  serial: `
    serial, serial no, serial number, sno, sn, sl, sl no, si no, sr, sr no,
    index, row, seq, lfd nr, no d'ordre, no de orden, lp, nr crt, sıra no,
    no п/п, क्रमांक, क्रम, क्र, क्र सं, क्रम संख्या, م, ت, مسلسل, التسلسل,
    الرقم التسلسلي`,

  role: `
    role, roles, user role, course role, role name, user type, member type,
    enrollment type, account type, profil, rolle, rollen, rol, ruolo, ruoli,
    papel, papéis, perfil, função, rola, роль, роли, भूमिका, الدور, الأدوار`,
};
