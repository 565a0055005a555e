import {
  countPrefixEdits,
  countWordEdits,
  listTranspositions,
} from './edit-distance-service';
import { countLetters, hasDigit } from './folding-service';
import { getSpellingKey } from './spelling-service';
import { MatchRank, type Correction } from './types';
import {
  listSimilarWords,
  listSpellings,
  type Vocabulary,
} from './vocabulary-service';

const MIN_FUZZY_LENGTH = 3;
const MIN_TWO_EDIT_LENGTH = 6;

// An inserted, omitted or replaced letter costs 1.
/** The cost of a transposition or of an alternative spelling. */
const MINOR_EDIT_COST = 0.5;
/** Added when the corrected text is only a prefix of the word. */
const INCOMPLETE_WORD_COST = 0.75;

interface FuzzyTerm {
  text: string;
  transpositions: string[];
  isShort: boolean;
  maxEditCount: number;
}

export function isCorrectable(text: string): boolean {
  return !hasDigit(text) && countLetters(text) >= MIN_FUZZY_LENGTH;
}

function createFuzzyTerm(text: string): FuzzyTerm {
  const letterCount = countLetters(text);
  return {
    text,
    transpositions: listTranspositions(text),
    isShort: letterCount === MIN_FUZZY_LENGTH,
    maxEditCount: letterCount < MIN_TWO_EDIT_LENGTH ? 1 : 2,
  };
}

/** Infinity if `word` is too different from `text`. */
function calculateEditCost(
  { text, transpositions, isShort, maxEditCount }: FuzzyTerm,
  word: string,
): number {
  if (transpositions.includes(word)) {
    return MINOR_EDIT_COST;
  }
  if (transpositions.some(transposition => word.startsWith(transposition))) {
    return MINOR_EDIT_COST + INCOMPLETE_WORD_COST;
  }
  const prefixEditCount = countPrefixEdits(text, word, maxEditCount);
  if (prefixEditCount === Infinity) {
    return Infinity;
  }
  return Math.min(
    countWordEdits(text, word, maxEditCount),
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
  return editCost === MINOR_EDIT_COST || isCloseEdit
    ? MatchRank.CloseTypo
    : MatchRank.DistantTypo;
}

/** Maps each word of which `text` may be a misspelling to its cheapest correction. */
export function findCorrections(
  vocabulary: Vocabulary,
  text: string,
): Map<string, Correction> {
  const term = createFuzzyTerm(text);
  const corrections = new Map<string, Correction>();
  function addCorrection(word: string, editCost: number): void {
    if (editCost < (corrections.get(word)?.editCost ?? Infinity)) {
      corrections.set(word, { rank: rankTypo(term, word, editCost), editCost });
    }
  }

  const textKey = getSpellingKey(text);
  for (const { word, spellingKey } of listSpellings(vocabulary, textKey)) {
    const completionCost = spellingKey === textKey ? 0 : INCOMPLETE_WORD_COST;
    addCorrection(word, MINOR_EDIT_COST + completionCost);
  }
  for (const word of listSimilarWords(vocabulary, text, term.maxEditCount)) {
    addCorrection(word, calculateEditCost(term, word));
  }
  return corrections;
}
