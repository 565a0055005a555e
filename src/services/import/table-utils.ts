import { normalizeText } from '../../utils/text-utils';
import type { TableRow } from './import-types';

const SAMPLE_SIZE = 50;

/** Limits detection to the first items, so that its cost is constant. */
export function takeSample<Item>(items: Item[]): Item[] {
  return items.slice(0, SAMPLE_SIZE);
}

export function getCell(row: TableRow, column: number | null): string {
  return column === null ? '' : (row.cells[column] ?? '');
}

export function getFirstValue(row: TableRow): string {
  return row.cells.find(Boolean) ?? '';
}

export function joinCells(row: TableRow, columns: number[]): string {
  return normalizeText(columns.map(column => getCell(row, column)).join(' '));
}

export function countFilledCells(row: TableRow): number {
  return row.cells.filter(Boolean).length;
}

/** The non-empty cells of `column`. */
export function getColumnValues(
  rows: TableRow[],
  column: number | null,
): string[] {
  return rows.map(row => getCell(row, column)).filter(Boolean);
}

/** Every column index up to the width of the widest row. */
export function listColumns(rows: TableRow[]): number[] {
  const length = Math.max(0, ...rows.map(row => row.cells.length));
  return Array.from({ length }, (_item, column) => column);
}

/** Whether more than half of `items` satisfy `predicate`. */
export function isMajority<Item>(
  items: Item[],
  predicate: (item: Item) => unknown,
): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

/** The first item with the highest score, if any score is positive. */
export function findHighestScoring<Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  const highestScore = Math.max(...scores);
  return highestScore > 0 ? items[scores.indexOf(highestScore)] : undefined;
}
