// Latin, Greek and Cyrillic accents, Arabic vowel marks and tatweel, the
// Devanagari nukta, and zero-width characters.
const OPTIONAL_MARKS =
  /[\u0300-\u036F]|[\u064B-\u065F]|\u0640|\u093C|[\u200B-\u200F]/g;
const WORD = /[\p{L}\p{M}]+|\p{N}+/gu;
const LETTER = /\p{L}/u;
const DIGIT = /\p{Nd}/u;
const CONSECUTIVE_LETTERS = /\p{L}[\p{L}\p{M}]/u;
const NON_NAME_CHARACTER = /[@:=%]/;

/** The words and numbers of `text`, in lower case and without accents. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replaceAll('ı', 'i');
  return foldedText.match(WORD) ?? [];
}

/** Equal for texts that differ only in case, accents and punctuation. */
export function foldPhrase(text: string): string {
  return splitWords(text).join(' ');
}

/** Folds each phrase of a comma-separated list. */
export function parsePhrases(phraseList: string): string[] {
  return phraseList.split(',').map(foldPhrase);
}

/** A regular expression group that matches any phrase, longest first. */
export function createAlternation(phraseList: string): string {
  const phrases = parsePhrases(phraseList).sort(
    (first, second) => second.length - first.length,
  );
  return `(?:${phrases.join('|')})`;
}

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function hasDigit(text: string): boolean {
  return DIGIT.test(text);
}

export function isSingleWord(text: string): boolean {
  return !/\s/.test(text);
}

/** True for "Ana" and "Student 1", false for "F", "26ME001" and addresses. */
export function isNameLike(text: string): boolean {
  return (
    CONSECUTIVE_LETTERS.test(text) &&
    !NON_NAME_CHARACTER.test(text) &&
    !(isSingleWord(text) && hasDigit(text))
  );
}

/** True for "Ana Ruiz", false for "Ana" and "Student 1". */
export function isFullNameLike(text: string): boolean {
  return isNameLike(text) && !isSingleWord(text) && !hasDigit(text);
}
