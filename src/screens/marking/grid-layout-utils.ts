import {
  getTypicalSize,
  type TileLabel,
} from '../../services/students/tile-label-service';
import { MAX_CONTENT_WIDTH, SCREEN_GUTTER } from '../../themes';

const MAX_COLUMN_COUNT = 8;
const MIN_COLUMN_WIDTH = 65;
const FULL_NAME_COLUMN_WIDTH = 105;
const ROLL_CHARACTER_WIDTH = 11;

/** The tick, padding and gap beside a roll number. */
const ROLL_MARGIN_WIDTH = 30;

/** The most tiles of FULL_NAME_COLUMN_WIDTH that a phone shows without scrolling. */
const MAX_WIDE_TILE_COUNT = 24;

export function calculateColumnCount(
  labels: TileLabel[],
  windowWidth: number,
  fontScale: number,
): number {
  const nameOnlyWidth =
    labels.length <= MAX_WIDE_TILE_COUNT
      ? FULL_NAME_COLUMN_WIDTH
      : MIN_COLUMN_WIDTH;
  const labelWidths = labels.map(({ shortRollNumber }) =>
    shortRollNumber === null
      ? nameOnlyWidth
      : ROLL_MARGIN_WIDTH + shortRollNumber.length * ROLL_CHARACTER_WIDTH,
  );
  const columnWidth =
    Math.max(MIN_COLUMN_WIDTH, getTypicalSize(labelWidths)) * fontScale;
  const contentWidth =
    Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SCREEN_GUTTER;
  const columnCount = Math.floor(contentWidth / columnWidth);
  return Math.max(1, Math.min(columnCount, MAX_COLUMN_COUNT));
}
