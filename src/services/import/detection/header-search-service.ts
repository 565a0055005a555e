import { foldPhrase, hasDigit, isSingleWord } from '../cell-utils';
import type { TableRow } from '../import-types';
import {
  getCell,
  getColumnValues,
  getFirstValue,
  isMajority,
} from '../table-utils';
import { countDataRowsAbove, startsNameList } from './data-row-service';
import {
  isMappableHeader,
  isNameMatch,
  matchHeader,
  type HeaderMatch,
} from './header-match-service';
import { isStudentWord } from './synonym-service';
import { isCountRow } from './title-service';

const SEARCH_ROW_COUNT = 50;
const NEIGHBOR_DISTANCE = 3;
const SCORES = { exactName: 3, partialName: 2, exactId: 1, secondMatch: 2 };
const MAX_SCORE = SCORES.exactName + SCORES.secondMatch;

/** True for "Student" or "Member" after a student's number or name. */
function isRoleValue(
  rows: TableRow[],
  rowIndex: number,
  column: number,
): boolean {
  const cell = getCell(rows[rowIndex], column);
  const firstValue = getFirstValue(rows[rowIndex]);
  if (!isStudentWord(foldPhrase(cell)) || matchHeader(firstValue)) {
    return false;
  }
  const valuesBelow = getColumnValues(
    rows.slice(rowIndex + 1, SEARCH_ROW_COUNT),
    column,
  );
  const isNameOrId = (text: string): boolean =>
    hasDigit(text) || !isSingleWord(text);
  return (
    !isMajority(valuesBelow, isNameOrId) &&
    (isNameOrId(firstValue) || valuesBelow.includes(cell))
  );
}

/** Omits roles, and matches that the nearby rows share, such as "Class 7". */
function matchRow(rows: TableRow[], rowIndex: number): HeaderMatch[] {
  const neighbors = [
    ...rows.slice(Math.max(0, rowIndex - NEIGHBOR_DISTANCE), rowIndex),
    ...rows.slice(rowIndex + 1, rowIndex + 1 + NEIGHBOR_DISTANCE),
  ];
  return rows[rowIndex].cells.flatMap((cell, column) => {
    const match = matchHeader(cell);
    const hasSameKind = (row: TableRow): boolean =>
      matchHeader(getCell(row, column))?.kind === match?.kind;
    return match &&
      !isMajority(neighbors, hasSameKind) &&
      !isRoleValue(rows, rowIndex, column)
      ? match
      : [];
  });
}

/** Zero for a row that is not a header. */
function scoreRow(rows: TableRow[], rowIndex: number): number {
  const matches = matchRow(rows, rowIndex);
  const hasSecondMatch = matches.length > 1;
  const cellScores = matches.map(match => {
    if (match.isExact) {
      return isNameMatch(match) ? SCORES.exactName : SCORES.exactId;
    }
    return isNameMatch(match) && hasSecondMatch ? SCORES.partialName : 0;
  });
  const score = Math.max(0, ...cellScores);
  // Otherwise a footer or a student's name could hide the students above it.
  const isConclusive = matches.some(
    match => match.isExact && (hasSecondMatch || isNameMatch(match)),
  );
  // Titles that resemble data may be about as many as the rows of the table.
  const tableRowCount = rows.length - rowIndex;
  const maxDataRowsAbove = isConclusive ? tableRowCount + 1 : 0;
  if (
    score === 0 ||
    isCountRow(rows[rowIndex]) ||
    countDataRowsAbove(rows, rowIndex) > maxDataRowsAbove
  ) {
    return 0;
  }
  return hasSecondMatch ? score + SCORES.secondMatch : score;
}

/** The first row with the strongest evidence of being a header. */
export function findMainRowIndex(rows: TableRow[]): number | null {
  const endIndex = Math.min(rows.length, SEARCH_ROW_COUNT);
  let bestIndex: number | null = null;
  let bestScore = 0;
  let isBelowNameList = false;
  for (let index = 0; index < endIndex && bestScore < MAX_SCORE; index += 1) {
    const score = scoreRow(rows, index);
    // Below a list of names, "Name, Signature, Date" is a footer.
    const isFooter =
      isBelowNameList && rows[index].cells.filter(isMappableHeader).length < 2;
    if (score > bestScore && !isFooter) {
      bestIndex = index;
      bestScore = score;
      isBelowNameList = startsNameList(rows, index);
    }
  }
  return bestIndex;
}
