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

test('a roll number matches exactly when it contains the query', () => {
  const codeArbitrary = fc.stringMatching(/^[01][C01]{0,5}$/);
  fc.assert(
    fc.property(codeArbitrary, codeArbitrary, (rollNo, query) => {
      expect(searchRecord({ rollNo }, query).length > 0).toBe(
        rollNo.includes(query),
      );
    }),
    OPTIONS,
  );
});
