import { isNameLike } from '../cell-utils';
import type { ColumnMapping, TableRow } from '../import-types';
import {
  getCell,
  getColumnValues,
  joinCells,
  listColumns,
} from '../table-utils';

/** Moves a list that continues in further columns below its first part. */
export function stackSideBySideLists(
  rows: TableRow[],
  headers: string[],
  { nameColumns, rollColumn }: ColumnMapping,
): TableRow[] {
  if (rows.length === 0 || nameColumns.length === 0) {
    return rows;
  }
  const columns =
    rollColumn === null ? nameColumns : [...nameColumns, rollColumn];

  function hasRepeatedHeaders(offset: number): boolean {
    return columns.every(
      column => headers[column] && headers[column + offset] === headers[column],
    );
  }

  function hasContinuedNumbering(offset: number): boolean {
    if (
      headers.length > 0 ||
      rollColumn === null ||
      !isNameLike(getCell(rows[0], nameColumns[0] + offset))
    ) {
      return false;
    }
    const numbers = getColumnValues(rows, rollColumn + offset).map(Number);
    const firstNumber = Number(getColumnValues(rows, rollColumn).at(-1)) + 1;
    return (
      numbers.length > 1 &&
      numbers.every((number, index) => number === firstNumber + index)
    );
  }

  const offsets = listColumns(rows).filter(
    offset =>
      offset > 0 &&
      (hasRepeatedHeaders(offset) || hasContinuedNumbering(offset)),
  );
  const continuedRows = offsets
    .flatMap(offset =>
      rows.map(row => ({ ...row, cells: row.cells.slice(offset) })),
    )
    .filter(row => joinCells(row, columns));
  return [...rows, ...continuedRows];
}
