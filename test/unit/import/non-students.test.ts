import { listAddedStudents, previewRows } from '../../support/import-pipeline';

test.each([
  'Total',
  'GRAND TOTAL',
  'Total students: 1',
  'No. of students present',
  'Max Marks',
  'Class average',
  'Mean',
  'Std. Dev.',
  'Class In-Charge',
  'P = Present',
  '© 2027 Edusoft',
  "Teacher's Signature",
  "Teacher's Initials",
  'New admissions',
  'Signature ________',
  'Class Teacher Mrs Hale',
  'Principal',
  'H.O.D.',
  'Page 1 of 2',
  'Printed on 7 September',
  'Section B',
  'GIRLS',
  'Points Possible',
  'Test Student',
  '-----',
  '* Students in bold have not paid',
  'Fees not paid',
  'EVERYONE MUST BRING A CALCULATOR',
  'Moyenne de la classe',
  'Anzahl der Schüler',
  'Total de alumnos',
  "Nombre d'élèves",
  'Mögliche Punkte',
  'Media de la clase',
  'Estudiante de prueba',
  'Média da turma',
  'Il Dirigente Scolastico',
  'Średnia klasy',
  'Классный руководитель',
  'कक्षा का औसत',
  'प्रधानाध्यापक',
  'कुल छात्र',
  'متوسط الصف',
  'مديرة المدرسة',
  'عدد الطلاب',
])('flags the label "%s"', label => {
  expect(listAddedStudents(`Name\nAna Ruiz\n${label}`)).toEqual(['Ana Ruiz']);
});

test.each([
  'Page',
  'Elliot Page',
  'Page B.',
  'Max',
  'Min',
  'Mark',
  'Dean',
  'Leo Marks',
  'Rohan Date',
  'S. Date',
  'Victoria Principal',
  'Ishita Total',
  'Sum Yee',
  'Mean Sok',
  'Firman Utina',
  'Ta Minh',
  'Lew Grade',
  'Sam Tutor',
  'Des Male',
  'Media Karimi',
  'Ana da Ponte',
  'Jon Are Olsen',
  'IDA FROM HANSEN',
  'Test Student 4',
])('keeps the name "%s"', name => {
  expect(listAddedStudents(`Name\nAna Ruiz\n${name}`)).toEqual([
    'Ana Ruiz',
    name,
  ]);
});

test.each(['Total', 'Test Student', 'Principal'])(
  'keeps "%s" when it has a roll number',
  name => {
    expect(listAddedStudents(`Name,Roll\nAna Ruiz,1\n${name},2`)).toContain(
      `${name} #2`,
    );
  },
);

test.each([
  'Name,Roll\nAna Ruiz,7\nTotal,1',
  'Name,Roll\nAna Ruiz,7\nTotal,7',
  'Name,Roll\nAna Ruiz,7\nDate:,12/03/2027',
  'Name,Roll\nAna Ruiz,7\nPrepared by,Mrs Hale',
  'Name,Roll\nAna Ruiz,7\nDate,12/03/2027',
  'Name,Roll\nAna Ruiz,7\nTotal,1 student',
  'Roll,Name\n7,Ana Ruiz\nTotal,1',
  'Roll,Name\n7,Ana Ruiz\nClass Teacher,Mrs Hale',
  'S.No,Name,Roll\n1,Ana Ruiz,7\nChecked by,Mrs Hale,',
  'Surname,First name,ID\nRuiz,Ana,7\nPrepared by,Mrs Hale,',
  'Student,ID\nAna Ruiz,7\n"Student, Test",9917',
])('flags the last row of %j', content => {
  expect(listAddedStudents(content)).toEqual(['Ana Ruiz #7']);
});

test.each([
  'Teacher',
  'Non-editing teacher',
  'TA',
  'TeacherEnrollment',
  'Lehrer',
  'Dozentin',
])('flags the role "%s"', role => {
  const [row] = previewRows(`Name,Role\nMia Hale,${role}\nAna Ruiz,Student`);
  expect(row.reason).toBe(`Not a student (${role})`);
});

test.each(['Learner', 'Monitor', 'Assistant Monitor', 'Student assistant', ''])(
  'keeps the role "%s"',
  role => {
    expect(listAddedStudents(`Name,Role\nAna Ruiz,${role}`)).toEqual([
      'Ana Ruiz',
    ]);
  },
);

test('keeps a name whose parts resemble a label in column order', () => {
  expect(listAddedStudents('Surname,First name\nRuiz,Ana\nMale,Des')).toContain(
    'Des Male',
  );
});

test('keeps a roll number that starts with a label', () => {
  expect(listAddedStudents('ID,Name\nSTAFF-001,Ana Ruiz')).toEqual([
    'Ana Ruiz #STAFF-001',
  ]);
});

test('flags subtotals in the roll number column', () => {
  expect(
    listAddedStudents('Name,Roll\nAna,1\nBen,2\nBoys,1\nGirls,1\nTotal,2'),
  ).toEqual(['Ana #1', 'Ben #2']);
});

test('flags a name whose letters were saved as question marks', () => {
  expect(previewRows('Name\nY?ld?r?m')[0].reason).toMatch(/CSV UTF-8/);
});

test('flags a count below a list without roll numbers', () => {
  expect(listAddedStudents('Name\nAna\nBen\n2 students')).toEqual([
    'Ana',
    'Ben',
  ]);
});

test.each(['Profil', 'Papéis', 'Ruoli', 'الأدوار'])(
  'reads roles under "%s"',
  header => {
    expect(
      listAddedStudents(`Name,${header}\nMia Hale,Teacher\nAna Ruiz,Student`),
    ).toEqual(['Ana Ruiz']);
  },
);
