import { pickIndex, pickItem, type RandomSource } from './random';

const PREFIX_FRACTION = 0.7;
const MIN_PREFIX_LENGTH = 3;
const MIN_MISSPELLED_WORD_LENGTH = 4;

// Independent of the search service, so that a fault in its folding lowers the hit rate.
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  '’': '',
};

export interface GeneratedQuery {
  query: string;
  /** The name, or the word of a name, from which `query` was derived. */
  expectedText: string;
}

function truncateWords(name: string): string {
  return name.replace(/\S+/g, word =>
    word.slice(
      0,
      Math.max(MIN_PREFIX_LENGTH, Math.ceil(word.length * PREFIX_FRACTION)),
    ),
  );
}

function swapWords(name: string): string {
  return name.split(' ').reverse().join(' ');
}

function dropAccents(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036F\u0653-\u0655]/g, '')
    .replace(/./g, letter => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** Inserts, omits or replaces a character at any index, including a space. */
function addTypo(name: string, getRandom: RandomSource): string {
  const alphabet = /[a-z]/.test(name) ? 'abcdefghijklmnopqrstuvwxyz' : name;
  const letter = pickItem(getRandom, [...alphabet]);
  const index = pickIndex(getRandom, name.length);
  const replacement = pickItem(getRandom, ['', letter, letter + name[index]]);
  return name.slice(0, index) + replacement + name.slice(index + 1);
}

function transposeCharacters(name: string, getRandom: RandomSource): string {
  const index = pickIndex(getRandom, name.length - 1);
  return (
    name.slice(0, index) + name[index + 1] + name[index] + name.slice(index + 2)
  );
}

type QueryTransform = (text: string, getRandom: RandomSource) => string;

/** Cycles through `transforms`. No query equals its text in lower case. */
function generateQueries(
  getRandom: RandomSource,
  texts: string[],
  queryCount: number,
  transforms: QueryTransform[],
): GeneratedQuery[] {
  const queries: GeneratedQuery[] = [];
  while (queries.length < queryCount) {
    const transformText = transforms[queries.length % transforms.length];
    const expectedText = pickItem(getRandom, texts);
    const query = transformText(expectedText.toLowerCase(), getRandom);
    if (query !== expectedText.toLowerCase()) {
      queries.push({ query, expectedText });
    }
  }
  return queries;
}

/** Queries that contain every word of a name. */
export function generateNameQueries(
  getRandom: RandomSource,
  names: string[],
  queryCount: number,
): GeneratedQuery[] {
  return generateQueries(getRandom, names, queryCount, [
    truncateWords,
    swapWords,
    dropAccents,
    addTypo,
    transposeCharacters,
  ]);
}

/** One misspelled word of a name, so no other word narrows the results. */
export function generateWordQueries(
  getRandom: RandomSource,
  names: string[],
  queryCount: number,
): GeneratedQuery[] {
  const words = names
    .flatMap(name => name.split(' '))
    .filter(word => word.length >= MIN_MISSPELLED_WORD_LENGTH);
  return generateQueries(getRandom, words, queryCount, [
    addTypo,
    transposeCharacters,
  ]);
}
