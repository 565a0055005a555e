import type { ColumnMapping, TableRow } from '../import-types';
import { takeSample } from '../table-utils';
import { describeColumns } from './column-utils';
import { mapNameColumns } from './name-mapping-service';
import { mapRollColumn } from './roll-mapping-service';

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
