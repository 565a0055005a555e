import { foldPhrase, hasDigit, parsePhrases, splitWords } from '../cell-utils';
import type { TableRow } from '../import-types';
import {
  countFilledCells,
  getCell,
  getFirstValue,
  isMajority,
  joinCells,
} from '../table-utils';
import { mapColumns } from './column-mapping-service';
import { isNameHeader, matchHeader } from './header-match-service';
import {
  AMBIGUOUS_TITLE_WORDS,
  TITLE_QUALIFIERS,
  TITLE_WORDS,
} from './header-words';
import { isIdentifier } from './roll-inference-service';
import { isStudentWord } from './synonym-service';

const titleWords = new Set(parsePhrases(TITLE_WORDS));
const ambiguousTitleWords = new Set(parsePhrases(AMBIGUOUS_TITLE_WORDS));
const titleQualifiers = new Set(parsePhrases(TITLE_QUALIFIERS));

const CAPITALIZED_WORDS = /^\p{Lu}\S*( \p{Lu}\S*){1,2}$/u;
// The "7", "B" and "VII" of a class name.
const CLASS_CODE = /^(\p{N}+|[a-z]|[ivx]+)$/u;

function isTitleQualifier(word: string): boolean {
  return titleQualifiers.has(word) || CLASS_CODE.test(word);
}

/** True for "Class List", "Name List" and "Choir list", but not "Peyton List". */
function hasTitleWords(text: string): boolean {
  const words = splitWords(text);
  const otherWords = words.filter(word => !ambiguousTitleWords.has(word));
  const hasAmbiguousWord = otherWords.length < words.length;
  const isPossibleName =
    CAPITALIZED_WORDS.test(text) &&
    !otherWords.some(word => isTitleQualifier(word) || matchHeader(word));
  return (
    words.some(word => titleWords.has(word)) ||
    (hasAmbiguousWord && !isPossibleName)
  );
}

export function isTitleText(text: string): boolean {
  return text.includes(':') || hasTitleWords(text);
}

/** True for "Class 7B", but not "Yoga Class", which has the form of a name. */
export function hasOnlyTitleWords(text: string): boolean {
  return splitWords(text).every(
    word =>
      titleWords.has(word) ||
      ambiguousTitleWords.has(word) ||
      isTitleQualifier(word) ||
      isNameHeader(word),
  );
}

/** True for the title "Students, 30". */
export function isCountRow(row: TableRow): boolean {
  const values = row.cells.filter(Boolean);
  return (
    values.length === 2 &&
    /^\d+$/.test(values[1]) &&
    isStudentWord(foldPhrase(values[0])) &&
    isNameHeader(values[0])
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
    if (getFirstValue(row).endsWith(':') || isCountRow(row)) {
      return true;
    }
    if (countFilledCells(row) > 1 || isIdentifier(getCell(row, rollColumn))) {
      return false;
    }
    const isBeforeBlankRow = rows[index + 1]?.rowNumber > row.rowNumber + 1;
    return (
      !name ||
      (hasDigit(name) && !hasNumberedNames) ||
      (hasSeveralColumns && isBeforeBlankRow) ||
      isTitleText(name)
    );
  }
  return Math.max(
    0,
    rows.findIndex((row, index) => !isTitleRow(row, index)),
  );
}
