import { areArraysEqual } from '../../../utils/array-utils';
import { validateStudentFields } from '../../validation/field-service';
import { hasDigit } from '../cell-utils';
import { isNameHeader, matchHeader } from '../detection/header-match-service';
import { splitTable } from '../detection/layout-service';
import type { Candidate, TableLayout, TableRow } from '../import-types';
import { getCell } from '../table-utils';
import { createFieldReader, getDataLossReason } from './field-service';
import { getNonStudentReason, type RunningTotals } from './non-student-service';
import { stackSideBySideLists } from './side-by-side-service';

/** Reads and validates each data row, omitting repeated titles and headers. */
export function extractCandidates(
  rows: TableRow[],
  layout: TableLayout,
): Candidate[] {
  const { leadingRows, headers, dataRows } = splitTable(rows, layout);
  const kinds = headers.map(header => matchHeader(header)?.kind);
  const roleColumn = kinds.indexOf('role');
  const serialColumn = kinds.findIndex(
    kind => kind === 'serial' || kind === 'number',
  );

  const isRepeatedHeader = (row: TableRow): boolean =>
    leadingRows.some(({ cells }) => areArraysEqual(cells, row.cells)) ||
    (layout.hasHeader &&
      !hasDigit(getCell(row, layout.rollColumn)) &&
      layout.nameColumns.every(column => isNameHeader(getCell(row, column))));

  const readFields = createFieldReader(dataRows, layout);
  const totals: RunningTotals = { studentCount: 0, rollNumberSum: 0 };
  return stackSideBySideLists(dataRows, headers, layout)
    .filter(row => !isRepeatedHeader(row))
    .map(row => {
      const { name, rollNo } = readFields(row);
      const role = getCell(row, roleColumn);
      const serial = getCell(row, serialColumn);
      const validation = validateStudentFields({ name, rollNo });
      const nonStudentReason = getNonStudentReason(
        { name, rollNo, role, serial },
        totals,
      );
      if (name && !nonStudentReason) {
        totals.studentCount += 1;
        totals.rollNumberSum += Number(rollNo) || 0;
      }
      return {
        rowNumber: row.rowNumber,
        name,
        rollNo: rollNo || null,
        validationError: validation.isValid
          ? null
          : Object.values(validation.errors)[0],
        nonStudentReason,
        dataLossReason: getDataLossReason({ name, rollNo }),
      };
    });
}
