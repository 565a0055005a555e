import {
  foldPhrase,
  hasDigit,
  hasLetter,
  isNameLike,
  isSingleWord,
  parsePhrases,
} from '../cell-utils';
import type { TableRow } from '../import-types';
import {
  findHighestScoring,
  getCell,
  getColumnValues,
  isMajority,
  joinCells,
} from '../table-utils';
import { CATEGORY_WORDS } from './header-words';

const MAX_NAME_PART_COUNT = 3;

/** A name counts for less with each trait of a username, place or class. */
const TRAIT_PENALTY = 0.6;
const NON_NAME_SCORE = 0.05;

/** Students usually precede their parents, so a later column must be clearly better. */
const POSITION_PENALTY = 0.85;

const categoryWords = new Set(parsePhrases(CATEGORY_WORDS));

/** Whether `column` holds varied single words, as first or last names do. */
export function isNamePartColumn(rows: TableRow[], column: number): boolean {
  const values = getColumnValues(rows, column);
  const distinctCount = new Set(values).size;
  const isVaried =
    distinctCount * 2 >= values.length &&
    (distinctCount > 1 || values.length === 1);
  return (
    isMajority(rows, row => isNameLike(getCell(row, column))) &&
    isMajority(values, isSingleWord) &&
    !isMajority(values, value => categoryWords.has(foldPhrase(value))) &&
    isVaried
  );
}

function isLowerCase(text: string): boolean {
  return text === text.toLowerCase() && text !== text.toUpperCase();
}

function scoreName(text: string): number {
  if (!isNameLike(text)) {
    return hasLetter(text) ? NON_NAME_SCORE : 0;
  }
  const traits = [isSingleWord(text), isLowerCase(text), hasDigit(text)];
  return TRAIT_PENALTY ** traits.filter(Boolean).length;
}

/** Groups adjacent name parts. Every other column is a group of one. */
function groupNameParts(rows: TableRow[], columns: number[]): number[][] {
  const partColumns = columns.filter(column => isNamePartColumn(rows, column));
  // Separates a username from the name beside it.
  const isLowerCaseColumn = (column: number): boolean =>
    isMajority(getColumnValues(rows, column), isLowerCase);
  const groups: number[][] = [];
  for (const column of columns) {
    const group = groups.at(-1);
    const isContinuation =
      partColumns.includes(column) &&
      partColumns.includes(column - 1) &&
      isLowerCaseColumn(column) === isLowerCaseColumn(column - 1);
    if (group && isContinuation && group.length < MAX_NAME_PART_COUNT) {
      group.push(column);
    } else {
      groups.push([column]);
    }
  }
  return groups;
}

/** The subset of `columns` whose values most resemble distinct names. */
export function inferNameColumns(
  rows: TableRow[],
  columns: number[],
): number[] {
  const textColumns = columns.filter(column =>
    getColumnValues(rows, column).some(hasLetter),
  );
  const groups = groupNameParts(rows, textColumns);

  function scoreGroup(group: number[]): number {
    const names = [...new Set(rows.map(row => joinCells(row, group)))];
    const score = names.reduce((sum, name) => sum + scoreName(name), 0);
    return score * POSITION_PENALTY ** groups.indexOf(group);
  }
  return findHighestScoring(groups, scoreGroup) ?? [];
}
