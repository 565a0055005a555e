import type { Student } from '../../types/entities';

const COMMON_PREFIX_FRACTION = 0.85;
const TYPICAL_SIZE_PERCENTILE = 0.85;
const MIN_PREFIX_LENGTH = 2;
const MIN_SUFFIX_LENGTH = 3;
const INITIALS_PATTERN = /^(\p{Lu}\.)*\p{Lu}\.?$/u;

// The Arabic prefixes Abd and Abu form one name with the next word.
const WORD_PATTERN = /(?:(?:عبد|أبو|ابو) )?\S+/g;

export interface TileLabel {
  /** The roll number without the common prefix of the class. */
  shortRollNumber: string | null;
  /** The small text. It includes a roll number that is too long for the heading. */
  lines: string[];
}

/** The label size that tiles are laid out for, so that an outlier does not widen them. */
export function getTypicalSize(sizes: number[]): number {
  const sortedSizes = [...sizes].sort((first, second) => first - second);
  return (
    sortedSizes[Math.ceil(sizes.length * TYPICAL_SIZE_PERCENTILE) - 1] ?? 0
  );
}

function canRemovePrefix(rollNo: string, prefix: string): boolean {
  return (
    rollNo.startsWith(prefix) &&
    rollNo.length >= prefix.length + MIN_SUFFIX_LENGTH
  );
}

function removePrefix(rollNo: string, prefix: string): string {
  return canRemovePrefix(rollNo, prefix) ? rollNo.slice(prefix.length) : rollNo;
}

/** The longest prefix of nearly every roll number, so a transfer student does not prevent one. */
function findCommonPrefix(rollNumbers: string[]): string {
  // A prefix of most roll numbers is also a prefix of their median.
  const median =
    [...rollNumbers].sort()[Math.floor(rollNumbers.length / 2)] ?? '';
  for (let length = median.length; length >= MIN_PREFIX_LENGTH; length -= 1) {
    const prefix = median.slice(0, length);
    const matchCount = rollNumbers.filter(rollNo =>
      canRemovePrefix(rollNo, prefix),
    ).length;
    if (matchCount >= rollNumbers.length * COMMON_PREFIX_FRACTION) {
      return prefix;
    }
  }
  return '';
}

/** "Aisha" for "Aisha Khan", "Khan, Aisha" and "K. Aisha". */
function getFirstName(name: string): string {
  const words = name.split(',').reverse().join(' ').match(WORD_PATTERN);
  return words?.find(word => !INITIALS_PATTERN.test(word)) ?? name;
}

function splitNameLines(name: string): string[] {
  const [firstWord, ...otherWords] = name.split(' ');
  return otherWords.length > 0 ? [firstWord, otherWords.join(' ')] : [name];
}

export function createTileLabels(
  students: readonly Student[],
): Map<Student['id'], TileLabel> {
  const rollNumbers = students.flatMap(({ rollNo }) => rollNo || []);
  const prefix = findCommonPrefix(rollNumbers);
  const maxHeadingLength = Math.max(
    MIN_SUFFIX_LENGTH,
    getTypicalSize(
      rollNumbers.map(rollNo => removePrefix(rollNo, prefix).length),
    ),
  );

  function createLabel({ name, rollNo }: Student): TileLabel {
    if (!rollNo) {
      return { shortRollNumber: null, lines: splitNameLines(name) };
    }
    const shortRollNumber = removePrefix(rollNo, prefix);
    return shortRollNumber.length > maxHeadingLength
      ? { shortRollNumber: null, lines: [shortRollNumber, getFirstName(name)] }
      : { shortRollNumber, lines: [getFirstName(name)] };
  }
  return new Map(students.map(student => [student.id, createLabel(student)]));
}
