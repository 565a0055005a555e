import type { Student } from '../../types/entities';

const MIN_PREFIX_LENGTH = 2;
const MIN_SUFFIX_LENGTH = 3;
const INITIALS_PATTERN = /^(\p{Lu}\.)*\p{Lu}\.?$/u;

export interface TileLabel {
  /** The roll number without the common prefix of the class. */
  shortRollNumber: string | null;
  nameLines: string[];
}

/** The length of the common prefix, leaving MIN_SUFFIX_LENGTH characters of every roll number. */
function getPrefixLength(rollNumbers: string[]): number {
  const [firstRollNumber = ''] = rollNumbers;
  const isCommonPrefix = (length: number): boolean =>
    rollNumbers.every(
      rollNo =>
        rollNo.length >= length + MIN_SUFFIX_LENGTH &&
        rollNo.startsWith(firstRollNumber.slice(0, length)),
    );
  for (
    let length = firstRollNumber.length;
    length >= MIN_PREFIX_LENGTH;
    length -= 1
  ) {
    if (isCommonPrefix(length)) {
      return length;
    }
  }
  return 0;
}

/** "Aisha" for "Aisha Khan", "Khan, Aisha" and "K. Aisha". */
function getFirstName(name: string): string {
  const words = name.split(',').reverse().join(' ').split(' ').filter(Boolean);
  return words.find(word => !INITIALS_PATTERN.test(word)) ?? name;
}

function splitNameLines(name: string): string[] {
  const [firstWord, ...otherWords] = name.split(' ');
  return otherWords.length > 0 ? [firstWord, otherWords.join(' ')] : [name];
}

export function createTileLabels(
  students: readonly Student[],
): Map<Student['id'], TileLabel> {
  const prefixLength = getPrefixLength(
    students.flatMap(({ rollNo }) => rollNo || []),
  );
  return new Map(
    students.map(({ id, name, rollNo }) => [
      id,
      {
        shortRollNumber: rollNo ? rollNo.slice(prefixLength) : null,
        nameLines: rollNo ? [getFirstName(name)] : splitNameLines(name),
      },
    ]),
  );
}
