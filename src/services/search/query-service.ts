import {
  countLetters,
  foldText,
  hasDigit,
  splitWords,
} from './folding-service';
import { MatchRank, type QueryVariant } from './types';

const MAX_PAIRED_WORD_COUNT = 5;
const MIN_SPLIT_WORD_LENGTH = 3;
const MAX_SPLIT_TEXT_LENGTH = 24;

/** Punctuation separates words, except in a code such as "A-12". */
export function parseQueryWords(query: string): string[] {
  return foldText(query)
    .split(' ')
    .flatMap(token => (hasDigit(token) ? token : splitWords(token)));
}

/** Joins the words from `start` up to, but not including, `end`. */
function joinWords(words: string[], start: number, end: number): QueryVariant {
  const parts = words.slice(start, end);
  const isCode = parts.some(hasDigit);
  const joinedWord = parts.join(isCode ? '-' : '');
  return {
    words: [...words.slice(0, start), joinedWord, ...words.slice(end)],
    // "11 b" means 11B, but "pri sha" means Priya Sharma before Prisha.
    bestRank: isCode ? MatchRank.WholeWord : MatchRank.Substring,
  };
}

/** `words` as typed, fully joined, and with each adjacent pair joined. */
export function listJoinVariants(words: string[]): QueryVariant[] {
  const variants = [{ words, bestRank: MatchRank.WholeWord }];
  if (words.length > 1) {
    variants.push(joinWords(words, 0, words.length));
  }
  if (words.length > 2 && words.length <= MAX_PAIRED_WORD_COUNT) {
    for (let index = 0; index < words.length - 1; index += 1) {
      variants.push(joinWords(words, index, index + 2));
    }
  }
  return variants;
}

/** Reads a single word as two whose space was omitted or mistyped as a letter. */
export function listSplitVariants(words: string[]): QueryVariant[] {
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
    )
    .map(pair => ({ words: pair, bestRank: MatchRank.DistantTypo }));
}
