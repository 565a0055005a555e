import {
  foldPhrase,
  hasDigit,
  hasLetter,
  isSingleWord,
  parsePhrases,
  splitWords,
} from '../cell-utils';
import type { RowLayout, TableRow } from '../import-types';
import {
  countFilledCells,
  getCell,
  getColumnValues,
  getFirstValue,
  isMajority,
  joinCells,
  takeSample,
} from '../table-utils';
import { mapColumns } from './column-mapping-service';
import { matchHeader } from './header-match-service';
import {
  CATEGORY_WORDS,
  MISSING_VALUE_WORDS,
  TITLE_WORDS,
} from './header-words';
import { isNamePartColumn } from './name-inference-service';
import { isIdentifier } from './roll-inference-service';

const titleWords = new Set(parsePhrases(TITLE_WORDS));
const valueWords = new Set(
  parsePhrases(`${MISSING_VALUE_WORDS},${CATEGORY_WORDS}`),
);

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
    !valueWords.has(foldPhrase(cell));
  if (cells.length > 0) {
    // A lone unknown word is a first student whose other cells are missing.
    const isLoneName =
      countFilledCells(firstRow) === 1 && !matchHeader(cells[0]);
    return !isLoneName && cells.every(isHeaderText);
  }
  // "Team" above "Red" and "Blue", but not the surname "House" above others.
  const isKnownHeader = (cell: string): boolean =>
    isSingleWord(cell) && matchHeader(cell)?.kind === 'other';
  return firstRow.cells.some((cell, column) => {
    const values = getColumnValues(otherRows, column);
    return (
      isHeaderText(cell) &&
      isKnownHeader(cell) &&
      otherRows.length > 0 &&
      !values.some(isKnownHeader) &&
      !isNamePartColumn(otherRows, column)
    );
  });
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
