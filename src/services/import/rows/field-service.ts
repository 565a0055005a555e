import { normalizeText } from '../../../utils/text-utils';
import type { ColumnMapping, TableRow } from '../import-types';
import { getCell } from '../table-utils';

export interface FieldTexts {
  name: string;
  rollNo: string;
}

// Narrower for names than for roll numbers: Na, Nan, Nil and Null are names.
const MISSING_NAME_PART = /^([-–—.]+|n\/a)$/i;
const MISSING_MIDDLE_NAME = /^(null|none|nmn)$/i;
const MISSING_ROLL_NUMBER = /^([-–—.?]+|n\/?a|nan|nil|none|null|tb[acd])$/i;

// Exports add these so that a spreadsheet treats the number as text.
const ROLL_NUMBER_PREFIX = /^[#'] ?/;
const INTEGER_AS_FLOAT = /^(\d+)\.0$/;
const NON_ZERO_FRACTION = /^\d+\.0*[1-9]/;
const LIST_ITEM = /^(?:(\d+)[.) -]+|[-•] ?)(\p{L}.*)$/u;

// In a plain CSV, Excel writes "?" for each letter that the encoding lacks, and
// 1.23457E+11 for a number of 12 or more digits.
const SUBSTITUTED_LETTER = /\?[?\p{L}]/u;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

function readName(row: TableRow, nameColumns: number[]): string {
  const parts = nameColumns
    .map(column => getCell(row, column))
    .filter((part, index) => {
      const isMiddleName = index > 0 && index < nameColumns.length - 1;
      return (
        !MISSING_NAME_PART.test(part) &&
        !(isMiddleName && MISSING_MIDDLE_NAME.test(part))
      );
    });
  return normalizeText(parts.join(' '));
}

/** Splits "1. Ana Ruiz" into its number and name, or removes a bullet. */
function parseListItem(text: string): FieldTexts {
  const match = text.match(LIST_ITEM);
  return { name: match?.[2] ?? text, rollNo: match?.[1] ?? '' };
}

/** Returns a function that reads the name and roll number of one of `rows`. */
export function createFieldReader(
  rows: TableRow[],
  { nameColumns, rollColumn }: ColumnMapping,
): (row: TableRow) => FieldTexts {
  // "12.0" is the integer 12, unless the column also has values such as "12.1".
  const hasFractions = rows.some(row =>
    NON_ZERO_FRACTION.test(getCell(row, rollColumn)),
  );

  function readRollNumber(row: TableRow): string {
    const rollNo = normalizeText(getCell(row, rollColumn))
      .replace(ROLL_NUMBER_PREFIX, '')
      .replace(MISSING_ROLL_NUMBER, '');
    return hasFractions ? rollNo : rollNo.replace(INTEGER_AS_FLOAT, '$1');
  }

  return row => {
    const name = readName(row, nameColumns);
    return rollColumn === null
      ? parseListItem(name)
      : { name, rollNo: readRollNumber(row) };
  };
}

/** Null unless saving the file as CSV destroyed part of a field. */
export function getDataLossReason({ name, rollNo }: FieldTexts): string | null {
  if (SUBSTITUTED_LETTER.test(name)) {
    return 'Letters are missing. Save the list as "CSV UTF-8" or .xlsx';
  }
  return SCIENTIFIC_NOTATION.test(rollNo)
    ? 'Digits are missing. Use the original .xlsx, or set Roll number to None'
    : null;
}
