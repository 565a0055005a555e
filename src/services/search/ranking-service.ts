import { foldText, removeSeparators } from './folding-service';
import { findSpans } from './span-service';
import {
  MatchRank,
  type IndexedField,
  type MatchSpan,
  type QueryTerm,
  type RecordMatch,
} from './types';

/** The smallest step in a span's cost, 0.25, outweighs all the bonuses together. */
const SPAN_COST_WEIGHT = 256;

/** Tie-breakers. Each outweighs the sum of those after it. */
const BONUSES = {
  outsideNote: 16,
  wholeField: 8,
  fieldStart: 4,
  literalPrefix: 2,
  literalSubstring: 1,
};

function calculateFieldBonus(
  { fieldName, letters, lowerCaseText }: IndexedField,
  spans: MatchSpan[],
  literalQuery: string,
): number {
  let matchedLength = 0;
  let isStartMatched = false;
  for (const span of spans) {
    if (span.fieldName === fieldName) {
      matchedLength += span.end - span.start;
      isStartMatched ||= span.start === 0;
    }
  }
  if (matchedLength === 0 || fieldName === 'className') {
    return 0;
  }
  const literalIndex = lowerCaseText.indexOf(literalQuery);
  return (
    (fieldName === 'note' ? 0 : BONUSES.outsideNote) +
    (matchedLength === letters.length ? BONUSES.wholeField : 0) +
    (isStartMatched ? BONUSES.fieldStart : 0) +
    (literalIndex === 0 ? BONUSES.literalPrefix : 0) +
    (literalIndex > 0 ? BONUSES.literalSubstring : 0)
  );
}

/** Matches a substring that has no match as words, such as "++" in "C++". */
function findLiteralSpans(
  fields: IndexedField[],
  literalQuery: string,
): MatchSpan[] | null {
  for (const { fieldName, letters, lowerCaseText } of fields) {
    if (fieldName !== 'className' && lowerCaseText.includes(literalQuery)) {
      const queryLetters = removeSeparators(foldText(literalQuery));
      const start = letters.indexOf(queryLetters);
      const end = start + queryLetters.length;
      return [
        { fieldName, start, end, rank: MatchRank.Substring, editCost: 0 },
      ];
    }
  }
  return null;
}

/** `literalQuery` is the query in lower case, with its accents and punctuation. */
export function matchRecord(
  fields: IndexedField[],
  terms: QueryTerm[],
  literalQuery: string,
): RecordMatch | null {
  const termSpans = findSpans(fields, terms);
  // A class name narrows a search for students, but matches none by itself.
  const spans = termSpans?.some(span => span.fieldName !== 'className')
    ? termSpans
    : findLiteralSpans(fields, literalQuery);
  if (!spans) {
    return null;
  }

  const rank = spans.reduce((worst, span) => Math.max(worst, span.rank), 0);
  const spanCost = spans.reduce(
    (sum, span) => sum + span.rank + span.editCost,
    0,
  );
  const bonus = fields.reduce(
    (best, field) =>
      Math.max(best, calculateFieldBonus(field, spans, literalQuery)),
    0,
  );
  return { rank, cost: spanCost * SPAN_COST_WEIGHT - bonus, spans };
}

export function compareMatches(
  first: RecordMatch,
  second: RecordMatch,
): number {
  return first.rank - second.rank || first.cost - second.cost;
}

/** True for a match without a typo. */
export function isExactMatch({ rank }: RecordMatch): boolean {
  return rank < MatchRank.CloseTypo;
}

/** False for a match that is listed only when no record matches exactly. */
export function isCloseMatch({ rank }: RecordMatch): boolean {
  return rank < MatchRank.DistantTypo;
}
