import { areArraysEqual } from '../../../utils/array-utils';
import { validateStudentFields } from '../../validation/field-service';
import { hasDigit } from '../cell-utils';
import { isNameHeader, matchHeader } from '../detection/header-match-service';
import { splitTable, type TableSections } from '../detection/layout-service';
import type { Candidate, TableLayout, TableRow } from '../import-types';
import { getCell } from '../table-utils';
import { createFieldReader, getDataLossReason } from './field-service';
import { findLeadingNames } from './leading-row-service';
import {
  getNonStudentReason,
  LABEL_REASON,
  type RunningTotals,
} from './non-student-service';
import { stackSideBySideLists } from './side-by-side-service';

/** The rows of every list in the table, without repeated titles and headers. */
function listDataRows(
  { leadingRows, headers, dataRows }: TableSections,
  studentRowsAbove: TableRow[],
  layout: TableLayout,
): TableRow[] {
  const headingRows = leadingRows.filter(
    row => !studentRowsAbove.includes(row),
  );
  // With "First row is header" off, the first row is data whatever its text.
  const isRepeatedHeading = (row: TableRow, index: number): boolean =>
    headingRows.some(({ cells }) => areArraysEqual(cells, row.cells)) ||
    ((layout.hasHeader || index > 0) &&
      !hasDigit(getCell(row, layout.rollColumn)) &&
      layout.nameColumns.every(column => isNameHeader(getCell(row, column))));

  return stackSideBySideLists(
    [...studentRowsAbove, ...dataRows],
    headers,
    layout,
  ).filter((row, index) => !isRepeatedHeading(row, index));
}

/** Reads and validates each row that can be a student. */
export function extractCandidates(
  rows: TableRow[],
  layout: TableLayout,
): Candidate[] {
  const sections = splitTable(rows, layout);
  const { studentRows, ambiguousRows } = findLeadingNames(sections, layout);
  const dataRows = listDataRows(sections, studentRows, layout);

  const kinds = sections.headers.map(header => matchHeader(header)?.kind);
  const roleColumn = kinds.indexOf('role');
  const serialColumn = kinds.findIndex(
    kind => kind === 'serial' || kind === 'number',
  );

  const readFields = createFieldReader(dataRows, layout);
  const totals: RunningTotals = { studentCount: 0, rollNumberSum: 0 };
  return [...ambiguousRows, ...dataRows].map(row => {
    const { name, rollNo } = readFields(row);
    const role = getCell(row, roleColumn);
    const serial = getCell(row, serialColumn);
    const validation = validateStudentFields({ name, rollNo });
    const nonStudentReason = ambiguousRows.includes(row)
      ? LABEL_REASON
      : getNonStudentReason({ name, rollNo, role, serial }, totals);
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
