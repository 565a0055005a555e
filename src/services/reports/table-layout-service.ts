import { CONTENT_WIDTH, FONTS, TABLE } from '../../themes/report-metrics';
import type { Student } from '../../types/entities';
import type { ReportMonth, ReportRow } from './report-data-service';
import {
  estimateTextHeight,
  estimateTextWidth,
  type Font,
} from './text-width-service';

const SUMMARY_COLUMN_COUNT = 3;
const MIN_SUMMARY_WIDTH = 52;
const DAY_WIDTH = { min: 21, max: 40 };
const MIN_ROLL_WIDTH = 40;
const MIN_NAME_WIDTH = 180;
const MAX_ROLL_FRACTION = 0.4;
const CELL_INSET_X = 2 * (TABLE.cellPaddingX + TABLE.borderWidth);
const CELL_INSET_Y = 2 * TABLE.cellPaddingY + TABLE.borderWidth;

/** The summary columns share the remaining width. */
export interface ColumnWidths {
  /** 0 when no student has a roll number. */
  roll: number;
  name: number;
  day: number;
}

export interface RowLayout {
  row: ReportRow;
  height: number;
  hasSmallFont: boolean;
}

/** The width of a column that holds each of `texts` on one line. */
function estimateColumnWidth(texts: string[], minWidth: number): number {
  const widths = texts.map(text => estimateTextWidth(text, FONTS.cell));
  return Math.max(minWidth, Math.ceil(Math.max(...widths)) + CELL_INSET_X);
}

/** Day columns shrink to their minimum before a name or a roll number wraps. */
export function calculateColumnWidths({
  rows,
  sessions,
}: ReportMonth): ColumnWidths {
  const rollNumbers = rows.flatMap(({ student }) => student.rollNo || []);
  const names = rows.map(({ student }) => student.name);
  const fullRollWidth =
    rollNumbers.length > 0
      ? estimateColumnWidth(rollNumbers, MIN_ROLL_WIDTH)
      : 0;
  const fullNameWidth = estimateColumnWidth(names, MIN_NAME_WIDTH);

  const availableWidth =
    CONTENT_WIDTH - SUMMARY_COLUMN_COUNT * MIN_SUMMARY_WIDTH;
  const widthPerDay = Math.floor(
    (availableWidth - fullRollWidth - fullNameWidth) / sessions.length,
  );
  const day = Math.min(DAY_WIDTH.max, Math.max(DAY_WIDTH.min, widthPerDay));
  const textWidth = availableWidth - day * sessions.length;
  const roll = Math.min(
    fullRollWidth,
    Math.max(
      textWidth - fullNameWidth,
      Math.floor(textWidth * MAX_ROLL_FRACTION),
    ),
  );
  return { roll, name: Math.min(fullNameWidth, textWidth - roll), day };
}

function estimateStudentHeight(
  { name, rollNo }: Student,
  widths: ColumnWidths,
  font: Font,
): number {
  return Math.max(
    estimateTextHeight(name, font, widths.name - CELL_INSET_X),
    estimateTextHeight(rollNo ?? '', font, widths.roll - CELL_INSET_X),
  );
}

/** Text that needs more than two lines uses the small font. */
export function calculateRowLayout(
  row: ReportRow,
  widths: ColumnWidths,
): RowLayout {
  const regularHeight = estimateStudentHeight(row.student, widths, FONTS.cell);
  const hasSmallFont = regularHeight > 2 * FONTS.cell.lineHeight;
  const textHeight = hasSmallFont
    ? estimateStudentHeight(row.student, widths, FONTS.smallCell)
    : regularHeight;
  return { row, height: textHeight + CELL_INSET_Y, hasSmallFont };
}
