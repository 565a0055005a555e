import { isFullNameLike, isNameLike, isSingleWord } from '../cell-utils';
import type { TableRow } from '../import-types';
import { isMajority, listColumns } from '../table-utils';
import {
  hasExactHeader,
  isInferable,
  listIndices,
  type Column,
} from './column-utils';
import { isGroupHeader, isNameMatch } from './header-match-service';
import { inferNameColumns } from './name-inference-service';
import { findNameColumnsByHeader } from './name-part-service';
import { hasStudentWord } from './synonym-service';

/** The first of several lists under headers such as "Boys" and "Girls". */
function findGroupColumn(columns: Column[]): number | undefined {
  // A merged header starts above the numbers, one column before the names.
  const groupColumns = columns.filter(
    ({ index, header, values }) =>
      isGroupHeader(header || (columns[index - 1]?.header ?? '')) &&
      isMajority(values, isNameLike),
  );
  return groupColumns.length > 1 ? groupColumns[0].index : undefined;
}

/** In a form that asks for "your child's name", "Your name" is the parent's. */
function omitRespondentColumns(columns: Column[]): Column[] {
  const isChildColumn = ({ header, match }: Column): boolean =>
    isNameMatch(match) && /\bchild/i.test(header);
  return columns.some(isChildColumn)
    ? columns.filter(
        column => isChildColumn(column) || !/\byour\b/i.test(column.header),
      )
    : columns;
}

/** A mostly empty "Display Name" is optional, and the name parts are complete. */
function omitSparseFullNames(columns: Column[]): Column[] {
  const partColumn = columns.find(({ match }) => match?.kind === 'firstName');
  const partCount = partColumn?.values.length ?? 0;
  return columns.filter(
    ({ match, values }) =>
      match?.kind !== 'fullName' || values.length * 2 > partCount,
  );
}

function hasNameValues({ values }: Column): boolean {
  return isMajority(values, isFullNameLike);
}

function hasFullNameValues({ match, values }: Column): boolean {
  return (
    match?.kind === 'name' && match.isExact && !isMajority(values, isSingleWord)
  );
}

/** The columns that form the name, in first, middle, last order. */
export function mapNameColumns(rows: TableRow[], columns: Column[]): number[] {
  // A "Student" column can hold IDs.
  const textColumns = omitSparseFullNames(
    omitRespondentColumns(columns),
  ).filter(({ match, values }) =>
    match?.kind === 'name' ? isMajority(values, isNameLike) : values.length > 0,
  );
  // Beside a whole name, a partial match such as "Sponsor Surname" is irrelevant.
  const textNameColumns = findNameColumnsByHeader(
    rows,
    textColumns.some(hasFullNameValues)
      ? textColumns.filter(hasExactHeader)
      : textColumns,
  );
  if (textNameColumns.length > 0) {
    return textNameColumns;
  }
  const groupColumn = findGroupColumn(columns);
  if (groupColumn !== undefined) {
    return [groupColumn];
  }
  // A lone header is a title, which does not describe the column below it.
  if (columns.filter(({ header }) => header).length <= 1) {
    return inferNameColumns(rows, listColumns(rows));
  }
  const exactColumns = columns.filter(hasExactHeader);
  if (exactColumns.some(({ match }) => isNameMatch(match))) {
    return findNameColumnsByHeader(rows, exactColumns);
  }
  const inferableColumns = textColumns.filter(
    column =>
      isInferable(column) ||
      (column.match?.kind === 'other' && hasStudentWord(column.header)),
  );
  const nameColumns = inferNameColumns(rows, listIndices(inferableColumns));
  // The names can be under a header such as "Class 7B".
  return nameColumns.length > 0
    ? nameColumns
    : inferNameColumns(rows, listIndices(textColumns.filter(hasNameValues)));
}
