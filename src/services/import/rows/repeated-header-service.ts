import { foldPhrase, hasDigit } from '../cell-utils';
import { isKnownHeader, isNameHeader } from '../detection/header-match-service';
import type { TableLayout, TableRow } from '../import-types';
import { getCell } from '../table-utils';

/** The data rows that have a header in each name column, and no roll number. */
export function findHeaderLikeRows(
  rows: TableRow[],
  { hasHeader, nameColumns, rollColumn }: TableLayout,
): TableRow[] {
  // With "First row is header" off, the first row is data whatever its text.
  return rows
    .slice(hasHeader ? 0 : 1)
    .filter(
      row =>
        !hasDigit(getCell(row, rollColumn)) &&
        nameColumns.every(column => isNameHeader(getCell(row, column))),
    );
}

/** False for a lone header word that differs from `headers`: it can be a name. */
export function isRepeatedHeader(
  headerLikeRow: TableRow,
  headers: string[],
  nameColumns: number[],
): boolean {
  const equalsHeader = (column: number): boolean =>
    foldPhrase(getCell(headerLikeRow, column)) ===
    foldPhrase(headers[column] ?? '');
  return (
    nameColumns.every(equalsHeader) ||
    headerLikeRow.cells.filter(isKnownHeader).length > 1
  );
}
