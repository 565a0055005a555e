import { MAX_ROLL_NUMBER_LENGTH } from '../../../constants/limits';
import type { ColumnMapping, TableRow } from '../import-types';
import { isMajority, takeSample } from '../table-utils';
import {
  describeColumns,
  findColumn,
  listInferableColumns,
  type Column,
} from './column-utils';
import { mapNameColumns } from './name-mapping-service';
import { inferRollColumn, ROLL_CONFIDENCE } from './roll-inference-service';

/** Excludes the UUIDs and email addresses that systems use as IDs. */
function isUsableId(value: string): boolean {
  return value.length <= MAX_ROLL_NUMBER_LENGTH && !value.includes('@');
}

function mapRollColumn(
  rows: TableRow[],
  columns: Column[],
  nameColumns: number[],
): number | null {
  const idColumns = columns.filter(({ match, values }) =>
    match?.kind === 'roll' ? values.length > 0 : isMajority(values, isUsableId),
  );
  const inferColumn = (minConfidence: number): number | null =>
    inferRollColumn(
      rows,
      listInferableColumns(columns),
      nameColumns,
      minConfidence,
    );
  // Unordered numbers under an unknown header are usually marks.
  const hasHeader = columns.some(({ header }) => header);

  return (
    findColumn(idColumns, 'roll') ??
    findColumn(idColumns, 'studentId') ??
    findColumn(idColumns, 'id') ??
    findColumn(idColumns, 'number') ??
    inferColumn(ROLL_CONFIDENCE.code) ??
    findColumn(idColumns, 'serial') ??
    inferColumn(hasHeader ? ROLL_CONFIDENCE.serial : ROLL_CONFIDENCE.unordered)
  );
}

/** Maps by `headers` where they are known, and otherwise by the values in `rows`. */
export function mapColumns(headers: string[], rows: TableRow[]): ColumnMapping {
  const columns = describeColumns(headers, rows);
  const sampleRows = takeSample(rows);
  const nameColumns = mapNameColumns(sampleRows, columns);
  return {
    nameColumns,
    rollColumn: mapRollColumn(sampleRows, columns, nameColumns),
  };
}
