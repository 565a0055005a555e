import { MAX_IMPORT_ROW_COUNT } from '../../../constants/limits';
import { normalizeText } from '../../../utils/text-utils';
import { ImportError } from '../import-error';
import type { TableRow } from '../import-types';

export const MAX_COLUMN_COUNT = 256;

// Titles and repeated headers are not data rows, but are not identified yet.
const MAX_TABLE_ROW_COUNT = 2 * MAX_IMPORT_ROW_COUNT;

export function assertRowLimit(rowCount: number): void {
  if (rowCount > MAX_TABLE_ROW_COUNT) {
    throw new ImportError(
      'rowLimitExceeded',
      `rowCount=${rowCount} exceeds ${MAX_TABLE_ROW_COUNT}`,
    );
  }
}

/** Appends a row unless it is blank. Throws once `rows` is far over the limit. */
export function appendRow(
  rows: TableRow[],
  rowNumber: number,
  cellTexts: string[],
): void {
  const cells = cellTexts.slice(0, MAX_COLUMN_COUNT).map(text => text.trim());
  if (cells.some(cell => cell && normalizeText(cell))) {
    rows.push({ rowNumber, cells });
  }
  assertRowLimit(rows.length);
}
