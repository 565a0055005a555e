import type { StudentFields } from '../../types/entities';

/** A non-blank row. `cells` may be shorter than those of other rows. */
export interface TableRow {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  rows: TableRow[];
  /** Null unless the file has several sheets. */
  sheetName: string | null;
}

/** Zero-based column indices. */
export interface ColumnMapping {
  /** In the order in which their values are joined. */
  nameColumns: number[];
  rollColumn: number | null;
}

export interface HeaderRange {
  /** The index in `Table.rows` of the first row after the titles. */
  startIndex: number;
  headerRowCount: number;
}

export interface RowLayout extends HeaderRange {
  /** When false, the rows of the header range are data. */
  hasHeader: boolean;
}

export type TableLayout = RowLayout & ColumnMapping;

/** A data row before it is compared with the class and the other rows. */
export interface Candidate extends StudentFields {
  rowNumber: number;
  validationError: string | null;
  /** Why the row appears to be something other than a student. */
  nonStudentReason: string | null;
  /** Set when the program that saved the file destroyed part of a field. */
  dataLossReason: string | null;
}

export type ImportStatus = 'ok' | 'duplicate' | 'invalid';

export interface ImportRow extends StudentFields {
  /** Unique, unlike `rowNumber`, which side-by-side lists share. */
  candidateIndex: number;
  rowNumber: number;
  status: ImportStatus;
  /** Why the row is flagged, or a note on an `ok` row. */
  reason: string | null;
  isSelected: boolean;
  isSelectable: boolean;
}
