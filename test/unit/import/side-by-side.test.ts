import { listAddedStudents, previewRows } from '../../support/import-pipeline';

const NAMES = ['Ben Okoro', 'Ana Ruiz', 'Cara Lund'];

test.each([
  'Boys,Girls',
  'MALE,FEMALE',
  'Garçons,Filles',
  'Group 1,Group 2',
  'Team A,Team B',
  'Name,NAME',
])('reads both lists under "%s"', header => {
  const rows = previewRows(
    `Class 7\n${header}\nBen Okoro,Ana Ruiz\n,Cara Lund`,
  );
  expect(rows).toMatchObject(NAMES.map(name => ({ name, status: 'ok' })));
});

test('does not join the first names of two lists', () => {
  expect(listAddedStudents('Boys,Girls\nBen,Ana\nDev,Cara')).toEqual([
    'Ben',
    'Dev',
    'Ana',
    'Cara',
  ]);
});

test.each([
  'No,Boys,No,Girls',
  'Roll No.,Boys,ROLL NO,Girls',
  'Roll,Name of Boys,Roll,Name of Girls',
  "No,Boys' Names,No,Girls' Names",
  ',Boys,,Girls',
  'Boys,,Girls,',
])('reads two numbered lists under "%s"', header => {
  const content = `${header}
    1,Ben Okoro,1,Ana Ruiz
    2,Dev Shah,2,Cara Lund
    ,,3,Eva Novak`;
  expect(listAddedStudents(content)).toEqual([
    'Ben Okoro #1',
    'Dev Shah #2',
    'Ana Ruiz #1',
    'Cara Lund #2',
    'Eva Novak #3',
  ]);
});

test('reads a second list with other headers when its numbering continues', () => {
  const content = `Roll No,Student Name,,Roll,Name
    1,Ben Okoro,,3,Ana Ruiz
    2,Dev Shah,,4,Cara Lund`;
  expect(listAddedStudents(content)).toEqual([
    'Ben Okoro #1',
    'Dev Shah #2',
    'Ana Ruiz #3',
    'Cara Lund #4',
  ]);
});

test.each(
  Object.entries({
    'gender columns':
      'Name,Male,Female\nBen Okoro,Yes,No\nAna Ruiz,No,Yes\nCara Lund,No,Yes',
    'a gender and a group in each row':
      'Ben Okoro,Male,Team A\nAna Ruiz,Female,Team B\nCara Lund,Female,Team A',
    'counts above the header':
      'Boys,1,Girls,2\nName\nBen Okoro\nAna Ruiz\nCara Lund',
  }),
)('reads one list despite %s', (_description, content) => {
  expect(listAddedStudents(content)).toEqual(NAMES);
});
