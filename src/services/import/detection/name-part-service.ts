import { splitWords } from '../cell-utils';
import type { TableRow } from '../import-types';
import { getCell, isMajority } from '../table-utils';
import { findColumn, listIndices, type Column } from './column-utils';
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

/** The whole name or its parts, by their headers. Empty without a name header. */
export function findNameColumns(rows: TableRow[], columns: Column[]): number[] {
  const fullName = findColumn(columns, 'fullName');
  if (fullName !== undefined) {
    return expandMergedHeader(rows, columns, fullName);
  }
  const name = findColumn(columns, 'name');
  const firstName = findColumn(columns, 'firstName');
  const lastName = findColumn(columns, 'lastName');
  const part = lastName ?? firstName;
  if (name !== undefined) {
    if (part === undefined) {
      return expandMergedHeader(rows, columns, name);
    }
    if (includesPart(rows, name, part)) {
      return [name];
    }
  }

  const [previousPart, nextPart] =
    part === undefined ? [] : findAdjacentParts(rows, columns, part);
  return [
    firstName ??
      name ??
      findColumn(columns, 'shortName') ??
      previousPart ??
      nextPart,
    findColumn(columns, 'middleName'),
    // A list can have first names alone, so the column after them proves nothing.
    lastName ?? name ?? previousPart,
    findColumn(columns, 'secondLastName'),
  ].filter(column => column !== undefined);
}
