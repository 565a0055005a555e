import { pickIndex, pickItem, type RandomSource } from './random';

const PREFIX_FRACTION = 0.7;
const MIN_PREFIX_LENGTH = 3;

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
  expectedName: string;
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

const QUERY_TRANSFORMS = [
  truncateWords,
  swapWords,
  dropAccents,
  addTypo,
  transposeCharacters,
];

/** Cycles through the transforms. No query equals its name in lower case. */
export function generateQueries(
  getRandom: RandomSource,
  names: string[],
  queryCount: number,
): GeneratedQuery[] {
  const queries: GeneratedQuery[] = [];
  while (queries.length < queryCount) {
    const transformName =
      QUERY_TRANSFORMS[queries.length % QUERY_TRANSFORMS.length];
    const expectedName = pickItem(getRandom, names);
    const query = transformName(expectedName.toLowerCase(), getRandom);
    if (query !== expectedName.toLowerCase()) {
      queries.push({ query, expectedName });
    }
  }
  return queries;
}
