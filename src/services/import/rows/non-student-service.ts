import {
  createAlternation,
  foldPhrase,
  hasDigit,
  hasLetter,
  parsePhrases,
  splitWords,
} from '../cell-utils';
import { MISSING_VALUE_WORDS } from '../detection/header-words';
import { isIdentifier } from '../detection/roll-inference-service';
import type { FieldTexts } from './field-service';
import {
  AMBIGUOUS_ROLES,
  GENERATED_ACCOUNT_NAMES,
  HEADING_WORDS,
  LABEL_CONNECTORS,
  LABEL_PHRASES,
  LABEL_PREFIXES,
  LABEL_QUALIFIERS,
  LABEL_SUFFIXES,
  LABEL_WORDS,
  NON_STUDENT_ROLES,
  SENTENCE_WORDS,
  STUDENT_ROLES,
} from './non-student-labels';

export const LABEL_REASON = 'Not a student';

interface RowTexts extends FieldTexts {
  /** Differs from `name` when the last name column comes first. */
  nameInColumnOrder: string;
  role: string;
  /** The cell of the serial number column, where a footer often starts. */
  serial: string;
}

/** Accumulated over the students above a row. */
export interface RunningTotals {
  studentCount: number;
  rollNumberSum: number;
}

// As in "Total: 30", "P = Present" and a report's copyright line.
const LABEL_PUNCTUATION = /:( |$)|[=©]|^www\.|^https?:/;
const MAX_NAME_WORD_COUNT = 4;

const missingValueWords = new Set(parsePhrases(MISSING_VALUE_WORDS));
const roleWords = new Set(
  parsePhrases(`${NON_STUDENT_ROLES},${AMBIGUOUS_ROLES}`),
);
const studentRoleWords = new Set(parsePhrases(STUDENT_ROLES));
const labelWords = new Set(parsePhrases(`${NON_STUDENT_ROLES},${LABEL_WORDS}`));
const labelQualifiers = new Set(parsePhrases(LABEL_QUALIFIERS));
const labelConnectors = new Set(parsePhrases(LABEL_CONNECTORS));
const labelPattern = new RegExp(
  [
    `^${createAlternation(LABEL_PHRASES)}$`,
    `^${createAlternation(LABEL_PREFIXES)}( |$)`,
    ` ${createAlternation(LABEL_SUFFIXES)}$`,
    `^${createAlternation(HEADING_WORDS)} (\\d|([ivx]+|.)( .)?$)`,
    '^page \\d',
  ].join('|'),
);
const sentencePattern = new RegExp(` ${createAlternation(SENTENCE_WORDS)} `);

/** Case-sensitive for a text that is short enough for a name: "Jon Are Olsen". */
function isSentence(text: string, wordCount: number): boolean {
  return sentencePattern.test(
    wordCount > MAX_NAME_WORD_COUNT ? text.toLowerCase() : text,
  );
}

function isLabel(text: string): boolean {
  const words = splitWords(text);
  const hasOnlyLabelWords =
    words.some(word => labelWords.has(word)) &&
    words.every(
      (word, index) =>
        labelWords.has(word) ||
        (index > 0 && labelConnectors.has(word)) ||
        labelQualifiers.has(word) ||
        hasDigit(word),
    );
  return (
    hasOnlyLabelWords ||
    LABEL_PUNCTUATION.test(text) ||
    isSentence(text, words.length) ||
    labelPattern.test(words.join(' '))
  );
}

/** True for the count in "Girls, 14" and for the sum in an Excel total row. */
function isAggregate(
  text: string,
  { studentCount, rollNumberSum }: RunningTotals,
): boolean {
  const value = Number(text);
  const isNextRollNumber = value === studentCount + 1;
  return (
    /^[1-9]\d*$/.test(text) &&
    !isNextRollNumber &&
    (value <= studentCount || value === rollNumberSum)
  );
}

function isLabelRow(
  { name, nameInColumnOrder, rollNo, serial }: RowTexts,
  totals: RunningTotals,
): boolean {
  if (name.endsWith(':') || GENERATED_ACCOUNT_NAMES.includes(name)) {
    return true;
  }
  // Beside a name, a text with a digit is an ID, such as "STAFF-001".
  const isLabelCell = (text: string): boolean =>
    !(name && hasDigit(text)) &&
    hasLetter(text) &&
    !missingValueWords.has(foldPhrase(text)) &&
    isLabel(text);
  if ([rollNo, serial].some(isLabelCell)) {
    return true;
  }
  return (
    (isAggregate(rollNo, totals) || !isIdentifier(rollNo)) &&
    (isLabel(name) || labelPattern.test(foldPhrase(nameInColumnOrder)))
  );
}

/** Null for a student. */
export function getNonStudentReason(
  texts: RowTexts,
  totals: RunningTotals,
): string | null {
  const { name, role } = texts;
  if (isLabelRow(texts, totals)) {
    return LABEL_REASON;
  }
  if (name && !hasLetter(name)) {
    return 'Name has no letters';
  }
  const words = role ? splitWords(role.replace(/enrollment$/i, '')) : [];
  const hasOtherRole =
    words.some(word => roleWords.has(word)) &&
    !words.some(word => studentRoleWords.has(word));
  return hasOtherRole ? `${LABEL_REASON} (${role})` : null;
}
