import type { TableRow } from '../import-types';
import {
  findHighestScoring,
  getColumnValues,
  listColumns,
  takeSample,
} from '../table-utils';
import {
  hasStudentWord,
  isNameMatch,
  matchHeader,
  type ColumnKind,
  type HeaderMatch,
} from './header-match-service';

export interface Column {
  index: number;
  header: string;
  match: HeaderMatch | null;
  /** The first non-empty values. */
  values: string[];
}

export function describeColumns(headers: string[], rows: TableRow[]): Column[] {
  return listColumns(rows).map(index => {
    const header = headers[index] ?? '';
    const values = takeSample(getColumnValues(rows, index));
    return { index, header, match: matchHeader(header), values };
  });
}

/** Prefers "Student Name" to "Name", and both to "Name in Hindi". */
export function findColumn(
  columns: Column[],
  kind: ColumnKind,
): number | undefined {
  return findHighestScoring(columns, ({ header, match }) =>
    match?.kind === kind
      ? 1 + Number(match.isExact) + Number(hasStudentWord(header))
      : 0,
  )?.index;
}

/** The columns whose header does not determine the content, as "Student" does not. */
export function listInferableColumns(columns: Column[]): number[] {
  return columns
    .filter(({ match }) => !match || isNameMatch(match))
    .map(({ index }) => index);
}
