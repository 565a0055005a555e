import { isFullNameLike } from '../cell-utils';
import type { TableRow } from '../import-types';
import {
  countFilledCells,
  getColumnValues,
  getFirstValue,
} from '../table-utils';
import { isNameHeader, matchHeader } from './header-match-service';
import { isIdentifier } from './roll-inference-service';
import { isTitleText } from './title-service';

const MIN_LIST_NAME_COUNT = 3;
const MAX_UNLABELLED_TITLE_COUNT = 3;

function startsWithLabel(row: TableRow): boolean {
  const text = getFirstValue(row);
  return text.includes(':') || matchHeader(text) !== null;
}

/** Counts the earlier rows that are too wide, numbered or numerous for titles. */
export function countDataRowsAbove(rows: TableRow[], rowIndex: number): number {
  const cellCount = countFilledCells(rows[rowIndex]);
  const isDataRow = (row: TableRow): boolean =>
    countFilledCells(row) >= cellCount ||
    (countFilledCells(row) > 1 && isIdentifier(getFirstValue(row)));
  const unlabelledRows = rows
    .slice(0, rowIndex)
    .filter(row => !startsWithLabel(row));
  return Math.max(
    unlabelledRows.filter(isDataRow).length,
    unlabelledRows.length - MAX_UNLABELLED_TITLE_COUNT,
  );
}

/** Whether several full names directly follow a name header of the row. */
export function startsNameList(rows: TableRow[], rowIndex: number): boolean {
  const nextRows = rows.slice(rowIndex + 1, rowIndex + 1 + MIN_LIST_NAME_COUNT);
  // Single words can be the labels of a title block: "Campus", "Venue".
  const isFullName = (text: string): boolean =>
    isFullNameLike(text) && !isTitleText(text) && !matchHeader(text);
  return rows[rowIndex].cells.some(
    (cell, column) =>
      isNameHeader(cell) &&
      getColumnValues(nextRows, column).filter(isFullName).length ===
        MIN_LIST_NAME_COUNT,
  );
}
