import {
  foldPhrase,
  hasDigit,
  hasLetter,
  parsePhrases,
  splitWords,
} from '../cell-utils';
import type { RowLayout, TableRow } from '../import-types';
import {
  countFilledCells,
  getCell,
  getFirstValue,
  isMajority,
  joinCells,
  takeSample,
} from '../table-utils';
import { mapColumns } from './column-mapping-service';
import { matchHeader } from './header-match-service';
import { MISSING_VALUE_WORDS, TITLE_WORDS } from './header-words';
import { isIdentifier } from './roll-inference-service';

const titleWords = new Set(parsePhrases(TITLE_WORDS));
const missingValueWords = new Set(parsePhrases(MISSING_VALUE_WORDS));

/** A first student may lack a roll number, so a title needs further evidence. */
function countTitleRows(rows: TableRow[]): number {
  const { nameColumns, rollColumn } = mapColumns([], rows);
  const hasNumberedNames = isMajority(rows, row =>
    hasDigit(joinCells(row, nameColumns)),
  );
  const hasSeveralColumns = isMajority(rows, row => countFilledCells(row) > 1);

  function isTitleRow(row: TableRow, index: number): boolean {
    const name = joinCells(row, nameColumns);
    if (getFirstValue(row).endsWith(':')) {
      return true;
    }
    if (countFilledCells(row) > 1 || isIdentifier(getCell(row, rollColumn))) {
      return false;
    }
    const isBeforeBlankRow = rows[index + 1]?.rowNumber > row.rowNumber + 1;
    return (
      !name ||
      name.includes(':') ||
      (hasDigit(name) && !hasNumberedNames) ||
      (hasSeveralColumns && isBeforeBlankRow) ||
      splitWords(name).some(word => titleWords.has(word))
    );
  }
  return Math.max(
    0,
    rows.findIndex((row, index) => !isTitleRow(row, index)),
  );
}

function isNumberOrEmail(text: string): boolean {
  return hasDigit(text) || text.includes('@');
}

/** Detects an unknown header by its words above numbers, dates or addresses. */
function startsWithHeader([firstRow, ...otherRows]: TableRow[]): boolean {
  const cells = firstRow.cells.filter(
    (cell, column) =>
      cell &&
      isMajority(otherRows, row => isNumberOrEmail(getCell(row, column))),
  );
  const isHeaderText = (cell: string): boolean =>
    hasLetter(cell) &&
    !isNumberOrEmail(cell) &&
    !missingValueWords.has(foldPhrase(cell));
  if (cells.length > 0) {
    return countFilledCells(firstRow) > 1 && cells.every(isHeaderText);
  }
  // "Gender" above "F" and "M".
  return firstRow.cells.some(
    (cell, column) =>
      matchHeader(cell)?.kind === 'other' &&
      isMajority(otherRows, row => getCell(row, column).length === 1),
  );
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
