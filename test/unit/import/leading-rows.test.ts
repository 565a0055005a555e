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
  ['Ana Ruiz', 'Ana Ruiz,1\nName,Roll\nBen Okoro,2\nZoe Hart,3'],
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

test.each(['Candidate Name', 'Name', 'Your Name'])(
  'reads a sheet that was sorted with its header "%s"',
  header => {
    const lines = NAMES.map((name, index) => `${name},${index + 1}`);
    const content = [`${header},Roll No`, ...lines].sort().join('\n');
    expect(listAddedStudents(content)).toEqual(
      lines.map(line => line.replace(',', ' #')),
    );
  },
);

test.each([
  'Hillside Public\nSpring Concert\nMrs Hale\nName\nAna Ruiz',
  'CRN,40122\nCredits,3\nCapacity,30\nName,ID\nAna Ruiz,17',
])('adds no student from the title block of %j', content => {
  expect(listAddedStudents(content)).toHaveLength(1);
});

test('does not list a letterhead that is narrower than the table', () => {
  const content =
    'Ministerio de Educación\nUnidad San José\nNombre,Sexo\nAna Ruiz,F';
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

test('does not add a title that sorts before the header', () => {
  expect(
    listAddedStudents('Academia Cervantes\nAlumno\nBlanco Ana\nCruz Luis'),
  ).toEqual(['Blanco Ana', 'Cruz Luis']);
});
