import fc from 'fast-check';
import { createRandomSource } from '../../../dev/data/random';
import { generateSearchNames } from '../../../dev/data/search-names';
import { splitHighlights } from '../../../src/services/search/highlight-service';
import { createSearch } from '../../../src/services/search/search-service';
import { normalizeText } from '../../../src/utils/text-utils';

const OPTIONS = { seed: 4, numRuns: 500 };

const nameArbitrary = fc
  .oneof(
    fc.constantFrom(...generateSearchNames(createRandomSource(4), 200)),
    fc.string({ unit: fc.constantFrom(...'aAbé01 -’İßΣς') }),
    fc.string({ unit: 'grapheme' }),
  )
  .map(normalizeText)
  .filter(name => name !== '');

const substringArbitrary = fc
  .tuple(nameArbitrary, fc.nat(), fc.integer({ min: 1, max: 12 }))
  .map(([name, offset, length]) => {
    const characters = Array.from(name);
    const start = offset % characters.length;
    return { name, query: characters.slice(start, start + length).join('') };
  })
  .filter(({ query }) => query.trim() !== '');

function searchRecord(fieldTexts, query) {
  return createSearch([fieldTexts], texts => texts)(query);
}

test('every substring of a name finds it', () => {
  fc.assert(
    fc.property(substringArbitrary, ({ name, query }) => {
      expect(searchRecord({ name }, query)).toHaveLength(1);
    }),
    OPTIONS,
  );
});

test('the highlight segments of a name concatenate to the name', () => {
  fc.assert(
    fc.property(substringArbitrary, ({ name, query }) => {
      const [{ spans }] = searchRecord({ name }, query);
      const segments = splitHighlights(name, 'name', spans);
      expect(segments.map(({ text }) => text).join('')).toBe(name);
    }),
    OPTIONS,
  );
});

test('a word of four or more letters is found after any single edit', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{4,12}$/),
      fc.stringMatching(/^[a-z]?$/),
      fc.nat(),
      fc.nat({ max: 1 }),
      (name, insertedText, offset, deletedCount) => {
        const index = offset % name.length;
        const query =
          name.slice(0, index) +
          insertedText +
          name.slice(index + deletedCount);
        expect(searchRecord({ name }, query)).toHaveLength(1);
      },
    ),
    OPTIONS,
  );
});

test('a roll number matches when it contains the query or differs only in leading zeros', () => {
  const codeArbitrary = fc.stringMatching(/^[01][C01]{0,5}$/);
  const removeZeros = code => code.replace(/\d+/g, Number);
  fc.assert(
    fc.property(codeArbitrary, codeArbitrary, (rollNo, query) => {
      expect(searchRecord({ rollNo }, query).length > 0).toBe(
        rollNo.includes(query) || removeZeros(rollNo) === removeZeros(query),
      );
    }),
    OPTIONS,
  );
});

test('prefixes of the words of a name find it in reverse order', () => {
  const wordArbitrary = fc.stringMatching(/^[an]{1,4}$/);
  const prefixLengthArbitrary = fc.integer({ min: 1, max: 4 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(wordArbitrary, prefixLengthArbitrary), {
        minLength: 1,
        maxLength: 4,
      }),
      pairs => {
        const name = pairs.map(([word]) => word).join(' ');
        const prefixes = pairs.map(([word, length]) => word.slice(0, length));
        const query = prefixes.reverse().join(' ');
        expect(searchRecord({ name }, query)).toHaveLength(1);
      },
    ),
    OPTIONS,
  );
});
