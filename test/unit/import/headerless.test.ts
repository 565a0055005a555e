import { listAddedStudents } from '../../support/import-pipeline';

const NAMES = ['Ana Ruiz', 'Ben Okoro', 'Cara Lund'];
const STUDENTS = ['Ana Ruiz #1', 'Ben Okoro #2', 'Cara Lund #3'];

test.each(
  Object.entries({
    'first and last name columns': '1,Ana,Ruiz,F\n2,Ben,Okoro,M\n3,Cara,Lund,F',
    'a gender after the name parts':
      '1,Ana,Ruiz,Female\n2,Ben,Okoro,Male\n3,Cara,Lund,Female',
    'a class before the name':
      'Grade Six,Ana Ruiz,1\nGrade Six,Ben Okoro,2\nGrade Six,Cara Lund,3',
    'a username before the name':
      '1,aruiz,Ana Ruiz\n2,bokoro,Ben Okoro\n3,clund,Cara Lund',
    'a parent after the name':
      '1,Ana Ruiz,Luis M Ruiz\n2,Ben Okoro,Ada N Okoro\n3,Cara Lund,Per O Lund',
    'marks after the name': '1,Ana Ruiz,71\n2,Ben Okoro,94\n3,Cara Lund,65',
    'the role "Student" in every row':
      '1,Ana Ruiz,Student\n2,Ben Okoro,Student\n3,Cara Lund,Student',
    'the role "Member" in the first row':
      '1,Ana Ruiz,Member\n2,Ben Okoro,Captain\n3,Cara Lund,Secretary',
    'the role "Student" in the last row':
      'Ana Ruiz,1,Monitor\nBen Okoro,2,Prefect\nCara Lund,3,Student',
    'titles above the roll numbers':
      'Hillside Public\nPhysics 11B\n1;Ana Ruiz\n2;Ben Okoro\n3;Cara Lund',
    'as many titles as students':
      'Hillside Academy, North Campus\nBiology, Year 10\nPrinted Monday, 7 September\n1;Ana Ruiz\n2;Ben Okoro\n3;Cara Lund',
    'titles above the names':
      'Hillside Academy\nTeacher:,Mrs Hale\nAna Ruiz,1\nBen Okoro,2\nCara Lund,3',
    'the title "Students"': 'Students\n1,Ana Ruiz\n2,Ben Okoro\n3,Cara Lund',
    'the title "Students" above the names':
      'Students\nAna Ruiz,1\nBen Okoro,2\nCara Lund,3',
    'a student count above the list':
      'Students,3\n1,Ana Ruiz\n2,Ben Okoro\n3,Cara Lund',
    'a numbered list': '1. Ana Ruiz\n2) Ben Okoro\n3 Cara Lund',
    'a form to sign below the list':
      '1,Ana Ruiz\n2,Ben Okoro\n3,Cara Lund\n\nName:,Signature:',
  }),
)('reads %s', (_description, content) => {
  expect(listAddedStudents(content)).toEqual(STUDENTS);
});

test('prefers a code to a serial number', () => {
  expect(listAddedStudents('1,Ana Ruiz,26ME007\n2,Ben Okoro,26ME003')).toEqual([
    'Ana Ruiz #26ME007',
    'Ben Okoro #26ME003',
  ]);
});

test('takes no roll number from phone numbers', () => {
  const content =
    'Ana Ruiz,5550107031\nBen Okoro,5550101062\nCara Lund,5550104093';
  expect(listAddedStudents(content)).toEqual(NAMES);
});

test.each([
  'Physics 11B',
  'Class list',
  'Name:',
  'Student Name List',
  'Name List',
  'Choir list',
  'Chemistry List',
  'Register',
  'Fifth Grade',
  'Grade VII',
  'Morning Batch',
  'Batch A',
  "Mrs Hale's Homeroom",
])('omits the title "%s" above one column', title => {
  expect(listAddedStudents([title, ...NAMES].join('\n'))).toEqual(NAMES);
});

test.each([
  'Adi',
  'Sid',
  'Nia',
  'Nimi',
  'Anna Roll',
  'Peyton List',
  'Lew Grade',
  'TOM BATCH',
  'Gina Paterno',
  'Klas Berg',
  'AMY REGISTER',
  'James Last',
  'Given Banda',
  'Julia Child',
  'Nome Alvarez',
  'Nam',
  'Do Nam',
  '王伟',
])('keeps "%s" as the first student', name => {
  const names = [name, ...NAMES];
  expect(listAddedStudents(names.join('\n'))).toEqual(names);
});

test('does not take two names that are also headers for a header', () => {
  expect(listAddedStudents('1,Ana,Ruiz\n2,Nia,Last\n3,Cara,Lund')).toHaveLength(
    3,
  );
});

test.each(['', 'N/A', 'TBD', 'Absent'])(
  'keeps a first student with the roll number "%s"',
  rollNo => {
    expect(
      listAddedStudents(`Ana Ruiz,${rollNo}\nBen Okoro,2\nCara Lund,3`),
    ).toHaveLength(3);
  },
);

test('keeps unquoted "Last, First" values in one column as typed', () => {
  const names = ['Ruiz, Ana', 'Okoro, Ben'];
  expect(listAddedStudents(names.join('\n'))).toEqual(names);
});

test('reads a single student', () => {
  expect(listAddedStudents('Ana Ruiz,7')).toEqual(['Ana Ruiz #7']);
});

describe.each(['', 'Name\n', 'Student\n'])('with the header %j', header => {
  test.each(['Student ', 'Student', 'Name ', 'S'])(
    'imports "%s1" and 29 more',
    prefix => {
      const names = Array.from(
        { length: 30 },
        (_item, index) => prefix + (index + 1),
      );
      expect(listAddedStudents(header + names.join('\n'))).toEqual(names);
    },
  );
});

test('reads a list whose numbering continues in further columns', () => {
  expect(
    listAddedStudents('1,Ana Ruiz,,3,Cara Lund\n2,Ben Okoro,,4,Dev Shah'),
  ).toEqual([...STUDENTS, 'Dev Shah #4']);
});

test('keeps a first student whose surname is also a header', () => {
  expect(listAddedStudents('Leo,House\nBen,Okoro')).toEqual([
    'Leo House',
    'Ben Okoro',
  ]);
});
