import { areArraysEqual } from '../../../utils/array-utils';
import { validateStudentFields } from '../../validation/field-service';
import { matchHeader } from '../detection/header-match-service';
import { splitTable, type TableSections } from '../detection/layout-service';
import type { Candidate, TableLayout, TableRow } from '../import-types';
import { getCell, joinCells } from '../table-utils';
import { createFieldReader, getDataLossReason } from './field-service';
import { classifyLeadingRows } from './leading-row-service';
import {
  getNonStudentReason,
  LABEL_REASON,
  type RunningTotals,
} from './non-student-service';
import {
  findHeaderLikeRows,
  isRepeatedHeader,
} from './repeated-header-service';
import { stackSideBySideLists } from './side-by-side-service';

/** The rows of every list in the table, without exact copies of a title or header. */
function listTableRows(
  { leadingRows, headers, dataRows }: TableSections,
  studentRowsAbove: TableRow[],
  layout: TableLayout,
): TableRow[] {
  const titleAndHeaderRows = leadingRows.filter(
    row => !studentRowsAbove.includes(row),
  );
  return stackSideBySideLists(
    [...studentRowsAbove, ...dataRows],
    headers,
    layout,
  ).filter(
    row =>
      !titleAndHeaderRows.some(({ cells }) => areArraysEqual(cells, row.cells)),
  );
}

/** Reads and validates each row that can be a student. */
export function extractCandidates(
  rows: TableRow[],
  layout: TableLayout,
): Candidate[] {
  const sections = splitTable(rows, layout);
  const { studentRows, ambiguousRows } = classifyLeadingRows(sections, layout);
  const tableRows = listTableRows(sections, studentRows, layout);
  const headerLikeRows = findHeaderLikeRows(tableRows, layout);
  const repeatedHeaders = new Set(
    headerLikeRows.filter(row =>
      isRepeatedHeader(row, sections.headers, layout.nameColumns),
    ),
  );
  const dataRows = tableRows.filter(row => !repeatedHeaders.has(row));
  const flaggedRows = new Set([...ambiguousRows, ...headerLikeRows]);

  const kinds = sections.headers.map(header => matchHeader(header)?.kind);
  const roleColumn = kinds.indexOf('role');
  const serialColumn = kinds.findIndex(
    kind => kind === 'serial' || kind === 'number',
  );

  const sortedNameColumns = [...layout.nameColumns].sort(
    (first, second) => first - second,
  );
  const readFields = createFieldReader(dataRows, layout);
  const totals: RunningTotals = { studentCount: 0, rollNumberSum: 0 };
  return [...ambiguousRows, ...dataRows].map(row => {
    const { name, rollNo } = readFields(row);
    const texts = {
      name,
      rollNo,
      nameInColumnOrder: joinCells(row, sortedNameColumns),
      role: getCell(row, roleColumn),
      serial: getCell(row, serialColumn),
    };
    const validation = validateStudentFields({ name, rollNo });
    const nonStudentReason = flaggedRows.has(row)
      ? LABEL_REASON
      : getNonStudentReason(texts, totals);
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
