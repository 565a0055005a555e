import { parse } from 'papaparse';
import { hasDigit, isNameLike } from '../cell-utils';
import { matchHeader } from '../detection/header-match-service';
import { isMajority } from '../table-utils';

// In order of preference: a comma is the most likely to be part of a value.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 60;
const SAMPLE_CHARACTER_COUNT = 50_000;

export interface Dialect {
  delimiter: string;
  /** Known from the header, or for a list of names alone. */
  columnCount?: number;
}

interface Sample {
  delimiter: string;
  rows: string[][];
}

function parseSample(text: string, delimiter: string): Sample {
  const { data } = parse<string[]>(text, {
    delimiter,
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: 'greedy',
  });
  return { delimiter, rows: data };
}

/** An odd number of quotation marks means a split inside a quoted value. */
function isValidSplit(cells: string[]): boolean {
  return (
    cells.length > 1 && cells.every(cell => cell.split('"').length % 2 === 1)
  );
}

function areRowsSplit(rows: string[][]): boolean {
  // Titles can outnumber the rows of a short list.
  const secondHalf = rows.slice(Math.floor(rows.length / 2));
  return isMajority(rows, isValidSplit) || isMajority(secondHalf, isValidSplit);
}

function isSplitHeader(cells: string[]): boolean {
  const matches = isValidSplit(cells)
    ? cells.flatMap(cell => matchHeader(cell) ?? [])
    : [];
  return matches.length > 1 && matches.some(({ isExact }) => isExact);
}

function isInvertedName(cells: string[]): boolean {
  return (
    cells.length === 2 &&
    cells[1].startsWith(' ') &&
    cells.every(cell => isNameLike(cell) && !hasDigit(cell))
  );
}

/** Papa Parse's own detection fails on title rows and on commas in names. */
export function detectDialect(text: string): Dialect {
  const sampleText = text.trimStart().slice(0, SAMPLE_CHARACTER_COUNT);
  const samples = DELIMITERS.map(delimiter =>
    parseSample(sampleText, delimiter),
  );
  for (const { delimiter, rows } of samples) {
    const header = rows.find(isSplitHeader);
    if (header) {
      return { delimiter, columnCount: header.length };
    }
  }

  const sample = samples.find(({ rows }) => areRowsSplit(rows));
  const isSingleColumn =
    !sample ||
    (sample.delimiter === ',' &&
      isMajority(sample.rows.filter(isValidSplit), isInvertedName));
  return isSingleColumn
    ? { delimiter: ',', columnCount: 1 }
    : { delimiter: sample.delimiter };
}
