import {
  countLetters,
  foldText,
  hasDigit,
  removeSeparators,
  splitWords,
} from './folding-service';

const MAX_PAIRED_WORD_COUNT = 5;
const MIN_SPLIT_WORD_LENGTH = 3;
const MAX_SPLIT_TEXT_LENGTH = 24;

/** The label in "roll 12" and "roll no. 12". */
const ROLL_LABEL = /(^| )roll( no| number)?-? (?=\S*\d)/;

/** Punctuation separates words, except in a code such as "A-12". */
export function parseQueryWords(query: string): string[] {
  return foldText(query)
    .replace(ROLL_LABEL, ' ')
    .split(' ')
    .flatMap(token =>
      hasDigit(token) ? removeSeparators(token) : splitWords(token),
    );
}

/** `words` as typed, fully joined, and with each adjacent pair joined: "11 b" is also "11b". */
export function listJoinVariants(words: string[]): string[][] {
  const variants = words.length > 1 ? [words, [words.join('')]] : [words];
  if (words.length > 2 && words.length <= MAX_PAIRED_WORD_COUNT) {
    for (let index = 0; index < words.length - 1; index += 1) {
      variants.push([
        ...words.slice(0, index),
        words[index] + words[index + 1],
        ...words.slice(index + 2),
      ]);
    }
  }
  return variants;
}

/** Reads a single word as two whose space was omitted or mistyped as a letter. */
export function listSplitVariants(words: string[]): string[][] {
  const [text] = words;
  if (
    words.length !== 1 ||
    hasDigit(text) ||
    text.length > MAX_SPLIT_TEXT_LENGTH
  ) {
    return [];
  }
  return Array.from(text)
    .flatMap((_letter, index) => [
      [text.slice(0, index), text.slice(index)],
      [text.slice(0, index), text.slice(index + 1)],
    ])
    .filter(pair =>
      pair.every(word => countLetters(word) >= MIN_SPLIT_WORD_LENGTH),
    );
}
