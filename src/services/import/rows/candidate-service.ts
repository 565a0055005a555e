import { areArraysEqual } from '../../../utils/array-utils';
import { normalizeText } from '../../../utils/text-utils';
import { validateStudentFields } from '../../validation/field-service';
import { hasDigit } from '../cell-utils';
import { isNameHeader, matchHeader } from '../detection/header-match-service';
import { splitTable } from '../detection/layout-service';
import type {
  Candidate,
  ColumnMapping,
  TableLayout,
  TableRow,
} from '../import-types';
import { getCell, joinCells } from '../table-utils';
import {
  getNonStudentReason,
  type RowTexts,
  type RunningTotals,
} from './non-student-service';
import { stackSideBySideLists } from './side-by-side-service';

// Exports add these so that a spreadsheet treats the number as text.
const ROLL_NUMBER_PREFIX = /^[#'] ?/;
const LIST_ITEM = /^(?:(\d+)[.) -]+|[-•] ?)(\p{L}.*)$/u;

function readFields(
  row: TableRow,
  { nameColumns, rollColumn }: ColumnMapping,
): Pick<RowTexts, 'name' | 'rollNo'> {
  const name = joinCells(row, nameColumns);
  if (rollColumn === null) {
    const match = name.match(LIST_ITEM);
    return match
      ? { name: match[2], rollNo: match[1] ?? '' }
      : { name, rollNo: '' };
  }
  const rollNo = normalizeText(getCell(row, rollColumn));
  return { name, rollNo: rollNo.replace(ROLL_NUMBER_PREFIX, '') };
}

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

  const totals: RunningTotals = { studentCount: 0, rollNumberSum: 0 };
  return stackSideBySideLists(dataRows, headers, layout)
    .filter(row => !isRepeatedHeader(row))
    .map(row => {
      const { name, rollNo } = readFields(row, layout);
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
      };
    });
}
