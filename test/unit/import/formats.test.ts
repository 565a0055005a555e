import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import {
  generateClassGrid,
  writeWorkbook,
} from '../../../dev/data/class-list-generator';
import {
  getImportError,
  listAddedStudents,
  parseContent,
  previewRows,
} from '../../support/import-pipeline';

const GRID = [
  ['Roll', 'Name'],
  ['007', 'Zoé Ruiz'],
  [8, 'Ben Okoro'],
];
const STUDENTS = ['Zoé Ruiz #007', 'Ben Okoro #8'];
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function editEntry(workbook, path, pattern, replacement) {
  const entries = unzipSync(workbook);
  const xml = strFromU8(entries[path]);
  expect(xml).toMatch(pattern);
  return zipSync(
    { ...entries, [path]: strToU8(xml.replace(pattern, replacement)) },
    { level: 0 },
  );
}

function editSheet(pattern, replacement) {
  return editEntry(
    writeWorkbook({ List: GRID }),
    SHEET_PATH,
    pattern,
    replacement,
  );
}

function hideFirstSheet(workbook) {
  return editEntry(
    workbook,
    'xl/workbook.xml',
    '<sheet ',
    '<sheet state="hidden" ',
  );
}

describe('workbooks', () => {
  test.each(['xlsx', 'biff8', 'ods', 'xlml', 'html'])('reads %s', bookType => {
    expect(listAddedStudents(writeWorkbook({ List: GRID }, bookType))).toEqual(
      STUDENTS,
    );
  });

  test('reads a streamed ZIP64 workbook', () => {
    const path = join(__dirname, '../../fixtures/import/streamed_zip64.xlsx');
    expect(listAddedStudents(readFileSync(path))).toEqual(STUDENTS);
  });

  test('names the sheet only when there are several', () => {
    expect(parseContent(writeWorkbook({ A: GRID })).table.sheetName).toBeNull();
    expect(
      parseContent(writeWorkbook({ A: GRID, B: [] })).table.sheetName,
    ).toBe('A');
  });

  test('skips a hidden first sheet', () => {
    const workbook = writeWorkbook({ Lookup: [['Red House']], List: GRID });
    const content = hideFirstSheet(workbook);
    expect(listAddedStudents(content)).toEqual(STUDENTS);
  });

  test('ignores a declared range of the entire grid', () => {
    expect(listAddedStudents(editSheet('A1:B3', 'A1:XFD1048576'))).toEqual(
      STUDENTS,
    );
  });

  test('reads rows beyond the declared range', () => {
    expect(
      listAddedStudents(editSheet(/ r="([AB]?)3"/g, ' r="$190000"')),
    ).toEqual(STUDENTS);
  });

  test('reads a formula error as an empty cell', () => {
    const content = editSheet(
      /<c r="B3".*?<\/c>/,
      '<c r="B3" t="e"><v>#N/A</v></c>',
    );
    expect(previewRows(content)[1].reason).toBe('Name is empty');
  });

  test('rejects more than 30 MB of unpacked content', () => {
    const content = zipSync(
      { [SHEET_PATH]: new Uint8Array(31 * 2 ** 20) },
      { level: 1 },
    );
    expect(getImportError(content).code).toBe('fileSizeExceeded');
  });

  describe('of several megabytes', () => {
    const PADDING = ' '.repeat(500);
    const LONG_GRID = Array.from({ length: 5000 }, (_item, index) => [
      `Student${PADDING}${index}`,
    ]);

    test('rejects too many rows', () => {
      const { code } = getImportError(writeWorkbook({ List: LONG_GRID }));
      expect(code).toBe('rowLimitExceeded');
    });

    test('ignores the rows of a second sheet', () => {
      expect(
        listAddedStudents(writeWorkbook({ List: GRID, School: LONG_GRID })),
      ).toEqual(STUDENTS);
    });

    test('ignores the rows of a hidden first sheet', () => {
      const content = hideFirstSheet(
        writeWorkbook({ School: LONG_GRID, List: GRID }),
      );
      expect(listAddedStudents(content)).toEqual(STUDENTS);
    });

    test('ignores rows that store only white space', () => {
      const grid = [...GRID, ...LONG_GRID.map(() => [PADDING])];
      expect(listAddedStudents(writeWorkbook({ List: grid }))).toEqual(
        STUDENTS,
      );
    });
  });
});

describe('delimited text', () => {
  test.each(
    Object.entries({
      'mixed line endings': 'Roll,Name\r\n007,Zoé Ruiz\r8,Ben Okoro\n',
      'text formulas': 'Roll,Name\n="007",Zoé Ruiz\n="8",Ben Okoro',
      'spaces around quotes':
        '"Roll", "Name"\n"007" , "Zoé Ruiz" \n"8", "Ben Okoro" ',
      'semicolons in a value of every row':
        '007,Zoé Ruiz,"a;b;c"\n8,Ben Okoro,"a;b;c"',
      'vertical bars': 'Roll|Name\n007|Zoé Ruiz\n8|Ben Okoro',
    }),
  )('reads %s', (_description, content) => {
    expect(listAddedStudents(content)).toEqual(STUDENTS);
  });

  test('restores an unquoted comma in a name', () => {
    expect(listAddedStudents('Name,Roll\nRuiz, Ana,7\nBen Okoro, A8')).toEqual([
      'Ruiz, Ana #7',
      'Ben Okoro #A8',
    ]);
  });

  test.each(['#N/A', '#DIV/0!', '#NAME?'])(
    'reads %s as an empty cell',
    value => {
      expect(listAddedStudents(`Name,Roll\nAna,${value}\n${value},2`)).toEqual([
        'Ana',
      ]);
    },
  );

  test('counts titles and blank rows in row numbers', () => {
    const rows = previewRows('Class 7\n\nName\nAna Ruiz\n\nBen Okoro');
    expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });

  test('reports the row of an unbalanced quote', () => {
    expect(getImportError('Name\nAna\n"Ben\nCara')).toMatchObject({
      code: 'parseError',
      quoteRowNumber: 3,
    });
  });
});

describe('rejected files', () => {
  test.each([
    ['JSON', '{"format":"attendance-backup"}', 'parseError'],
    ['a PDF', '%PDF-1.4\nstream', 'parseError'],
    ['a web page', '<html><p>Please sign in</p></html>', 'parseError'],
    [
      'another ZIP format',
      zipSync({ 'word/document.xml': strToU8('<a/>') }),
      'parseError',
    ],
    ['only delimiters', ',,\n,,\n', 'noDataRows'],
    ['only a roll column', 'Roll\n31\n32', 'noDataRows'],
    ['only numbers', '1,71\n2,94', 'noDataRows'],
    [
      'an empty template',
      'Class 7\nRoll,Name,Father\n1,,\n2,,Luis Ruiz\n,Total,',
      'noDataRows',
    ],
    ['100,000 rows', 'Ana Ruiz\n'.repeat(100_000), 'rowLimitExceeded'],
  ])('rejects %s', (_description, content, code) => {
    expect(getImportError(content).code).toBe(code);
  });

  test('excludes titles, the header and a total from the row limit', () => {
    const grid = [['Class list'], ...generateClassGrid(2000, 1), ['Total']];
    expect(getImportError(writeWorkbook({ List: grid }))).toBeNull();
  });

  test('rejects 2,001 rows in a workbook', () => {
    const content = writeWorkbook({ List: generateClassGrid(2001, 1) });
    expect(getImportError(content).code).toBe('rowLimitExceeded');
  });
});
