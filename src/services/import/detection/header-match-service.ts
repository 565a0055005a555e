import {
  createAlternation,
  foldPhrase,
  hasDigit,
  parsePhrases,
} from '../cell-utils';
import {
  AMBIGUOUS_WORDS,
  GROUP_HEADERS,
  NUMBERED_GROUP_WORDS,
  OTHER_COLUMN_WORDS,
} from './header-words';
import {
  findKind,
  isStudentWord,
  splitHeaderWords,
  type SynonymKind,
} from './synonym-service';

export type ColumnKind = SynonymKind | 'other';

export interface HeaderMatch {
  kind: ColumnKind;
  /** False when the text could also be a title or a person's name. */
  isExact: boolean;
}

const NAME_KINDS: ColumnKind[] = ['fullName', 'name', 'firstName', 'lastName'];

/** Any qualifier changes the meaning of these: "Door No", "Zoom ID". */
const GENERIC_KINDS: ColumnKind[] = ['id', 'number', 'serial', 'role'];

const MAX_HEADER_LENGTH = 120;
const MAX_SYNONYM_WORD_COUNT = 4;

// A question number, a bracketed remark, or "as per school records".
const REMARKS = /^\d+[.)]|\(.*?\)|\[.*?\]|\bas (per|in|on)\b.*/gi;
const GENERATED_HEADER = /^(columna?|colonn[ae]|coluna|spalte|field) ?\d+$/i;
const BRACKETED_WORD = /\((\S+)\)/g;

const ambiguousWords = new Set(parsePhrases(AMBIGUOUS_WORDS));
const otherColumnWords = new Set(parsePhrases(OTHER_COLUMN_WORDS));
const groupPattern = new RegExp(
  `(^| )(${createAlternation(GROUP_HEADERS)}|${createAlternation(NUMBERED_GROUP_WORDS)} (\\d+|.))( |$)`,
);

/** Matches the longest synonym within `words`. */
function matchPartialText(words: string[]): HeaderMatch | null {
  // "Name 1" is a value, but "Full name 2" is a header.
  const minLength = words.some(hasDigit) ? 2 : 1;
  for (let length = MAX_SYNONYM_WORD_COUNT; length >= minLength; length -= 1) {
    for (let start = 0; start + length <= words.length; start += 1) {
      const phrase = words.slice(start, start + length);
      const key = phrase.join('');
      const kind = findKind(phrase);
      const isAmbiguous = ambiguousWords.has(key) || isStudentWord(key);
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
  const isExact = !text.endsWith(':') && !ambiguousWords.has(words.join(' '));
  return kind ? { kind, isExact } : null;
}

export function isNameMatch(match: HeaderMatch | null): match is HeaderMatch {
  return match !== null && NAME_KINDS.includes(match.kind);
}

export function isNameHeader(text: string): boolean {
  const match = matchWholeText(text);
  return isNameMatch(match) && match.isExact;
}

export function isKnownHeader(text: string): boolean {
  return matchHeader(text)?.isExact ?? false;
}

export function isMappableHeader(text: string): boolean {
  return (matchHeader(text)?.kind ?? 'other') !== 'other';
}

/** True for "Column1", which Excel gives to a column without a header. */
export function isGeneratedHeader(text: string): boolean {
  return GENERATED_HEADER.test(text);
}

/** True for "Girls" and "Group 2". */
export function isGroupHeader(text: string): boolean {
  const phrase = foldPhrase(text);
  return phrase.match(groupPattern)?.[0] === phrase;
}

/** Equal for "Name of Boys" and "NAME OF GIRLS". */
export function foldHeaderWithoutGroup(text: string): string {
  return foldPhrase(text).replace(groupPattern, ' ');
}

/** Classifies `text` as a column header. Null when it is not a known one. */
export function matchHeader(text: string): HeaderMatch | null {
  if (!text || text.length > MAX_HEADER_LENGTH) {
    return null;
  }
  const words = splitHeaderWords(
    text
      .replace(BRACKETED_WORD, ' $1')
      .replace(REMARKS, ' ')
      .replace(/([a-z])([A-Z])/g, '$1 $2'),
  );
  const match =
    matchWholeText(text) ??
    matchWholeText(text.replace(REMARKS, ' ')) ??
    matchPartialText(words);

  // "Exam Roll No" and "SIS User ID" keep their kind; "Name (Father)" does not.
  const overridesOtherColumnWords =
    match?.kind === 'roll' || (match?.isExact && !isNameMatch(match));
  return !overridesOtherColumnWords &&
    words.some(word => otherColumnWords.has(word))
    ? { kind: 'other', isExact: false }
    : match;
}
