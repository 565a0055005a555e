import { MAX_CLASS_NOTE_LENGTH } from '../../constants/limits';
import { normalizeText } from '../../utils/text-utils';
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
import {
  MatchRank,
  type FieldTexts,
  type QueryTerm,
  type SearchFunction,
  type SearchMatch,
} from './types';
import { findCorrections, isCorrectable } from './typo-service';

/** The length of the longest searchable field. */
export const MAX_QUERY_LENGTH = MAX_CLASS_NOTE_LENGTH;

/** A query with this many exact matches is taken to be spelled as intended. */
const SUFFICIENT_MATCH_COUNT = 5;

/** Matches each record with the best of `variants`, the word lists of one query. */
function collectMatches<Item>(
  index: SearchIndex<Item>,
  literalQuery: string,
  variants: string[][],
  correctionsByWord?: Map<string, QueryTerm['corrections']>,
): SearchMatch<Item>[] {
  const matches = new Map<number, SearchMatch<Item> & { itemIndex: number }>();
  for (const words of variants) {
    // Longest first, so that in "a anil" the "a" does not consume Anil's initial.
    const terms = words
      .map(text => ({ text, corrections: correctionsByWord?.get(text) }))
      .sort((first, second) => second.text.length - first.text.length);
    const entries = findCandidateEntries(index, terms);
    for (const { item, itemIndex, fields } of entries) {
      const match = matchRecord(fields, terms, literalQuery);
      const bestMatch = matches.get(itemIndex);
      if (match && (!bestMatch || compareMatches(match, bestMatch) < 0)) {
        const { rank, cost, spans } = match;
        matches.set(itemIndex, { item, itemIndex, rank, cost, spans });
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
  const fuzzyWords = (canCorrectJoins ? variants.flat() : words).filter(
    isCorrectable,
  );
  const corrections = new Map(
    Array.from(new Set(fuzzyWords), word => [
      word,
      findCorrections(index.vocabulary, word),
    ]),
  );
  const matches = collectMatches(index, literalQuery, variants, corrections);
  if (matches.length > 0) {
    return exactMatches.length > 0 ? matches.filter(isCloseMatch) : matches;
  }

  return collectMatches(index, literalQuery, listSplitVariants(words))
    .filter(({ rank }) => rank <= MatchRank.Prefix)
    .map(match => ({ ...match, rank: MatchRank.DistantTypo }));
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
