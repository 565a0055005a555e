import { MAX_CLASS_NOTE_LENGTH } from '../../constants/limits';
import { normalizeText } from '../../utils/text-utils';
import { removeSeparators } from './folding-service';
import {
  buildIndex,
  findCandidateEntries,
  type SearchIndex,
} from './index-service';
import {
  listJoinVariants,
  listSplitVariants,
  parseQueryWords,
} from './query-service';
import { compareMatches, isCloseMatch, matchRecord } from './ranking-service';
import { getRollNumberKey } from './roll-number-service';
import {
  MatchRank,
  type FieldTexts,
  type QueryTerm,
  type QueryVariant,
  type SearchFunction,
  type SearchMatch,
} from './types';
import { findCorrections, isCorrectable } from './typo-service';

/** The length of the longest searchable field. */
export const MAX_QUERY_LENGTH = MAX_CLASS_NOTE_LENGTH;

/** A query with this many exact matches is taken to be spelled as intended. */
const SUFFICIENT_MATCH_COUNT = 5;

type CorrectionsByWord = Map<string, QueryTerm['corrections']>;

/** Longest first, so that in "a anil" the "a" does not consume Anil's initial. */
function createTerms(
  words: string[],
  correctionsByWord?: CorrectionsByWord,
): QueryTerm[] {
  return words
    .map(word => ({
      text: removeSeparators(word),
      rollNumberKey: getRollNumberKey(word),
      corrections: correctionsByWord?.get(word),
    }))
    .sort((first, second) => second.text.length - first.text.length);
}

/** Matches each record with the best of `variants`, and sorts the matches. */
function collectMatches<Item>(
  index: SearchIndex<Item>,
  literalQuery: string,
  variants: QueryVariant[],
  correctionsByWord?: CorrectionsByWord,
): SearchMatch<Item>[] {
  const matches = new Map<number, SearchMatch<Item> & { itemIndex: number }>();
  for (const { words, bestRank } of variants) {
    const terms = createTerms(words, correctionsByWord);
    const entries = findCandidateEntries(index, terms);
    for (const { item, itemIndex, fields } of entries) {
      const recordMatch = matchRecord(fields, terms, literalQuery);
      if (!recordMatch) {
        continue;
      }
      const { cost, spans } = recordMatch;
      const rank = Math.max(recordMatch.rank, bestRank);
      const match = { item, itemIndex, rank, cost, spans };
      const bestMatch = matches.get(itemIndex);
      if (!bestMatch || compareMatches(match, bestMatch) < 0) {
        matches.set(itemIndex, match);
      }
    }
  }
  return [...matches.values()].sort(
    (first, second) =>
      compareMatches(first, second) || first.itemIndex - second.itemIndex,
  );
}

/** Tries exact words, then misspelled words, then a missing space. */
function searchIndex<Item>(
  index: SearchIndex<Item>,
  literalQuery: string,
): SearchMatch<Item>[] {
  const words = parseQueryWords(literalQuery);
  const variants = listJoinVariants(words);
  const exactMatches = collectMatches(index, literalQuery, variants);
  if (exactMatches.length >= SUFFICIENT_MATCH_COUNT) {
    return exactMatches;
  }

  // Correcting "priya p" as one word would delete the "p".
  const canCorrectJoins =
    !literalQuery.includes(' ') || words.every(isCorrectable);
  const queryWords = canCorrectJoins
    ? variants.flatMap(variant => variant.words)
    : words;
  const corrections = new Map(
    Array.from(new Set(queryWords.filter(isCorrectable)), word => [
      word,
      findCorrections(index.vocabulary, word),
    ]),
  );
  const matches = collectMatches(index, literalQuery, variants, corrections);
  if (matches.length > 0) {
    return exactMatches.length > 0 ? matches.filter(isCloseMatch) : matches;
  }

  // Both halves of a split word must start a word of the record.
  return collectMatches(index, literalQuery, listSplitVariants(words)).filter(
    ({ spans }) => spans.every(({ rank }) => rank <= MatchRank.Prefix),
  );
}

/**
 * Builds its index on the first query that is not blank. Equal matches keep
 * the order of `items`.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getFieldTexts: (item: Item) => FieldTexts,
): SearchFunction<Item> {
  let index: SearchIndex<Item> | undefined;
  return query => {
    const normalizedQuery = normalizeText(query);
    if (normalizedQuery === '' || normalizedQuery.length > MAX_QUERY_LENGTH) {
      return [];
    }
    index ??= buildIndex(items, getFieldTexts);
    return searchIndex(index, normalizedQuery.toLowerCase());
  };
}

export function isBlankQuery(query: string): boolean {
  return normalizeText(query) === '';
}
