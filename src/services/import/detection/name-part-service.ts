import { splitWords } from '../cell-utils';
import type { TableRow } from '../import-types';
import { getCell, isMajority } from '../table-utils';
import {
  findColumn,
  hasExactHeader,
  listIndices,
  type Column,
} from './column-utils';
import { isNamePartColumn } from './name-inference-service';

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

/** Adds the next column when one merged header covers both parts of the name. */
function expandMergedHeader(
  rows: TableRow[],
  columns: Column[],
  column: number,
): number[] {
  const nextColumn = column + 1;
  const isUnlabelledPart =
    columns.some(({ index, header }) => index === nextColumn && !header) &&
    isNamePartColumn(rows, nextColumn);
  // After the last header and a whole name, an unlabelled column holds notes.
  const isInsideHeader = columns.some(
    ({ index, header }) => index > nextColumn && header,
  );
  return isUnlabelledPart && (isInsideHeader || isNamePartColumn(rows, column))
    ? [column, nextColumn]
    : [column];
}

/** The columns before and after `column`, if they hold name parts under unknown headers. */
function findAdjacentParts(
  rows: TableRow[],
  columns: Column[],
  column: number,
): (number | undefined)[] {
  const unknownColumns = listIndices(columns.filter(({ match }) => !match));
  const isAdjacentPart = (index: number): boolean =>
    unknownColumns.includes(index) &&
    isNamePartColumn(rows, index) &&
    isNamePartColumn(rows, column);
  return [column - 1, column + 1].map(index =>
    isAdjacentPart(index) ? index : undefined,
  );
}

/** Omits a partial match, such as "Carer Name", that lacks the student's first name. */
function omitOtherPersonColumns(rows: TableRow[], columns: Column[]): Column[] {
  const exactColumns = columns.filter(hasExactHeader);
  const firstNameColumn =
    findColumn(exactColumns, 'firstName') ?? findColumn(exactColumns, 'name');
  if (firstNameColumn === undefined) {
    return columns;
  }
  const isOtherPersonColumn = ({ index, match }: Column): boolean =>
    (match?.kind === 'name' || match?.kind === 'fullName') &&
    !match.isExact &&
    !includesPart(rows, index, firstNameColumn);
  return columns.filter(column => !isOtherPersonColumn(column));
}

/** A missing first or last name is under "Name", or else beside `partColumn`. */
function listPartColumns(
  rows: TableRow[],
  columns: Column[],
  partColumn: number | undefined,
): number[] {
  const nameColumn = findColumn(columns, 'name');
  const middleNameColumn = findColumn(columns, 'middleName');
  const [previousColumn, nextColumn] =
    partColumn === undefined
      ? []
      : findAdjacentParts(rows, columns, partColumn);
  // "Surname" and "Other Names" are complete without the column before them.
  const adjacentColumn =
    middleNameColumn === undefined
      ? (previousColumn ?? nextColumn)
      : nextColumn;
  return [
    findColumn(columns, 'firstName') ??
      nameColumn ??
      findColumn(columns, 'shortName') ??
      adjacentColumn,
    middleNameColumn,
    // A list can have first names alone, so the next column is not used.
    findColumn(columns, 'lastName') ?? nameColumn ?? previousColumn,
    findColumn(columns, 'secondLastName'),
  ].filter(column => column !== undefined);
}

/** The whole name or its parts. Empty without a name header. */
export function findNameColumnsByHeader(
  rows: TableRow[],
  allColumns: Column[],
): number[] {
  const columns = omitOtherPersonColumns(rows, allColumns);
  const fullNameColumn = findColumn(columns, 'fullName');
  if (fullNameColumn !== undefined) {
    return expandMergedHeader(rows, columns, fullNameColumn);
  }
  const nameColumn = findColumn(columns, 'name');
  const partColumn =
    findColumn(columns, 'lastName') ?? findColumn(columns, 'firstName');
  if (nameColumn !== undefined) {
    if (partColumn === undefined) {
      return expandMergedHeader(rows, columns, nameColumn);
    }
    if (includesPart(rows, nameColumn, partColumn)) {
      return [nameColumn];
    }
  }
  return listPartColumns(rows, columns, partColumn);
}
