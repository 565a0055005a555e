import { hasDigit, parsePhrases, splitWords } from '../cell-utils';
import type { TableRow } from '../import-types';
import {
  countFilledCells,
  getCell,
  getFirstValue,
  isMajority,
  joinCells,
} from '../table-utils';
import { mapColumns } from './column-mapping-service';
import { matchHeader } from './header-match-service';
import { AMBIGUOUS_TITLE_WORDS, TITLE_WORDS } from './header-words';
import { isIdentifier } from './roll-inference-service';

const titleWords = new Set(parsePhrases(TITLE_WORDS));
const ambiguousTitleWords = new Set(parsePhrases(AMBIGUOUS_TITLE_WORDS));

const CAPITALIZED_WORDS = /^\p{Lu}\S*( \p{Lu}\S*){1,2}$/u;

/** True for "Class List", "Name List" and "Choir list", but not "Peyton List". */
function hasTitleWords(text: string): boolean {
  const words = splitWords(text);
  const otherWords = words.filter(word => !ambiguousTitleWords.has(word));
  const hasAmbiguousWord = otherWords.length < words.length;
  const isPossibleName =
    CAPITALIZED_WORDS.test(text) && !otherWords.some(matchHeader);
  return (
    words.some(word => titleWords.has(word)) ||
    (hasAmbiguousWord && !isPossibleName)
  );
}

/** A first student may lack a roll number, so a title needs further evidence. */
export function countTitleRows(rows: TableRow[]): number {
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
      hasTitleWords(name)
    );
  }
  return Math.max(
    0,
    rows.findIndex((row, index) => !isTitleRow(row, index)),
  );
}
