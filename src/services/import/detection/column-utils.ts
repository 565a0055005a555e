import type { TableRow } from '../import-types';
import {
  findHighestScoring,
  getColumnValues,
  listColumns,
  takeSample,
} from '../table-utils';
import {
  isGeneratedHeader,
  isNameMatch,
  matchHeader,
  type ColumnKind,
  type HeaderMatch,
} from './header-match-service';
import { hasStudentWord } from './synonym-service';

export interface Column {
  index: number;
  header: string;
  match: HeaderMatch | null;
  /** The first non-empty values. */
  values: string[];
}

export function describeColumns(headers: string[], rows: TableRow[]): Column[] {
  return listColumns(rows).map(index => {
    const text = headers[index] ?? '';
    const header = isGeneratedHeader(text) ? '' : text;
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

export function listIndices(columns: Column[]): number[] {
  return columns.map(({ index }) => index);
}

export function hasExactHeader({ match }: Column): boolean {
  return match?.isExact ?? false;
}

/** True for an unknown header, and for a name header: "Student" can be above IDs. */
export function isInferable({ match }: Column): boolean {
  return !match || isNameMatch(match);
}
