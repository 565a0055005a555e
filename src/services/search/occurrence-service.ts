import { hasDigit } from './folding-service';
import { MatchRank, type IndexedField } from './types';

const OMITTED_SEPARATOR_COST = 0.25;

/** True for "41" in "21cs041" and "11" in "11b", but not for "41" in "141". */
function isWholeNumber(word: string, start: number, end: number): boolean {
  return (
    // Skips the regular expressions for a letter.
    word[start] <= '9' &&
    /^\d+$/.test(word.slice(start, end)) &&
    /(^|\D)0*$/.test(word.slice(0, start)) &&
    !hasDigit(word.charAt(end))
  );
}

/** Returns null for an occurrence that is not a match. */
export function rankOccurrence(
  { fieldName, letters, wordBoundaries }: IndexedField,
  start: number,
  end: number,
): MatchRank | null {
  const boundaryIndex = wordBoundaries.findIndex(offset => offset > start);
  const wordStart = wordBoundaries[boundaryIndex - 1];
  const wordEnd = wordBoundaries[boundaryIndex];
  const isWordStart = start === wordStart;
  if (fieldName === 'className') {
    return isWordStart ? MatchRank.ClassName : null;
  }
  // "obrien" matches "O’Brien", but "ash" does not match "Priya Sharma".
  if (!isWordStart && end > wordEnd) {
    return null;
  }
  const word = letters.slice(wordStart, wordEnd);
  if (
    (isWordStart && wordBoundaries.includes(end)) ||
    (end <= wordEnd && isWholeNumber(word, start - wordStart, end - wordStart))
  ) {
    return MatchRank.WholeWord;
  }
  return isWordStart ? MatchRank.Prefix : MatchRank.Substring;
}

/** Above 0 for an occurrence in several words, so "lina" lists Lina before Li Na. */
export function getSeparatorCost(
  { wordBoundaries }: IndexedField,
  start: number,
  end: number,
): number {
  return wordBoundaries.some(offset => start < offset && offset < end)
    ? OMITTED_SEPARATOR_COST
    : 0;
}
