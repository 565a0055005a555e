import { getSeparatorCost, rankOccurrence } from './occurrence-service';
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
      const editCost = getSeparatorCost(field, start, end);
      const span = { fieldName, start, end, rank, editCost };
      bestSpan = pickBetterSpan(bestSpan, span);
    }
    start = letters.indexOf(text, start + 1);
  }
  return bestSpan;
}

/** Matches a whole roll number, with or without its leading zeros. */
function findRollNumberSpan(
  field: IndexedField,
  { rollNumberKey }: QueryTerm,
  usedSpans: MatchSpan[],
): MatchSpan | null {
  if (rollNumberKey === null || rollNumberKey !== field.rollNumberKey) {
    return null;
  }
  const end = field.letters.length;
  return isAvailable(field, 0, end, usedSpans)
    ? {
        fieldName: 'rollNo',
        start: 0,
        end,
        rank: MatchRank.WholeWord,
        editCost: 0,
      }
    : null;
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
      const fieldSpan =
        findRollNumberSpan(field, term, spans) ??
        findExactSpan(field, term.text, spans) ??
        findTypoSpan(field, term, spans);
      bestSpan = pickBetterSpan(bestSpan, fieldSpan);
    }
    if (!bestSpan) {
      return null;
    }
    spans.push(bestSpan);
  }
  return spans;
}
