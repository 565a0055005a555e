import { isNameLike } from '../cell-utils';
import { foldHeaderWithoutGroup } from '../detection/header-match-service';
import type { ColumnMapping, TableRow } from '../import-types';
import {
  getColumnValues,
  isMajority,
  joinCells,
  listColumns,
  takeSample,
} from '../table-utils';

/** True for "Roll No." and "ROLL NO", and for "Boys" and "Girls". */
function areHeadersEquivalent(first = '', second = ''): boolean {
  return foldHeaderWithoutGroup(first) === foldHeaderWithoutGroup(second);
}

/** Moves each list in further columns below the first list. */
export function stackSideBySideLists(
  rows: TableRow[],
  headers: string[],
  { nameColumns, rollColumn }: ColumnMapping,
): TableRow[] {
  if (nameColumns.length === 0) {
    return rows;
  }
  const columns =
    rollColumn === null ? nameColumns : [...nameColumns, rollColumn];
  const nextNumber = Number(getColumnValues(rows, rollColumn).at(-1)) + 1;

  function hasNames(offset: number): boolean {
    const values = getColumnValues(takeSample(rows), nameColumns[0] + offset);
    return isMajority(values, isNameLike);
  }

  function hasRepeatedHeaders(offset: number): boolean {
    return (
      columns.some(column => headers[column]) &&
      columns.every(column =>
        areHeadersEquivalent(headers[column], headers[column + offset]),
      )
    );
  }

  function hasContinuedNumbering(offset: number): boolean {
    if (rollColumn === null) {
      return false;
    }
    const numbers = getColumnValues(takeSample(rows), rollColumn + offset).map(
      Number,
    );
    return (
      numbers.length > 1 &&
      numbers.every((number, index) => number === nextNumber + index)
    );
  }

  const offsets = listColumns(rows).filter(
    offset =>
      offset > 0 &&
      (hasRepeatedHeaders(offset) || hasContinuedNumbering(offset)) &&
      hasNames(offset),
  );
  if (offsets.length === 0) {
    return rows;
  }
  return [0, ...offsets]
    .flatMap(offset =>
      rows.map(row => ({ ...row, cells: row.cells.slice(offset) })),
    )
    .filter(row => joinCells(row, columns));
}
