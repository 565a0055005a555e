import fc from 'fast-check';
import { listAddedStudents, previewRows } from '../../support/import-pipeline';

const NAMES = ['Ana Ruiz', 'Ben Okoro', 'Cara Lund', 'Tom Reed', 'Zoe Hart'];

test.each([
  ['Eva Class', 'Eva Class\nAna Ruiz\nBen Okoro'],
  ['Eva Class', 'Year 7\nEva Class\nAna Ruiz\nBen Okoro'],
  ['Sam Lee (7B)', 'Sam Lee (7B)\nAna Ruiz\nBen Okoro'],
  ['Mae', 'Mae\nAna Ruiz\nBen Okoro'],
  ['Sam Lee', 'Sam Lee,\n\nAna Ruiz,2\nBen Okoro,3'],
  ['Sam Lee', 'Sam Lee,transfer\nAna Ruiz,2\nBen Okoro,3'],
  ['Sam Lee', 'Sam Lee,bus\nAna Ruiz,\nBen Okoro,'],
  ['Ana Ruiz', 'Ana Ruiz,1\nName,Roll\nTom Reed,2\nZoe Hart,3'],
])('lists "%s" of %j as a flagged row that can be added', (name, content) => {
  expect(previewRows(content)[0]).toMatchObject({
    name,
    reason: 'Not a student',
    isSelectable: true,
  });
});

test.each(['Class 7B', 'Student Name List', 'Teacher: Mrs Hale'])(
  'does not list the title "%s"',
  title => {
    expect(previewRows([title, ...NAMES].join('\n'))).toHaveLength(
      NAMES.length,
    );
  },
);

test.each([3, 4, 5])(
  'reads a list whose header was sorted to index %d',
  index => {
    const lines = NAMES.map((name, nameIndex) => `${name},${nameIndex + 1}`);
    const expectedStudents = lines.map(line => line.replace(',', ' #'));
    lines.splice(index, 0, 'Name,Roll No');
    expect(listAddedStudents(lines.join('\n'))).toEqual(expectedStudents);
  },
);

test('does not take the values of a title block for students', () => {
  const content = `School,Hillside Public
    Tutor,Mrs Hale
    Venue:,Main Hall
    Team,Name
    Red,Ana Ruiz`;
  expect(previewRows(content)).toMatchObject([{ name: 'Ana Ruiz' }]);
});

test('every student of a list without a header is listed', () => {
  const student = fc.record({
    surname: fc.constantFrom(
      'Grade',
      'Class',
      'List',
      'House',
      'Roll',
      'Marks',
      'Lee (7B)',
      'Ford 3rd',
    ),
    note: fc.constantFrom('', 'bus', 'new student', 'no email', 'No', '17'),
    index: fc.nat(NAMES.length),
  });
  fc.assert(
    fc.property(student, fc.boolean(), ({ surname, note, index }, hasRolls) => {
      const grid = NAMES.map((name, nameIndex) => [
        name,
        hasRolls ? nameIndex + 1 : '',
      ]);
      grid.splice(index, 0, [`Eva ${surname}`, note]);
      expect(previewRows(grid.join('\n'))).toMatchObject(
        grid.map(([name]) => ({ name })),
      );
    }),
    { seed: 3, numRuns: 400 },
  );
});
