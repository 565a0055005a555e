import Fuse from 'fuse.js';
import { groupByKey } from '../../utils/array-utils';
import { countLetters, hasDigit } from './folding-service';
import { MatchRank, type Correction } from './types';

const MIN_FUZZY_LENGTH = 3;
const MIN_TWO_EDIT_LENGTH = 6;

// An inserted, omitted or replaced letter costs 1.
const VARIANT_COST = 0.5;
const INCOMPLETE_WORD_COST = 0.75;

/** Spellings that alternate in romanized names: Geetha and Gita, Sophia and Sofia. */
const EQUIVALENT_SPELLINGS: Record<string, string> = {
  ee: 'i',
  oo: 'u',
  ou: 'u',
  ph: 'f',
  c: 'k',
  q: 'k',
  w: 'v',
  x: 'ks',
  y: 'i',
  z: 's',
};
const SPELLING_PATTERN = new RegExp(
  Object.keys(EQUIVALENT_SPELLINGS).join('|'),
  'g',
);

export interface Vocabulary {
  wordsByFirstLetter: Map<string, string[]>;
  wordsBySecondLetter: Map<string, string[]>;
  wordsBySpellingKey: Map<string, string[]>;
}

interface FuzzyTerm {
  text: string;
  transpositions: string[];
  isShort: boolean;
  maxEditCount: number;
}

/** Also drops an "h" after a consonant, and one of a double letter. */
function getSpellingKey(word: string): string {
  return word
    .replace(SPELLING_PATTERN, spelling => EQUIVALENT_SPELLINGS[spelling])
    .replace(/([bdgkst])h/g, '$1')
    .replace(/([a-z])\1/g, '$1');
}

export function buildVocabulary(words: string[]): Vocabulary {
  const letterWords = words.filter(word => !hasDigit(word));
  return {
    wordsByFirstLetter: groupByKey(letterWords, word => word[0]),
    wordsBySecondLetter: groupByKey(letterWords, word => word[1]),
    wordsBySpellingKey: groupByKey(letterWords, getSpellingKey),
  };
}

function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_item, index) =>
      term.slice(0, index) +
      term[index + 1] +
      term[index] +
      term.slice(index + 2),
  );
}

/** Each letter of `term` that `word` lacks needs an edit. Much cheaper than fuse.js. */
function hasEnoughLetters(
  word: string,
  term: string,
  maxEditCount: number,
): boolean {
  let missingCount = 0;
  for (
    let index = 0;
    index < term.length && missingCount <= maxEditCount;
    index += 1
  ) {
    missingCount += word.includes(term[index]) ? 0 : 1;
  }
  return missingCount <= maxEditCount;
}

/** The words to pass to fuse.js. One of their first two letters is among those of `term`. */
function listCandidates(
  { wordsByFirstLetter, wordsBySecondLetter }: Vocabulary,
  term: string,
  maxEditCount: number,
): string[] {
  const words = [term[0], term[1]].flatMap(letter => [
    ...(wordsByFirstLetter.get(letter) ?? []),
    ...(wordsBySecondLetter.get(letter) ?? []),
  ]);
  return words.filter(
    word =>
      word.length >= term.length - maxEditCount &&
      hasEnoughLetters(word, term, maxEditCount),
  );
}

/** The fewest edits after which `text` contains `pattern`, or Infinity above `maxEditCount`. */
function countEdits(
  pattern: string,
  text: string,
  maxEditCount: number,
): number {
  // With ignoreLocation, the score is the edit count divided by the pattern length.
  const { isMatch, score } = Fuse.match(pattern, text, {
    ignoreLocation: true,
    isCaseSensitive: true,
    threshold: maxEditCount / pattern.length,
  });
  return isMatch ? Math.round(score * pattern.length) : Infinity;
}

export function isCorrectable(term: string): boolean {
  return !hasDigit(term) && countLetters(term) >= MIN_FUZZY_LENGTH;
}

/** Infinity if `word` is too different from `text`. */
function calculateEditCost(
  { text, transpositions, isShort, maxEditCount }: FuzzyTerm,
  word: string,
): number {
  if (transpositions.includes(word)) {
    return VARIANT_COST;
  }
  if (transpositions.some(variant => word.startsWith(variant))) {
    return VARIANT_COST + INCOMPLETE_WORD_COST;
  }
  // Padding anchors a pattern to an end of the word, because skipping it costs edits.
  const paddedWord = `  ${word}  `;
  const prefixEditCount = countEdits(`  ${text}`, paddedWord, maxEditCount);
  if (prefixEditCount === Infinity) {
    return Infinity;
  }
  return Math.min(
    countEdits(`  ${text}  `, paddedWord, maxEditCount),
    isShort ? Infinity : prefixEditCount + INCOMPLETE_WORD_COST,
  );
}

/** One edit often gives another name if it changes the initial or a short word: Priya to Riya, Ben to Bea. */
function rankTypo(
  { text, isShort }: FuzzyTerm,
  word: string,
  editCost: number,
): MatchRank {
  const isCloseEdit =
    editCost === 1 &&
    word[0] === text[0] &&
    (!isShort || word.length > text.length);
  return editCost === VARIANT_COST || isCloseEdit
    ? MatchRank.CloseTypo
    : MatchRank.DistantTypo;
}

/** Maps each word of which `text` may be a misspelling to its correction. */
export function findCorrections(
  vocabulary: Vocabulary,
  text: string,
): Map<string, Correction> {
  const letterCount = countLetters(text);
  const term: FuzzyTerm = {
    text,
    transpositions: listTranspositions(text),
    isShort: letterCount === MIN_FUZZY_LENGTH,
    maxEditCount: letterCount < MIN_TWO_EDIT_LENGTH ? 1 : 2,
  };
  const equivalentWords =
    vocabulary.wordsBySpellingKey.get(getSpellingKey(text)) ?? [];
  const candidates = listCandidates(vocabulary, text, term.maxEditCount);

  const corrections = new Map<string, Correction>();
  for (const word of new Set([...equivalentWords, ...candidates])) {
    const editCost = equivalentWords.includes(word)
      ? VARIANT_COST
      : calculateEditCost(term, word);
    if (editCost < Infinity) {
      corrections.set(word, { rank: rankTypo(term, word, editCost), editCost });
    }
  }
  return corrections;
}
