import { hasDigit } from './folding-service';
import {
  MatchRank,
  type IndexedField,
  type MatchSpan,
  type QueryTerm,
} from './types';

function pickBetterSpan(
  first: MatchSpan | null,
  second: MatchSpan | null,
): MatchSpan | null {
  if (!first || !second) {
    return first ?? second;
  }
  const order = first.rank - second.rank || first.editCost - second.editCost;
  return order <= 0 ? first : second;
}

/** True for "41" in "21cs041" and "11" in "11b", but not for "41" in "141". */
function isWholeNumber(word: string, start: number, end: number): boolean {
  return (
    word[start] <= '9' &&
    /^\d+$/.test(word.slice(start, end)) &&
    /(^|\D)0*$/.test(word.slice(0, start)) &&
    !hasDigit(word.charAt(end))
  );
}

/** Returns null for an occurrence that is not a match. */
function rankOccurrence(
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

/** A letter matches one term only, and so does a whole roll number. */
function isAvailable(
  { fieldName }: IndexedField,
  start: number,
  end: number,
  usedSpans: MatchSpan[],
): boolean {
  return !usedSpans.some(
    span =>
      span.fieldName === fieldName &&
      (fieldName === 'rollNo' || (span.start < end && start < span.end)),
  );
}

function findExactSpan(
  field: IndexedField,
  text: string,
  usedSpans: MatchSpan[],
): MatchSpan | null {
  const { fieldName, letters } = field;
  let bestSpan: MatchSpan | null = null;
  let start = letters.indexOf(text);
  while (start !== -1) {
    const end = start + text.length;
    const rank = rankOccurrence(field, start, end);
    if (rank !== null && isAvailable(field, start, end, usedSpans)) {
      const span = { fieldName, start, end, rank, editCost: 0 };
      bestSpan = pickBetterSpan(bestSpan, span);
    }
    start = letters.indexOf(text, start + 1);
  }
  return bestSpan;
}

function findTypoSpan(
  field: IndexedField,
  { corrections }: QueryTerm,
  usedSpans: MatchSpan[],
): MatchSpan | null {
  if (!corrections) {
    return null;
  }
  let bestSpan: MatchSpan | null = null;
  for (const word of field.fuzzyWords) {
    const correction = corrections.get(word);
    const span = correction && findExactSpan(field, word, usedSpans);
    if (span) {
      bestSpan = pickBetterSpan(bestSpan, { ...span, ...correction });
    }
  }
  return bestSpan;
}

/** The best span of each of `terms`, or null if one of them has none. */
export function findSpans(
  fields: IndexedField[],
  terms: QueryTerm[],
): MatchSpan[] | null {
  const spans: MatchSpan[] = [];
  for (const term of terms) {
    let bestSpan: MatchSpan | null = null;
    for (const field of fields) {
      bestSpan = pickBetterSpan(
        bestSpan,
        findExactSpan(field, term.text, spans) ??
          findTypoSpan(field, term, spans),
      );
    }
    if (!bestSpan) {
      return null;
    }
    spans.push(bestSpan);
  }
  return spans;
}
