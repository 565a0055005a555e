import { buildField } from './field-service';
import type { FieldName, FieldTexts, IndexedField, QueryTerm } from './types';
import { buildVocabulary, type Vocabulary } from './vocabulary-service';

export interface IndexEntry<Item> {
  item: Item;
  /** The index of `item` in the source array. */
  itemIndex: number;
  fields: IndexedField[];
  /** The `letters` of every field. */
  letters: string;
  /** The `fuzzyWords` of every field. */
  fuzzyWords: string[];
  rollNumberKey: string | null;
}

export interface SearchIndex<Item> {
  entries: IndexEntry<Item>[];
  entriesByWord: Map<string, IndexEntry<Item>[]>;
  /** Filled on demand, so that later keystrokes of a word scan few entries. */
  entriesByBigram: Map<string, IndexEntry<Item>[]>;
  vocabulary: Vocabulary;
}

function groupByWord<Item>(
  entries: IndexEntry<Item>[],
): Map<string, IndexEntry<Item>[]> {
  const entriesByWord = new Map<string, IndexEntry<Item>[]>();
  for (const entry of entries) {
    for (const word of entry.fuzzyWords) {
      const wordEntries = entriesByWord.get(word) ?? [];
      wordEntries.push(entry);
      entriesByWord.set(word, wordEntries);
    }
  }
  return entriesByWord;
}

export function buildIndex<Item>(
  items: readonly Item[],
  getFieldTexts: (item: Item) => FieldTexts,
): SearchIndex<Item> {
  // Class names and roll numbers repeat, so their entries share one field.
  const fieldCache = new Map<string, IndexedField>();
  function getField(fieldName: FieldName, text: string): IndexedField {
    const key = `${fieldName} ${text}`;
    const field = fieldCache.get(key) ?? buildField(fieldName, text);
    fieldCache.set(key, field);
    return field;
  }

  const entries = items.map((item, itemIndex) => {
    const fields = Object.entries(getFieldTexts(item)).flatMap(
      ([fieldName, text]) =>
        text ? getField(fieldName as FieldName, text) : [],
    );
    return {
      item,
      itemIndex,
      fields,
      letters: fields.map(field => field.letters).join(' '),
      fuzzyWords: fields.flatMap(field => field.fuzzyWords),
      rollNumberKey:
        fields.find(field => field.rollNumberKey)?.rollNumberKey ?? null,
    };
  });
  const entriesByWord = groupByWord(entries);
  return {
    entries,
    entriesByWord,
    entriesByBigram: new Map(),
    vocabulary: buildVocabulary([...entriesByWord.keys()]),
  };
}

function findEntriesContaining<Item>(
  { entries, entriesByBigram }: SearchIndex<Item>,
  text: string,
): IndexEntry<Item>[] {
  const bigram = text.slice(0, 2);
  const bigramEntries =
    entriesByBigram.get(bigram) ??
    entries.filter(({ letters }) => letters.includes(bigram));
  entriesByBigram.set(bigram, bigramEntries);
  return bigramEntries.filter(({ letters }) => letters.includes(text));
}

function canMatchTerm<Item>(
  entry: IndexEntry<Item>,
  { text, rollNumberKey, corrections }: QueryTerm,
): boolean {
  return (
    entry.letters.includes(text) ||
    (rollNumberKey !== null && rollNumberKey === entry.rollNumberKey) ||
    (corrections !== undefined &&
      entry.fuzzyWords.some(word => corrections.has(word)))
  );
}

/** The entries that pass canMatchTerm. Only a term with a digit scans the whole index. */
function findTermEntries<Item>(
  index: SearchIndex<Item>,
  term: QueryTerm,
): IndexEntry<Item>[] {
  const { text, rollNumberKey, corrections } = term;
  if (rollNumberKey !== null) {
    return index.entries.filter(entry => canMatchTerm(entry, term));
  }
  const termEntries = new Set(findEntriesContaining(index, text));
  corrections?.forEach((_correction, word) =>
    index.entriesByWord.get(word)?.forEach(entry => termEntries.add(entry)),
  );
  return [...termEntries];
}

/** A fast filter: the entries in which every one of `terms` can match. */
export function findCandidateEntries<Item>(
  index: SearchIndex<Item>,
  terms: QueryTerm[],
): IndexEntry<Item>[] {
  if (terms.length === 0) {
    return index.entries;
  }
  const [firstTerm, ...otherTerms] = terms;
  return otherTerms.reduce(
    (candidates, term) => candidates.filter(entry => canMatchTerm(entry, term)),
    findTermEntries(index, firstTerm),
  );
}
