import { normalizeText } from '../../utils/text-utils';
import { splitTable } from './detection/layout-service';
import type { TableLayout, TableRow } from './import-types';
import { getColumnValues, listColumns } from './table-utils';

const SAMPLE_VALUE_COUNT = 3;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface ColumnOption {
  column: number;
  label: string;
  sampleValues: string[];
}

/** "A" for 0, "AA" for 26. SheetJS has this too, but a CSV import never loads it. */
function formatColumnLetters(column: number): string {
  const prefix = ALPHABET[Math.floor(column / ALPHABET.length) - 1] ?? '';
  return prefix + ALPHABET[column % ALPHABET.length];
}

/** Describes each column that has a header or a value. */
export function listColumnOptions(
  rows: TableRow[],
  layout: TableLayout,
): ColumnOption[] {
  const { headers, dataRows } = splitTable(rows, layout);
  return listColumns(rows).flatMap(column => {
    const header = normalizeText(headers[column] ?? '');
    const sampleValues = getColumnValues(dataRows, column)
      .slice(0, SAMPLE_VALUE_COUNT)
      .map(normalizeText);
    const label = header || `Column ${formatColumnLetters(column)}`;
    return header || sampleValues.length > 0
      ? { column, label, sampleValues }
      : [];
  });
}
