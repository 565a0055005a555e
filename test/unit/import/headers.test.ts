import { listAddedStudents, previewRows } from '../../support/import-pipeline';

const STUDENTS = ['Ana Ruiz #17', 'Ben Okoro #12'];

// The other columns come first, so inference from values would select them.
test.each([
  ["Father's Name", 'Name of the Student', 'Roll #'],
  ['Name (Father)', "Student's Name", 'Adm. No.'],
  ['ParentName', 'StudentName', 'StudentID'],
  ['Guardian', 'Name of Candidate (in block letters)', 'Regd. No'],
  ['Teacher name', 'What is your full name?', 'Enter your roll number'],
  ['Mentor Name', 'Name as per SSC', 'University Roll No.'],
  ['Father', 'Name (as per school records)', 'School ID'],
  ['Mother', 'Student Name (Class 7B)', 'Exam No'],
  ['1. Parent', '2. Name', '3. Roll number'],
  ['Sponsor Full Name', 'Name', 'Roll'],
  ['User name', 'Pupil', 'UPN'],
  ['Emergency contact name', "Child's name", 'Student No'],
  ['Your name', "What is your child's full name?", 'Roll'],
  ['Mãe', 'Nome do aluno', 'Nº de chamada'],
  ['Father', 'Name', 'Local ID'],
  ['Username', 'Name', 'Unique User ID'],
  ['klasse.name', 'name', 'externKey'],
  ['Nome da Mãe', 'Nome do Estudante', 'RA'],
  ['पिता', 'नाम', 'नामांकन क्रमांक'],
  ['Encarregado', 'Nome', 'N.º de processo'],
  ['माता का नाम', 'नाम', 'स्कॉलर नंबर'],
  ['Father', 'Name', 'Symbol No.'],
  ['Preferred name', 'Legal name', 'Student ID Number'],
  ['Nom du responsable', "Nom de l'élève", 'N° étudiant'],
  ['Name der Mutter', 'Name des Schülers', 'Matrikel-Nr.'],
  ['Lehrer', 'Schüler/in', 'Schüler-ID'],
  ['Nombre del tutor', 'Apellidos y nombres', 'Nº de matrícula'],
  ['Madre', 'Alumno/a', 'Código del alumno'],
  ['Nome da mãe', 'Nome do(a) aluno(a)', 'N.º'],
  ['Nome del genitore', "Nome dell'alunno", 'Matricola'],
  ['Naam ouder', 'Naam leerling', 'Leerlingnummer'],
  ['Imię rodzica', 'Imię i nazwisko ucznia', 'Nr albumu'],
  ['ФИО родителя', 'Ф.И.О. ученика', '№'],
  ['Veli', 'ADI SOYADI', 'Öğrenci No'],
  ['पिता का नाम', 'विद्यार्थी का नाम', 'अनुक्रमांक'],
  ['Father / पिता', 'Student Name / छात्र का नाम', 'Roll No / रोल नंबर'],
  ['اسم ولي الأمر', 'إسم الطالب', 'رقم الطالب'],
])('beside "%s", maps "%s" and "%s"', (otherHeader, nameHeader, rollHeader) => {
  const content = `S.No,${otherHeader},${nameHeader},${rollHeader}
    1,Luis Ruiz,Ana Ruiz,17
    2,Ada Okoro,Ben Okoro,12`;
  expect(listAddedStudents(content)).toEqual(STUDENTS);
});

test.each([
  ['Last', 'First'],
  ['Surname', 'Name'],
  ['Name (Last)', 'Name (First)'],
  ['Legal Surname', 'Legal Forename'],
  ['Student Surname', 'Student First Name'],
  ['last_name', 'first_name'],
  ['Family name', 'Given name(s)'],
  ['Name', 'Vorname'],
  ['NOM', 'PRENOM'],
  ["Nom d'usage", 'Prénom 1'],
  ['Nom de naissance', 'Prénom'],
  ['Langname', 'Vorname'],
  ['Surname', 'Called'],
  ['1er Apellido', 'Nombre'],
  ['النسب', 'الإسم'],
  ['Apellidos', 'Nombre'],
  ['Ap. Paterno', 'Nombres'],
  ['Cognom 1', 'Nom'],
  ['Apelidos', 'Nome'],
  ['Nachn.', 'Vorn.'],
  ['सरनेम', 'नाम'],
  ['الكنية', 'الاسم'],
  ['Cognome', 'Nome'],
  ['Efternamn', 'Förnamn'],
  ['Фамилия', 'Имя'],
  ['اللقب', 'الاسم'],
])('joins "%s" after "%s"', (lastHeader, firstHeader) => {
  const content = `${lastHeader};${firstHeader};ID\nRuiz;Ana;17\nOkoro;Ben;12`;
  expect(listAddedStudents(content)).toEqual(STUDENTS);
});

test.each(
  Object.entries({
    'a whole name beside its parts': `
    Roll,Name,First name,Last name
    17,Ana Ruiz,Ana,Ruiz
    12,Ben Okoro,Ben,Okoro`,
    'an empty full name column': `
    Roll,Full name,First name,Last name
    17,,Ana,Ruiz
    12,,Ben,Okoro`,
    'a mostly empty display name column': `
    Roll,First name,Last name,Display name
    17,Ana,Ruiz,
    12,Ben,Okoro,Benny`,
    'a qualified whole name beside a first name': `
    Roll,First name,Name on certificate
    17,Ana,Ana Ruiz
    12,Ben,Ben Okoro`,
    'an unknown column before "Surname" and "Other Names"': `
    Roll,Dormitory,Surname,Other Names
    17,Moremi,Ruiz,Ana
    12,Jaja,Okoro,Ben`,
    'IDs under "Student"': `
    Student,Name
    17,Ana Ruiz
    12,Ben Okoro`,
    'a preferred name without a first name': `
    Last Name,Preferred Name,Seat No
    Ruiz,Ana,17
    Okoro,Ben,12`,
    'an empty roll column': `
    Roll No,Name,Admission No
    ,Ana Ruiz,17
    ,Ben Okoro,12`,
    'a header merged over two columns': `
    Roll,Name,
    17,Ana,Ruiz
    12,Ben,Okoro`,
    'a name header with subheaders': `
    Roll No,Name,
    ,Last,First
    17,Ruiz,Ana
    12,Okoro,Ben`,
    'equal subheaders for parent and student': `
    Parent,,Student,
    Name,ID,Name,ID
    Luis Ruiz,81,Ana Ruiz,17
    Ada Okoro,82,Ben Okoro,12`,
    'headers wrapped onto a second row': `
    Sl.,Father's,Student,Roll
    No.,Name,Name,No.
    1,Luis Ruiz,Ana Ruiz,17
    2,Ada Okoro,Ben Okoro,12`,
    'an attendance sheet with day numbers and weekdays': `
    Attendance for March
    Roll,Name,March,,,Total
    ,,1,2,3,
    ,,Mon,Tue,Wed,
    17,Ana Ruiz,P,A,P,2
    12,Ben Okoro,P,P,P,3`,
    'a title block of labels and values': `
    Name:,Mrs Hale,Class:,7B
    Subject,Physics
    Students,2
    Roll,Name
    17,Ana Ruiz
    12,Ben Okoro`,
    'a title and header on every page': `
    Hillside Public
    Roll,Name
    17,Ana Ruiz
    Hillside Public
    ROLL NO,STUDENT NAME
    12,Ben Okoro`,
    'two lists side by side': `
    Roll,Name,,Roll,Name
    17,Ana Ruiz,,12,Ben Okoro`,
    'parents under "F. Name" and "M. Name"': `
    Roll,Name,F. Name,M. Name
    17,Ana Ruiz,Luis Vega,Eva Soto
    12,Ben Okoro,Obi Eze,Ada Nwosu`,
    'first names under "FName"': `
    Roll,LName,FName
    17,Ruiz,Ana
    12,Okoro,Ben`,
    '"Pupil" after an unknown header': `
    Pick up,Pupil,Roll
    Luis Ruiz,Ana Ruiz,17
    Ada Okoro,Ben Okoro,12`,
    'generated headers': `
    Column1,Column2
    17,Ana Ruiz
    12,Ben Okoro`,
    'an unknown name header': `
    Roll No,Father,Cadet
    17,Luis Ruiz,Ana Ruiz
    12,Ada Okoro,Ben Okoro`,
  }),
)('reads %s', (_description, content) => {
  expect(listAddedStudents(content)).toEqual(STUDENTS);
  expect(previewRows(content)).toHaveLength(STUDENTS.length);
});

test.each([
  'First Name,Last Name,Sponsor Name',
  'First Name,Surname,Next of Kin Full Name',
  'Vorname,Nachname,Name des Erziehungsberechtigten',
  'Prénom,Nom,Nom et prénom du tuteur',
  'Имя,Фамилия,ФИО матери',
])('reads the student and not the adult under "%s"', header => {
  const content = `ID,${header}\n17,Ana,Ruiz,Luis Ruiz\n12,Ben,Okoro,Ada Okoro`;
  expect(listAddedStudents(content)).toEqual(STUDENTS);
});

test('joins numbered first names and surnames', () => {
  const content = 'APELLIDO1,APELLIDO2,NOMBRE1,NOMBRE2\nRuiz,Soto,Ana,Sol';
  expect(listAddedStudents(content)).toEqual(['Ana Sol Ruiz Soto']);
});

test('joins a name of several words under a merged header', () => {
  const content =
    'STT,Họ và tên,,Ngày sinh\n1,Nguyễn Văn,An,1/1/2014\n2,Trần Thị,Bình,2/2/2014';
  expect(listAddedStudents(content)).toEqual([
    'Nguyễn Văn An #1',
    'Trần Thị Bình #2',
  ]);
});

test('does not join an unlabelled last column to a whole name', () => {
  expect(
    listAddedStudents('Roll,Name\n17,Ana Ruiz,Leeds\n12,Ben Okoro,York'),
  ).toEqual(STUDENTS);
});

test('does not take the column after a first name for a surname', () => {
  expect(
    listAddedStudents('First name,Instrument\nAna,Flute\nBen,Piano'),
  ).toEqual(['Ana', 'Ben']);
});

test('joins both Spanish surnames', () => {
  const content = 'Apellido paterno,Apellido materno,Nombre(s)\nRuiz,Soto,Ana';
  expect(listAddedStudents(content)).toEqual(['Ana Ruiz Soto']);
});

test.each([
  ['Maths', '71', '94'],
  ['100', '71', '94'],
  ['Mobile No', '5550101234', '5550101299'],
  ['Week 1', '1', '2'],
  ['Number', '+44 7700 900123', '+44 7700 900456'],
  ['Postal Code', '90210', '10001'],
  ['Celular', '678550120', '691550345'],
  ['Handy', '017612345', '015198765'],
  ['CAP', '20121', '00184'],
  ['Bus No', 'B12', 'B7'],
  ['Email ID', 'a1@example.org', 'b2@example.org'],
  ['Joined', '12/03/2026', '14/03/2026'],
])('takes no roll number from "%s"', (header, firstValue, secondValue) => {
  const content = `Name,${header}\nAna Ruiz,${firstValue}\nBen Okoro,${secondValue}`;
  expect(listAddedStudents(content)).toEqual(['Ana Ruiz', 'Ben Okoro']);
});

test.each(['Adi', 'Sid', 'Leo Marks'])(
  'does not take a first student "%s" for a subheader',
  name => {
    expect(listAddedStudents(`Student,Group\n${name},Group A`)).toEqual([name]);
  },
);

test('maps a column that is empty in the first 60 rows', () => {
  const content = `First,Middle,Last\n${'Ben,,Okoro\n'.repeat(60)}Ana,Sol,Ruiz`;
  expect(listAddedStudents(content)).toContain('Ana Sol Ruiz');
});

test('skips a class number that every student shares', () => {
  const content = 'Class No,Name,ID\n7,Ana,17\n7,Ben,12\n7,Cara,15';
  expect(listAddedStudents(content)).toEqual([
    'Ana #17',
    'Ben #12',
    'Cara #15',
  ]);
});

test('recognises a header by a column other than the name', () => {
  expect(listAddedStudents('Who,Team\nAna Ruiz,Red\nBen Okoro,Blue')).toEqual([
    'Ana Ruiz',
    'Ben Okoro',
  ]);
});

test('reads headers in an unknown language', () => {
  expect(
    listAddedStudents('Rhif,Enw llawn\n17,Ana Ruiz\n12,Ben Okoro'),
  ).toEqual(STUDENTS);
});

test('prefers unknown codes before the name to "No"', () => {
  expect(listAddedStudents('No,Folio,Name\n1,78551,Ana\n2,64552,Ben')).toEqual([
    'Ana #78551',
    'Ben #64552',
  ]);
});

test('prefers "No" to unknown codes after the name', () => {
  expect(listAddedStudents('No,Name,Ffôn\n1,Ana,785512\n2,Ben,645523')).toEqual(
    ['Ana #1', 'Ben #2'],
  );
});

test('keeps an ID column unless most of its values are too long', () => {
  expect(listAddedStudents(`Name,ID\nAna,17\nBen,${'2'.repeat(21)}`)).toEqual([
    'Ana #17',
  ]);
});

test('reads names under the name of the class', () => {
  expect(
    listAddedStudents('Roll,Class 7B,Marks\n17,Ana Ruiz,71\n12,Ben Okoro,94'),
  ).toEqual(STUDENTS);
});
