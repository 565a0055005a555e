import { isNameLike, isSingleWord, splitWords } from '../cell-utils';
import type { TableRow } from '../import-types';
import { getCell, isMajority, listColumns } from '../table-utils';
import {
  findColumn,
  isInferable,
  listIndices,
  type Column,
} from './column-utils';
import { isNameMatch } from './header-match-service';
import { inferNameColumns, isNamePartColumn } from './name-inference-service';
import { hasStudentWord } from './synonym-service';

/** Whether the names in `column` already include those in `partColumn`. */
function includesPart(
  rows: TableRow[],
  column: number,
  partColumn: number,
): boolean {
  return isMajority(rows, row => {
    const words = splitWords(getCell(row, column));
    return splitWords(getCell(row, partColumn)).some(word =>
      words.includes(word),
    );
  });
}

function findNameColumns(rows: TableRow[], columns: Column[]): number[] {
  const fullName = findColumn(columns, 'fullName');
  if (fullName !== undefined) {
    return [fullName];
  }
  const name = findColumn(columns, 'name');
  const firstName = findColumn(columns, 'firstName');
  const lastName = findColumn(columns, 'lastName');
  const part = lastName ?? firstName;

  if (name !== undefined && part === undefined) {
    const isMergedHeader =
      columns.some(({ index, header }) => index === name + 1 && !header) &&
      [name, name + 1].every(column => isNamePartColumn(rows, column));
    return isMergedHeader ? [name, name + 1] : [name];
  }
  if (
    name !== undefined &&
    part !== undefined &&
    includesPart(rows, name, part)
  ) {
    return [name];
  }
  return [
    firstName ?? name ?? findColumn(columns, 'shortName'),
    findColumn(columns, 'middleName'),
    lastName ?? name,
    findColumn(columns, 'secondLastName'),
  ].filter(column => column !== undefined);
}

function hasExactHeader({ match }: Column): boolean {
  return match?.isExact ?? false;
}

function hasWholeNames({ match, values }: Column): boolean {
  return (
    match?.kind === 'name' && match.isExact && !isMajority(values, isSingleWord)
  );
}

/** The columns that form the name, in first, middle, last order. */
export function mapNameColumns(rows: TableRow[], columns: Column[]): number[] {
  // A "Student" column can hold IDs, and a "Full name" column can be empty.
  const textColumns = columns.filter(({ match, values }) =>
    match?.kind === 'name' ? isMajority(values, isNameLike) : values.length > 0,
  );
  // Beside a whole name, a partial match such as "Sponsor Surname" is irrelevant.
  const textNameColumns = findNameColumns(
    rows,
    textColumns.some(hasWholeNames)
      ? textColumns.filter(hasExactHeader)
      : textColumns,
  );
  if (textNameColumns.length > 0) {
    return textNameColumns;
  }
  // A lone header is a title, and says nothing about the column below it.
  if (columns.filter(({ header }) => header).length <= 1) {
    return inferNameColumns(rows, listColumns(rows));
  }
  const exactColumns = columns.filter(hasExactHeader);
  if (exactColumns.some(({ match }) => isNameMatch(match))) {
    return findNameColumns(rows, exactColumns);
  }
  const inferableColumns = textColumns.filter(
    column =>
      isInferable(column) ||
      (column.match?.kind === 'other' && hasStudentWord(column.header)),
  );
  return inferNameColumns(rows, listIndices(inferableColumns));
}
