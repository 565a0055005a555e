import { compareNaturalOrder } from '../../../utils/text-utils';
import { isNameLike } from '../cell-utils';
import {
  isGroupHeader,
  isKnownHeader,
} from '../detection/header-match-service';
import type { TableSections } from '../detection/layout-service';
import { isIdentifier } from '../detection/roll-inference-service';
import { hasOnlyTitleWords, isTitleText } from '../detection/title-service';
import type { TableLayout, TableRow } from '../import-types';
import {
  countFilledCells,
  getCell,
  joinCells,
  takeSample,
} from '../table-utils';

interface LeadingRows {
  /** Sorting a whole sheet moves students above its header. */
  studentRows: TableRow[];
  /** Probably titles or a header. They are flagged, so the user can add them. */
  ambiguousRows: TableRow[];
}

function isPossibleName(text: string): boolean {
  return isNameLike(text) && !hasOnlyTitleWords(text) && !isGroupHeader(text);
}

function isSortedBy(rows: TableRow[], column: number): boolean {
  const values = takeSample(rows).map(row => getCell(row, column));
  return values
    .slice(1)
    .every((value, index) => compareNaturalOrder(values[index], value) <= 0);
}

function resemblesDataRow(
  row: TableRow,
  dataRows: TableRow[],
  { nameColumns, rollColumn }: TableLayout,
): boolean {
  return (
    !isTitleText(joinCells(row, nameColumns)) &&
    (rollColumn === null || isIdentifier(getCell(row, rollColumn))) &&
    takeSample(dataRows).some(
      dataRow => countFilledCells(dataRow) <= countFilledCells(row),
    )
  );
}

/** Finds the rows before the data that can be students, so that none is lost. */
export function classifyLeadingRows(
  { leadingRows, headers, dataRows }: TableSections,
  layout: TableLayout,
): LeadingRows {
  const hasName = (row: TableRow): boolean =>
    isPossibleName(joinCells(row, layout.nameColumns));
  if (!headers.some(isKnownHeader)) {
    return { studentRows: [], ambiguousRows: leadingRows.filter(hasName) };
  }
  const nameRows = leadingRows.slice(0, layout.startIndex).filter(hasName);
  const ambiguousRows = nameRows.filter(row =>
    resemblesDataRow(row, dataRows, layout),
  );
  // A single cell can be a title that sorts first by chance.
  const isSortedWithHeader =
    ambiguousRows.flatMap(row => row.cells.filter(Boolean)).length > 1 &&
    layout.nameColumns.some(column =>
      isSortedBy([...leadingRows, ...dataRows], column),
    );
  return isSortedWithHeader
    ? { studentRows: nameRows, ambiguousRows: [] }
    : { studentRows: [], ambiguousRows };
}
