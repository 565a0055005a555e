/** `className` is the class of a student. A class's own name is `name`. */
export type FieldName = 'name' | 'note' | 'rollNo' | 'className';

export type FieldTexts = Partial<Record<FieldName, string | null>>;

export interface IndexedField {
  fieldName: FieldName;
  lowerCaseText: string;
  /** The folded text without separators: "maryjanelee" for "Mary-Jane Lee". */
  letters: string;
  /** The offsets in `letters` at which a word starts or ends: 0, 4, 8, 11. */
  wordBoundaries: number[];
  /** The words that a typo can match: mary, jane, lee, maryjane. */
  fuzzyWords: string[];
  /** Null except for a roll number with a digit. */
  rollNumberKey: string | null;
}

/** Lower is better. */
export enum MatchRank {
  WholeWord,
  Prefix,
  Substring,
  ClassName,
  CloseTypo,
  DistantTypo,
}

export interface Correction {
  rank: MatchRank;
  /** Orders the corrections of one rank. Lower is better. */
  editCost: number;
}

/** One way to divide a query into words. */
export interface QueryVariant {
  words: string[];
  /** No match of this variant ranks better. */
  bestRank: MatchRank;
}

export interface QueryTerm {
  /** A folded query word without separators. */
  text: string;
  /** Null unless `text` has a digit. */
  rollNumberKey: string | null;
  /** Keyed by the indexed words of which `text` may be a misspelling. */
  corrections?: ReadonlyMap<string, Correction>;
}

/** The part of a field's `letters` that one term matched. `end` is exclusive. */
export interface MatchSpan extends Correction {
  fieldName: FieldName;
  start: number;
  end: number;
}

export interface RecordMatch {
  /** The worst rank among `spans`. */
  rank: MatchRank;
  /** Orders the matches of one rank. Lower is better. */
  cost: number;
  spans: readonly MatchSpan[];
}

export interface SearchMatch<Item> extends RecordMatch {
  item: Item;
}

/** Returns the matches of `query`, best first. */
export type SearchFunction<Item> = (query: string) => SearchMatch<Item>[];
