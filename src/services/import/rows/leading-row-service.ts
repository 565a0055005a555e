import { hasDigit, isNameLike, isSingleWord } from '../cell-utils';
import { isGroupHeader, matchHeader } from '../detection/header-match-service';
import type { TableSections } from '../detection/layout-service';
import { isIdentifier } from '../detection/roll-inference-service';
import { hasOnlyTitleWords, isTitleText } from '../detection/title-service';
import type { TableLayout, TableRow } from '../import-types';
import { getCell, getFirstValue, joinCells } from '../table-utils';

/** Fewer names above a header can be those of the school and the teacher. */
const MIN_STUDENT_COUNT_ABOVE_HEADER = 3;

interface LeadingNames {
  /** Sorting a whole sheet moves students above its header. */
  studentRows: TableRow[];
  /** Probably titles or a header. They are flagged, so the user can add them. */
  ambiguousRows: TableRow[];
}

/** True for "Teacher, Mrs Hale" and "Venue:, Main Hall" in a title block. */
function startsWithLabel(row: TableRow): boolean {
  const text = getFirstValue(row);
  return (
    isTitleText(text) ||
    (isSingleWord(text) && matchHeader(text) !== null && isNameLike(text))
  );
}

function isStudentRow(
  row: TableRow,
  { nameColumns, rollColumn }: TableLayout,
): boolean {
  const name = joinCells(row, nameColumns);
  return (
    isNameLike(name) &&
    !hasDigit(name) &&
    !isTitleText(name) &&
    !startsWithLabel(row) &&
    (rollColumn === null || isIdentifier(getCell(row, rollColumn)))
  );
}

function isKnownHeader(text: string): boolean {
  return matchHeader(text)?.isExact ?? false;
}

function isPossibleName(text: string): boolean {
  return isNameLike(text) && !hasOnlyTitleWords(text) && !isGroupHeader(text);
}

/** Finds the rows before the data that can be students, so that none is lost. */
export function findLeadingNames(
  { leadingRows, headers }: TableSections,
  layout: TableLayout,
): LeadingNames {
  if (!headers.some(isKnownHeader)) {
    const ambiguousRows = leadingRows.filter(row =>
      isPossibleName(joinCells(row, layout.nameColumns)),
    );
    return { studentRows: [], ambiguousRows };
  }
  const rowsAboveHeader = leadingRows.slice(0, layout.startIndex);
  const nameRows = rowsAboveHeader.filter(row => isStudentRow(row, layout));
  if (nameRows.length < MIN_STUDENT_COUNT_ABOVE_HEADER) {
    return { studentRows: [], ambiguousRows: nameRows };
  }
  const firstIndex = rowsAboveHeader.indexOf(nameRows[0]);
  return { studentRows: rowsAboveHeader.slice(firstIndex), ambiguousRows: [] };
}
