import { parse } from 'papaparse';
import { ImportError } from '../import-error';
import type { Table, TableRow } from '../import-types';
import { detectDialect, type Dialect } from './dialect-service';
import { appendRow } from './row-utils';

// Excel hides this first line, so it has no row number.
const DELIMITER_DECLARATION = /^"?sep=(.)"?[,;\t]*\n/i;

// Papa Parse recognises an opening quote only directly after the delimiter.
const PADDING_BEFORE_QUOTE = /(^|[,;\t]) +(?="[^"])/gm;

// Exports write ="007" so that Excel shows the leading zeros.
const TEXT_FORMULA = /^="(.*)"$/;

// A failed formula, such as #N/A or #DIV/0!, as Excel exports it.
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

/** Restores an unquoted "Last, First" that made the row wider than the table. */
function rejoinSplitNames(
  cells: string[],
  { delimiter, columnCount }: Dialect,
): string[] {
  if (delimiter !== ',' || !columnCount || cells.length <= columnCount) {
    return cells;
  }
  // readTable rejects text with a NUL, so it is a safe separator.
  const joinedCells = cells
    .join('\0')
    .replace(/\0(?= \p{L})/gu, ',')
    .split('\0');
  return joinedCells.length === columnCount ? joinedCells : cells;
}

export function readDelimitedText(fileText: string): Table {
  const normalizedText = fileText.replace(/\r\n?/g, '\n');
  const text = normalizedText
    .replace(DELIMITER_DECLARATION, '')
    .replace(PADDING_BEFORE_QUOTE, '$1')
    .trimEnd();
  const delimiter = normalizedText.match(DELIMITER_DECLARATION)?.[1];
  const dialect = delimiter ? { delimiter } : detectDialect(text);

  const rows: TableRow[] = [];
  let rowNumber = 0;
  parse<string[]>(text, {
    delimiter: dialect.delimiter,
    step: ({ data, errors }) => {
      rowNumber += 1;
      // An unbalanced quote merges the following rows into one value.
      if (errors.some(({ type }) => type === 'Quotes')) {
        throw new ImportError(
          'parseError',
          `Unbalanced quote at rowNumber=${rowNumber}`,
          rowNumber,
        );
      }
      // Excel can export a million empty rows.
      if (data.some(Boolean)) {
        const cellTexts = rejoinSplitNames(data, dialect).map(cell =>
          cell.replace(TEXT_FORMULA, '$1').replace(FORMULA_ERROR, ''),
        );
        appendRow(rows, rowNumber, cellTexts);
      }
    },
  });
  return { rows, sheetName: null };
}
