import { utils, write, type BookType } from 'xlsx';
import { generateName } from './names';
import { createRandomSource, pickIndex, pickItem } from './random';

export type CellGrid = Array<Array<string | number>>;

const HEADERS = [
  'S.No.',
  'Roll No.',
  'Student Name',
  "Father's Name",
  "Mother's Name",
  'Gender',
  'Section',
  'Mobile',
  'Email',
  'Marks',
];

/** A header and `studentCount` rows of ten columns. */
export function generateClassGrid(
  studentCount: number,
  seed: number,
): CellGrid {
  const getRandom = createRandomSource(seed);
  const rows = Array.from({ length: studentCount }, (_item, index) => [
    index + 1,
    `27CS${String(index + 1).padStart(4, '0')}`,
    generateName(getRandom),
    generateName(getRandom),
    generateName(getRandom),
    pickItem(getRandom, ['F', 'M']),
    pickItem(getRandom, ['A', 'B', 'C']),
    5550100000 + pickIndex(getRandom, 100000),
    `student${index + 1}@example.org`,
    pickIndex(getRandom, 101),
  ]);
  return [HEADERS, ...rows];
}

/** Serializes one sheet for each entry of `gridsBySheetName`. */
export function writeWorkbook(
  gridsBySheetName: Record<string, CellGrid>,
  bookType: BookType = 'xlsx',
): Buffer {
  const workbook = utils.book_new();
  for (const [sheetName, grid] of Object.entries(gridsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(grid), sheetName);
  }
  return write(workbook, {
    type: 'buffer',
    bookType,
    bookSST: bookType === 'xlsx',
    compression: true,
  });
}
