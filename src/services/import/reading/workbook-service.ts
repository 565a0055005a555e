import { decodeHTML } from 'entities';
import { unzipSync } from 'fflate';
import {
  read,
  set_cptable,
  type CellObject,
  type ParsingOptions,
  type WorkBook,
  type WorkSheet,
} from 'xlsx';
import * as codepageTables from 'xlsx/dist/cpexcel';
import {
  BYTES_PER_MEGABYTE,
  MAX_IMPORT_UNPACKED_MEGABYTES,
} from '../../../constants/limits';
import { ImportError } from '../import-error';
import type { Table, TableRow } from '../import-types';
import { appendRow, MAX_COLUMN_COUNT, MAX_TABLE_ROW_COUNT } from './row-utils';

const LARGE_WORKBOOK_MEGABYTES = 4;

// SheetJS drops the white space beside a tag, which would join two words.
const INLINE_TAG = /<\/?(a|b|i|u|em|font|span|strong)\b[^<>]*>/gi;

const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  cellFormula: false,
  cellHTML: false,
};

function formatCell(cell: CellObject | undefined): string {
  if (cell?.v === undefined || cell.t === 'e') {
    return '';
  }
  // The General format abbreviates numbers of 12 or more digits.
  const isAbbreviated = cell.t === 'n' && cell.w?.includes('E+');
  return cell.w === undefined || isAbbreviated ? String(cell.v) : cell.w;
}

/** Visits the stored cells only: the declared range can be the entire grid. */
function readSheetRows(sheet: WorkSheet): TableRow[] {
  const rows: TableRow[] = [];
  const sparseRows: CellObject[][] = sheet['!data'] ?? [];
  sparseRows.forEach((cells, rowIndex) => {
    const cellTexts = Array.from(cells.slice(0, MAX_COLUMN_COUNT), formatCell);
    appendRow(rows, rowIndex + 1, cellTexts);
  });
  return rows;
}

function readSheet(
  { SheetNames, Sheets }: WorkBook,
  sheetIndex: number,
): Table {
  const sheetName = SheetNames[sheetIndex];
  return {
    rows: readSheetRows(Sheets[sheetName]),
    sheetName: SheetNames.length > 1 ? sheetName : null,
  };
}

function readFirstVisibleSheet(bytes: Uint8Array, sheetRows?: number): Table {
  const parseWorkbook = (sheets: number): WorkBook =>
    read(bytes, { ...PARSING_OPTIONS, type: 'array', sheets, sheetRows });

  const workbook = parseWorkbook(0);
  const sheetIndex =
    workbook.Workbook?.Sheets?.findIndex(sheet => !sheet.Hidden) ?? 0;
  return sheetIndex > 0
    ? readSheet(parseWorkbook(sheetIndex), sheetIndex)
    : readSheet(workbook, 0);
}

/** Sums the sizes in the ZIP directory without inflating any entry. */
function getUnpackedMegabytes(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount / BYTES_PER_MEGABYTE;
}

/** Reads .xlsx and .ods content. */
export function readZipWorkbook(bytes: Uint8Array): Table {
  const unpackedMegabytes = getUnpackedMegabytes(bytes);
  if (unpackedMegabytes > MAX_IMPORT_UNPACKED_MEGABYTES) {
    throw new ImportError(
      'fileSizeExceeded',
      `unpackedMegabytes=${unpackedMegabytes} exceeds ${MAX_IMPORT_UNPACKED_MEGABYTES}`,
    );
  }
  if (unpackedMegabytes > LARGE_WORKBOOK_MEGABYTES) {
    // A truncated read throws rowLimitExceeded much sooner than a full one.
    readFirstVisibleSheet(bytes, 2 * MAX_TABLE_ROW_COUNT);
  }
  return readFirstVisibleSheet(bytes);
}

/** Reads binary .xls content. */
export function readOleWorkbook(bytes: Uint8Array): Table {
  // The ES module build that Metro selects has no Excel 95 codepages.
  set_cptable(codepageTables);
  return readFirstVisibleSheet(bytes);
}

function parseMarkup(markup: string): WorkBook {
  return read(markup, { ...PARSING_OPTIONS, type: 'string', raw: true });
}

/** Reads the XML Spreadsheet 2003 format. */
export function readXmlWorkbook(text: string): Table {
  return readSheet(parseMarkup(text.trimStart()), 0);
}

export function readHtmlTables(text: string): Table {
  // SheetJS detects HTML by its first tags, so the preamble is removed.
  const tableIndex = text.search(/<table/i);
  if (tableIndex < 0) {
    throw new ImportError('parseError', 'The markup has no <table> element');
  }
  const workbook = parseMarkup(
    `<html>${text.slice(tableIndex).replace(INLINE_TAG, '')}`,
  );

  // A report has a table for its title and for each page. Excel stacks them.
  const rows: TableRow[] = [];
  for (const sheet of Object.values(workbook.Sheets)) {
    const rowOffset = rows.at(-1)?.rowNumber ?? 0;
    for (const { rowNumber, cells } of readSheetRows(sheet)) {
      const cellTexts = cells.map(cell => decodeHTML(cell));
      appendRow(rows, rowOffset + rowNumber, cellTexts);
    }
  }
  return { rows, sheetName: null };
}
