import { decodeHTML } from 'entities';
import { unzipSync, zipSync } from 'fflate';
import {
  read,
  set_cptable,
  type CellObject,
  type ParsingOptions,
  type WorkBook,
  type WorkSheet,
} from 'xlsx';
import * as codepageTables from 'xlsx/dist/cpexcel';
import type { Table, TableRow } from '../import-types';
import { flattenHtmlTables } from './html-service';
import { appendRow, MAX_COLUMN_COUNT } from './row-utils';
import { assertZipLimits } from './zip-limit-service';

const ZIP_VERSION_OFFSET = 4;
const ZIP64_VERSION = 45;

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

function readFirstVisibleSheet(bytes: Uint8Array): Table {
  const parseWorkbook = (sheets: number): WorkBook =>
    read(bytes, { ...PARSING_OPTIONS, type: 'array', sheets });

  const workbook = parseWorkbook(0);
  const sheetIndex =
    workbook.Workbook?.Sheets?.findIndex(sheet => !sheet.Hidden) ?? 0;
  return sheetIndex > 0
    ? readSheet(parseWorkbook(sheetIndex), sheetIndex)
    : readSheet(workbook, 0);
}

/** Reads .xlsx and .ods content. */
export function readZipWorkbook(bytes: Uint8Array): Table {
  assertZipLimits(bytes);
  // SheetJS misreads the entry sizes of a streamed ZIP64, so it is repacked.
  const isZip64 = bytes[ZIP_VERSION_OFFSET] >= ZIP64_VERSION;
  return readFirstVisibleSheet(
    isZip64 ? zipSync(unzipSync(bytes), { level: 0 }) : bytes,
  );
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
  const table = readSheet(parseMarkup(flattenHtmlTables(text)), 0);
  // SheetJS leaves most character references undecoded.
  const rows: TableRow[] = [];
  for (const { rowNumber, cells } of table.rows) {
    const cellTexts = cells.map(cell => decodeHTML(cell));
    appendRow(rows, rowNumber, cellTexts);
  }
  return { rows, sheetName: null };
}
