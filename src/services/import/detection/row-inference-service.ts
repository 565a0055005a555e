import {
  foldPhrase,
  hasDigit,
  hasLetter,
  isSingleWord,
  parsePhrases,
} from '../cell-utils';
import type { RowLayout, TableRow } from '../import-types';
import {
  countFilledCells,
  getCell,
  getColumnValues,
  isMajority,
  takeSample,
} from '../table-utils';
import {
  isGeneratedHeader,
  isGroupHeader,
  matchHeader,
} from './header-match-service';
import { CATEGORY_WORDS, MISSING_VALUE_WORDS } from './header-words';
import { isNamePartColumn } from './name-inference-service';
import { countTitleRows } from './title-service';

const valueWords = new Set(
  parsePhrases(`${MISSING_VALUE_WORDS},${CATEGORY_WORDS}`),
);

function isNumberOrEmail(text: string): boolean {
  return hasDigit(text) || text.includes('@');
}

function isHeaderText(cell: string): boolean {
  return (
    hasLetter(cell) &&
    !isNumberOrEmail(cell) &&
    !valueWords.has(foldPhrase(cell))
  );
}

function isOtherColumnHeader(cell: string): boolean {
  return isSingleWord(cell) && matchHeader(cell)?.kind === 'other';
}

/** "Team" above "Red" and "Blue", but not the surname "House" above others. */
function hasOtherColumnHeader(
  firstRow: TableRow,
  otherRows: TableRow[],
): boolean {
  return (
    otherRows.length > 0 &&
    firstRow.cells.some(
      (cell, column) =>
        isHeaderText(cell) &&
        isOtherColumnHeader(cell) &&
        !getColumnValues(otherRows, column).some(isOtherColumnHeader) &&
        !isNamePartColumn(otherRows, column),
    )
  );
}

/** "Boys" and "Girls" above names, but not a student's "Male" and "Group 1". */
function hasGroupHeaders(firstRow: TableRow, otherRows: TableRow[]): boolean {
  return (
    firstRow.cells.filter(isGroupHeader).length > 1 &&
    isMajority(otherRows, row => !row.cells.some(isGroupHeader))
  );
}

function startsWithHeader([firstRow, ...otherRows]: TableRow[]): boolean {
  if (
    firstRow.cells.some(isGeneratedHeader) ||
    hasGroupHeaders(firstRow, otherRows)
  ) {
    return true;
  }
  // A header has words where the other rows have numbers, dates or addresses.
  const cellsAboveNumbers = firstRow.cells.filter(
    (cell, column) =>
      cell &&
      isMajority(otherRows, row => isNumberOrEmail(getCell(row, column))),
  );
  if (cellsAboveNumbers.length === 0) {
    return hasOtherColumnHeader(firstRow, otherRows);
  }
  // A lone unknown word is a first student whose other cells are missing.
  const isLoneName =
    countFilledCells(firstRow) === 1 && !matchHeader(cellsAboveNumbers[0]);
  return !isLoneName && cellsAboveNumbers.every(isHeaderText);
}

/** Finds the titles and any header of a table that has no known header. */
export function inferRowLayout(rows: TableRow[]): RowLayout {
  const sampleRows = takeSample(rows);
  const titleCount = countTitleRows(sampleRows);
  const tableRows = sampleRows.slice(titleCount);
  // A title above one column is its header, so the user can switch it to data.
  if (titleCount > 0 && sampleRows.every(row => countFilledCells(row) === 1)) {
    return { startIndex: titleCount - 1, headerRowCount: 1, hasHeader: true };
  }
  return {
    startIndex: titleCount,
    headerRowCount: 1,
    hasHeader: startsWithHeader(tableRows),
  };
}
