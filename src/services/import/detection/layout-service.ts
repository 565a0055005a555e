import type { RowLayout, TableLayout, TableRow } from '../import-types';
import { mapColumns } from './column-mapping-service';
import { findHeaderRange, mergeHeaderRows } from './header-range-service';
import { inferRowLayout } from './row-inference-service';

export interface TableSections {
  /** The titles and the header. */
  leadingRows: TableRow[];
  /** One text for each column. Empty without a header. */
  headers: string[];
  dataRows: TableRow[];
}

export function splitTable(
  rows: TableRow[],
  { startIndex, headerRowCount, hasHeader }: RowLayout,
): TableSections {
  const dataIndex = startIndex + (hasHeader ? headerRowCount : 0);
  return {
    leadingRows: rows.slice(0, dataIndex),
    headers: mergeHeaderRows(rows.slice(startIndex, dataIndex)),
    dataRows: rows.slice(dataIndex),
  };
}

/** Finds the header and the name and roll columns. `rows` must not be empty. */
export function detectLayout(rows: TableRow[]): TableLayout {
  const headerRange = findHeaderRange(rows);
  const rowLayout = headerRange
    ? { ...headerRange, hasHeader: true }
    : inferRowLayout(rows);
  const { headers, dataRows } = splitTable(rows, rowLayout);
  return { ...rowLayout, ...mapColumns(headers, dataRows) };
}
