import type { LocalDate, Student, StudentFields } from '../../types/entities';
import { compareNaturalOrder, normalizeText } from '../../utils/text-utils';

function compareRollNumbers(
  first: string | null,
  second: string | null,
): number {
  if (first && second) {
    return compareNaturalOrder(first, second);
  }
  return Number(!first) - Number(!second);
}

/** Sorts by roll number, with students without one last, then by name. */
export function sortStudents(students: readonly Student[]): Student[] {
  return [...students].sort(
    (first, second) =>
      compareRollNumbers(first.rollNo, second.rollNo) ||
      compareNaturalOrder(first.name, second.name) ||
      first.order - second.order,
  );
}

export function isEnrolled(student: Student): boolean {
  return student.withdrawalDate === undefined;
}

export function hasLeftBy(student: Student, date: LocalDate): boolean {
  return student.withdrawalDate !== undefined && student.withdrawalDate <= date;
}

// Persian names are typed with a space, a ZWNJ or nothing between their parts.
const SPACES_AND_JOINERS = /[ \u200C-\u200D]/g;

// iOS types a curly apostrophe, and spreadsheets have a straight one.
const CURLY_APOSTROPHES = /[\u2018\u2019\u02BC]/g;

function foldField(text: string): string {
  // Upper case, because "ß" and "SS" differ in lower case.
  return normalizeText(text.normalize('NFKC'))
    .toUpperCase()
    .replace(SPACES_AND_JOINERS, '')
    .replace(CURLY_APOSTROPHES, "'");
}

/** Equal for the same name and roll number, ignoring case, spacing and Unicode form. */
export function getDuplicateKey({ name, rollNo }: StudentFields): string {
  return `${foldField(name)} ${foldField(rollNo ?? '')}`;
}

/** "4" for "3", "21CS010" for "21CS009". Null without a trailing number. */
export function incrementRollNumber(rollNo: string | null): string | null {
  const match = rollNo?.match(/^(.*?)(\d+)$/);
  if (!match) {
    return null;
  }
  const [, prefix, digits] = match;
  return prefix + String(BigInt(digits) + 1n).padStart(digits.length, '0');
}

export const ROLL_NUMBER_PREFIX = 'Roll ';

/** "Roll 12", or null for a student without a roll number. */
export function formatRollNumber(rollNo: string | null): string | null {
  return rollNo ? ROLL_NUMBER_PREFIX + rollNo : null;
}
