import type { HeaderRange, TableRow } from '../import-types';
import { countFilledCells, getCell, listColumns } from '../table-utils';
import {
  isMappableHeader,
  isNameHeader,
  matchHeader,
} from './header-match-service';
import { findMainRowIndex } from './header-search-service';

const MAX_DATE_ROW_COUNT = 2;

/** One text for each column. A merged upper cell also covers the blanks after it. */
export function mergeHeaderRows(headerRows: TableRow[]): string[] {
  const [upperRow, lowerRow] = headerRows;
  if (!lowerRow) {
    return upperRow?.cells ?? [];
  }
  let groupText = '';
  return listColumns(headerRows).map(column => {
    const upperText = getCell(upperRow, column);
    const lowerText = getCell(lowerRow, column);
    groupText = lowerText ? upperText || groupText : '';
    if (!lowerText || lowerText === upperText) {
      return upperText;
    }
    const isNamePart = isNameHeader(groupText) && isNameHeader(lowerText);
    return isNamePart ? lowerText : `${groupText} ${lowerText}`.trim();
  });
}

function countExactKinds(headerRows: TableRow[]): number {
  const kinds = mergeHeaderRows(headerRows)
    .map(matchHeader)
    .flatMap(match => (match?.isExact ? match.kind : []));
  return new Set(kinds).size;
}

function isUpperHeaderRow(row: TableRow, mainRow: TableRow): boolean {
  return (
    countFilledCells(row) > 1 &&
    countExactKinds([row]) > 0 &&
    countExactKinds([row, mainRow]) >= countExactKinds([mainRow])
  );
}

/** The non-empty cells of `row` that are under a name or ID header. */
function getMappableCells(row: TableRow, headers: string[]): string[] {
  return row.cells.filter(
    (cell, column) => cell && isMappableHeader(headers[column] ?? ''),
  );
}

/** True for "First" and "Last" under "Name", or "No." under "Roll". */
function isLowerHeaderRow(row: TableRow, mainRow: TableRow): boolean {
  return (
    (row.cells.filter(isMappableHeader).length > 1 ||
      countExactKinds([row]) > 0) &&
    getMappableCells(row, mainRow.cells).every(isMappableHeader) &&
    countExactKinds([mainRow, row]) >= countExactKinds([mainRow])
  );
}

/** Locates a header of one or more rows. Null when no row has known headers. */
export function findHeaderRange(rows: TableRow[]): HeaderRange | null {
  const index = findMainRowIndex(rows);
  if (index === null) {
    return null;
  }
  let startIndex = index;
  let endIndex = index + 1;
  if (index > 0 && isUpperHeaderRow(rows[index - 1], rows[index])) {
    startIndex -= 1;
  } else if (rows[endIndex] && isLowerHeaderRow(rows[endIndex], rows[index])) {
    endIndex += 1;
  }

  // An attendance sheet continues its header with rows of dates and weekdays.
  const headers = mergeHeaderRows(rows.slice(startIndex, endIndex));
  const dateRowCount = headers.some(isNameHeader)
    ? rows
        .slice(endIndex, endIndex + MAX_DATE_ROW_COUNT + 1)
        .findIndex(row => getMappableCells(row, headers).length > 0)
    : 0;
  return {
    startIndex,
    headerRowCount: endIndex - startIndex + Math.max(0, dateRowCount),
  };
}
