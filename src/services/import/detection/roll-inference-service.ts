import { MAX_ROLL_NUMBER_LENGTH } from '../../../constants/limits';
import { hasDigit } from '../cell-utils';
import type { TableRow } from '../import-types';
import {
  findHighestScoring,
  getColumnValues,
  isMajority,
} from '../table-utils';

/** How strongly the values of a column suggest roll numbers. */
export const ROLL_CONFIDENCE = {
  none: 0,
  /** Distinct small numbers, which could also be marks. */
  unordered: 1,
  /** 1, 2, 3 and so on. */
  serial: 2,
  /** Other numbers that ascend, or that precede the name. */
  ordered: 3,
  /** 26ME001, 007 or 610423. */
  code: 4,
};

const MIN_DISTINCT_RATIO = 0.7;
const MIN_ASCENDING_COUNT = 4;
const IDENTIFIER = /^#?(\p{Lu}{1,4} )?[\p{L}\p{N}/_-]+(\.0?)?$/u;
const DATE = /^(\d{1,2}[/-]\w{1,3}[/-](\d\d){1,2}|\d{4}[/-]\d\d?[/-]\d\d?)$/;
const PHONE_NUMBER = /^(\d[ -]?){10,11}$/;
const SMALL_NUMBER = /^(?!0)\p{Nd}{1,4}(\.0)?$/u;

export function isIdentifier(text: string): boolean {
  return (
    text.length <= MAX_ROLL_NUMBER_LENGTH &&
    hasDigit(text) &&
    IDENTIFIER.test(text) &&
    !DATE.test(text)
  );
}

function isAscending(values: string[]): boolean {
  return (
    values.length >= MIN_ASCENDING_COUNT &&
    values
      .slice(1)
      .every((value, index) => Number(value) > Number(values[index]))
  );
}

function getConfidence(
  rows: TableRow[],
  column: number,
  isBeforeName: boolean,
): number {
  const values = getColumnValues(rows, column).filter(isIdentifier);
  const distinctValues = [...new Set(values)];
  if (
    values.length * 2 < rows.length ||
    distinctValues.length < Math.round(values.length * MIN_DISTINCT_RATIO)
  ) {
    return ROLL_CONFIDENCE.none;
  }
  if (distinctValues.every((value, index) => Number(value) === index + 1)) {
    return ROLL_CONFIDENCE.serial;
  }
  const isOrdered = isBeforeName || isAscending(distinctValues);
  if (isMajority(values, value => SMALL_NUMBER.test(value))) {
    return isOrdered ? ROLL_CONFIDENCE.ordered : ROLL_CONFIDENCE.unordered;
  }
  if (!isBeforeName && isMajority(values, value => PHONE_NUMBER.test(value))) {
    return isOrdered ? ROLL_CONFIDENCE.unordered : ROLL_CONFIDENCE.none;
  }
  return ROLL_CONFIDENCE.code;
}

/** The one of `columns` whose values most resemble roll numbers. */
export function inferRollColumn(
  rows: TableRow[],
  columns: number[],
  nameColumns: number[],
  minConfidence: number,
): number | null {
  const otherColumns = columns.filter(column => !nameColumns.includes(column));
  const rollColumn = findHighestScoring(otherColumns, column => {
    const confidence = getConfidence(rows, column, column < nameColumns[0]);
    return confidence >= minConfidence ? confidence : 0;
  });
  return rollColumn ?? null;
}
