import fc from 'fast-check';
import { unparse } from 'papaparse';
import { writeWorkbook } from '../../../dev/data/class-list-generator';
import { ImportError } from '../../../src/services/import/import-error';
import {
  getImportError,
  parseContent,
  previewRows,
} from '../../support/import-pipeline';

const PARAMETERS = { seed: 3, numRuns: 300 };

const nameWord = fc.constantFrom(
  'Ana',
  'Zoé',
  "O'Dwyer",
  'Vance-Okoro',
  'Ruiz,',
  '"Maisie"',
  'Jr.',
  'Page',
  'Roll',
  'आरुषि',
  'ليان',
  '林若溪',
);
const student = fc.record({
  name: fc
    .array(nameWord, { minLength: 1, maxLength: 4 })
    .map(words => words.join(' ')),
  rollNo: fc.option(fc.stringMatching(/^[A-Z]{0,2}\d{1,12}([E/-]\d{1,3})?$/)),
});
const roster = fc.array(student, { minLength: 1, maxLength: 40 });
const titles = fc.subarray([
  'Hillside Academy, North Campus',
  '',
  'Class: 7B; Room 4',
  'Student Name List',
]);

function buildGrid(students, isNameFirst) {
  const grid = [
    ['Roll No', 'Name'],
    ...students.map(({ name, rollNo }) => [rollNo ?? '', name]),
  ];
  return isNameFirst ? grid.map(cells => cells.reverse()) : grid;
}

function readStudents(content) {
  return previewRows(content).map(({ name, rollNo }) => ({ name, rollNo }));
}

test('a roster round-trips through any delimited dialect', () => {
  const dialect = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  const encoding = fc.constantFrom(
    ['', 'utf8'],
    ['\uFEFF', 'utf8'],
    ['\uFEFF', 'utf16le'],
  );
  fc.assert(
    fc.property(
      roster,
      titles,
      dialect,
      encoding,
      fc.boolean(),
      (students, titleLines, options, [bom, charset], isNameFirst) => {
        const lines = [
          ...titleLines,
          unparse(buildGrid(students, isNameFirst), options),
        ];
        const content = Buffer.from(bom + lines.join(options.newline), charset);
        expect(readStudents(content)).toEqual(students);
      },
    ),
    PARAMETERS,
  );
});

test('a roster round-trips through a workbook', () => {
  fc.assert(
    fc.property(
      roster,
      titles,
      fc.constantFrom('xlsx', 'biff8'),
      (students, titleLines, bookType) => {
        const grid = [
          ...titleLines.map(title => [title]),
          ...buildGrid(students, false),
        ];
        expect(readStudents(writeWorkbook({ List: grid }, bookType))).toEqual(
          students,
        );
      },
    ),
    { ...PARAMETERS, numRuns: 40 },
  );
});

test('arbitrary content yields rows or a deliberate ImportError', () => {
  const token = fc.constantFrom(
    ',',
    ';',
    '\t',
    '\n',
    '\n',
    '"',
    ' ',
    'Name',
    'Roll',
    'Last',
    'Total',
    'Ana',
    '7',
    '__proto__',
  );
  const text = fc.string({ unit: token, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), text), content => {
      try {
        return parseContent(content).candidates.length > 0;
      } catch (error) {
        return error instanceof ImportError;
      }
    }),
    { ...PARAMETERS, numRuns: 2000 },
  );
});

test('a truncated workbook is a parseError', () => {
  const workbook = writeWorkbook({ List: [['Name'], ['Ana Ruiz']] });
  fc.assert(
    fc.property(fc.integer({ min: 4, max: workbook.length - 30 }), length => {
      expect(getImportError(workbook.subarray(0, length)).code).toBe(
        'parseError',
      );
    }),
    PARAMETERS,
  );
});
