import { MAX_ROLL_NUMBER_LENGTH } from '../../../constants/limits';
import { hasDigit, splitWords } from '../cell-utils';
import type { TableRow } from '../import-types';
import { isMajority } from '../table-utils';
import {
  findColumn,
  isInferable,
  listIndices,
  type Column,
} from './column-utils';
import { inferRollColumn, ROLL_CONFIDENCE } from './roll-inference-service';
import { findKind } from './synonym-service';

const EMAIL_OR_PHONE = /@|^\+/;

/** Excludes a constant class number, and UUIDs or addresses that serve as IDs. */
function hasUsableIds({ match, values }: Column): boolean {
  const isConstant = values.length > 2 && new Set(values).size === 1;
  const isUnusableId = (value: string): boolean =>
    match?.kind !== 'roll' &&
    (value.length > MAX_ROLL_NUMBER_LENGTH || EMAIL_OR_PHONE.test(value));
  return values.length > 0 && !isConstant && !isMajority(values, isUnusableId);
}

/** True for an unknown header such as "Seat No" or "Badge ID". */
function hasIdSuffix({ header }: Column): boolean {
  const kind = findKind(splitWords(header).slice(-1));
  return kind === 'id' || kind === 'number';
}

export function mapRollColumn(
  rows: TableRow[],
  columns: Column[],
  nameColumns: number[],
): number | null {
  const idColumns = columns.filter(hasUsableIds);
  // A header with a digit is a date, a week or a test.
  const unknownColumns = columns.filter(
    column => isInferable(column) && !hasDigit(column.header),
  );
  // After the name, a code can be a phone number or a postcode.
  const leadingColumns = columns.filter(
    column =>
      column.match?.kind === 'number' ||
      (column.index < nameColumns[0] && unknownColumns.includes(column)),
  );
  // Unordered numbers under an unknown header are usually marks.
  const fallbackConfidence = columns.some(({ header }) => header)
    ? ROLL_CONFIDENCE.serial
    : ROLL_CONFIDENCE.unordered;
  const inferColumn = (
    options: Column[],
    minConfidence: number,
  ): number | null =>
    inferRollColumn(rows, listIndices(options), nameColumns, minConfidence);

  return (
    findColumn(idColumns, 'roll') ??
    findColumn(idColumns, 'studentId') ??
    findColumn(idColumns, 'id') ??
    inferColumn(
      unknownColumns.filter(hasIdSuffix),
      ROLL_CONFIDENCE.unordered,
    ) ??
    inferColumn(leadingColumns, ROLL_CONFIDENCE.code) ??
    findColumn(idColumns, 'number') ??
    inferColumn(unknownColumns, ROLL_CONFIDENCE.code) ??
    findColumn(idColumns, 'serial') ??
    inferColumn(unknownColumns, fallbackConfidence)
  );
}
