import { listAddedStudents, previewRows } from '../../support/import-pipeline';

test.each(['-', '.', 'N/A', 'NULL', 'NMN'])(
  'omits the middle name "%s"',
  value => {
    expect(
      listAddedStudents(`First name,Middle name,Last name\nAna,${value},Ruiz`),
    ).toEqual(['Ana Ruiz']);
  },
);

test('omits a placeholder for a missing surname', () => {
  expect(listAddedStudents('First name,Last name\nArjun,.')).toEqual(['Arjun']);
});

test('keeps name parts that resemble placeholders', () => {
  expect(
    listAddedStudents('First name,Middle name,Last name\nNAN,NA,NULL'),
  ).toEqual(['NAN NA NULL']);
});

test.each(['-', 'N/A', 'NULL', 'nan', 'TBD'])(
  'omits the roll number "%s"',
  value => {
    expect(listAddedStudents(`Name,Roll\nAna,${value}\nBen,2`)).toEqual([
      'Ana',
      'Ben #2',
    ]);
  },
);

test.each(['Roll,Name\n', ''])(
  'reads 12.0 as 12 with the header %j',
  header => {
    expect(listAddedStudents(`${header}12.0,Ana Ruiz\n14.0,Ben Okoro`)).toEqual(
      ['Ana Ruiz #12', 'Ben Okoro #14'],
    );
  },
);

test('keeps 12.0 in a column that also has 12.1', () => {
  expect(listAddedStudents('Roll,Name\n12.0,Ana\n12.1,Ben')).toEqual([
    'Ana #12.0',
    'Ben #12.1',
  ]);
});

test.each(['1.23457E+11', '1,23457E+11', '2E+11'])(
  'flags the abbreviated roll number %s',
  value => {
    expect(previewRows(`ID;Name\n${value};Ana Ruiz`)).toMatchObject([
      {
        status: 'invalid',
        reason: expect.stringMatching(/^Digits are missing/),
      },
    ]);
  },
);
