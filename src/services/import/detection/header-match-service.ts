import {
  createAlternation,
  hasDigit,
  parsePhrases,
  splitWords,
} from '../cell-utils';
import { HEADER_SYNONYMS } from './header-synonyms';
import {
  AMBIGUOUS_WORDS,
  OTHER_COLUMN_WORDS,
  STOP_WORDS,
  STUDENT_WORDS,
} from './header-words';

export type ColumnKind = keyof typeof HEADER_SYNONYMS | 'other';

export interface HeaderMatch {
  kind: ColumnKind;
  /** False when the text could also be a title or a person's name. */
  isExact: boolean;
}

const NAME_KINDS: ColumnKind[] = ['fullName', 'name', 'firstName', 'lastName'];

/** Any qualifier changes the meaning of these: "Bus No", "Student No". */
const GENERIC_KINDS: ColumnKind[] = ['id', 'number', 'serial', 'role'];

const MAX_HEADER_LENGTH = 120;
const MAX_SYNONYM_WORD_COUNT = 4;
const BRACKETED_TEXT = /\(.*?\)|\[.*?\]/g;

// Possessives, elided articles and gender endings: "'s", "l'", "/a".
const AFFIXES = /['’]s\b|\bl['’]|\/(a|in)\b/gi;

const stopWords = new Set(parsePhrases(STOP_WORDS));
const ambiguousWords = new Set(parsePhrases(AMBIGUOUS_WORDS));
const otherColumnWords = new Set(parsePhrases(OTHER_COLUMN_WORDS));
const studentWords = parsePhrases(STUDENT_WORDS);
const studentWord = createAlternation(STUDENT_WORDS);
const studentAffix = new RegExp(`^${studentWord}|${studentWord}$`);

function splitHeaderWords(text: string): string[] {
  return splitWords(
    text.replace(AFFIXES, ' ').replace(/#|n\.?°/gi, ' no '),
  ).filter(word => !stopWords.has(word));
}

const kindsBySynonym = new Map(
  Object.entries(HEADER_SYNONYMS).flatMap(([kind, synonyms]) =>
    synonyms
      .split(',')
      .map(
        synonym =>
          [splitHeaderWords(synonym).join(''), kind as ColumnKind] as const,
      ),
  ),
);

function removeAffix(text: string, affix: string): string | null {
  if (text.startsWith(affix)) {
    return text.slice(affix.length);
  }
  return text.endsWith(affix) ? text.slice(0, -affix.length) : null;
}

function findKind(words: string[]): ColumnKind | undefined {
  const key = words.join('');
  if (kindsBySynonym.has(key) || !studentAffix.test(key)) {
    return kindsBySynonym.get(key);
  }
  // Several words can match: "studentsurname" starts with "student" and "students".
  const kind = studentWords
    .flatMap(word => removeAffix(key, word) ?? [])
    .map(remainder => kindsBySynonym.get(remainder || 'name'))
    .find(Boolean);
  return kind === 'id' || kind === 'number' ? 'studentId' : kind;
}

/** Matches the longest synonym within `words`. */
function matchPartialText(words: string[]): HeaderMatch | null {
  for (let length = MAX_SYNONYM_WORD_COUNT; length > 0; length -= 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      const phrase = words.slice(start, start + length);
      const kind =
        length > 1 ? findKind(phrase) : kindsBySynonym.get(phrase[0]);
      const isAmbiguous = ambiguousWords.has(phrase.join(''));
      if (kind && !isAmbiguous && !GENERIC_KINDS.includes(kind)) {
        return { kind, isExact: false };
      }
    }
  }
  return null;
}

function matchWholeText(text: string): HeaderMatch | null {
  const words = splitHeaderWords(text);
  const kind = findKind(words);
  // "Name:" usually labels the next cell of a title block.
  const isExact = !text.endsWith(':') && !ambiguousWords.has(words.join(''));
  return kind ? { kind, isExact } : null;
}

export function isNameMatch(match: HeaderMatch | null): match is HeaderMatch {
  return match !== null && NAME_KINDS.includes(match.kind);
}

export function isNameHeader(text: string): boolean {
  const match = matchWholeText(text);
  return isNameMatch(match) && match.isExact;
}

export function hasStudentWord(text: string): boolean {
  return studentAffix.test(splitHeaderWords(text).join(''));
}

/** Classifies `text` as a column header. Null when it is not a known one. */
export function matchHeader(text: string): HeaderMatch | null {
  if (!text || text.length > MAX_HEADER_LENGTH) {
    return null;
  }
  const words = splitHeaderWords(text.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const match =
    matchWholeText(text) ??
    matchWholeText(text.replace(BRACKETED_TEXT, ' ')) ??
    (hasDigit(text) ? null : matchPartialText(words));

  // "Exam Roll No" and "SIS User ID" keep their kind; "Name (Father)" does not.
  const isUnconditional =
    match?.kind === 'roll' || (match?.isExact && !isNameMatch(match));
  return !isUnconditional && words.some(word => otherColumnWords.has(word))
    ? { kind: 'other', isExact: false }
    : match;
}
