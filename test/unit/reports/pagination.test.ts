import fc from 'fast-check';
import { paginateRows } from '../../../src/services/reports/pagination-service';

function paginateHeights(heights, availableHeight) {
  const rows = heights.map(height => ({ height }));
  return paginateRows(rows, availableHeight).map(page =>
    page.map(row => row.height),
  );
}

test('short rows grow while the page count stays the same', () => {
  expect(paginateHeights([18, 18, 40], 86)).toEqual([[23, 23, 40]]);
});

test('rows stay compact when that saves a page', () => {
  expect(paginateHeights([18, 18, 18], 54)).toEqual([[18, 18, 18]]);
});

test('a row taller than the page has a page to itself', () => {
  expect(paginateHeights([30, 200, 30], 100)).toEqual([[30], [200], [30]]);
});

test('pages keep every row in order, within the available height', () => {
  const heights = fc.array(fc.integer({ min: 18, max: 200 }), {
    maxLength: 100,
    size: 'max',
  });
  fc.assert(
    fc.property(heights, rowHeights => {
      const pages = paginateRows(
        rowHeights.map((height, index) => ({ height, index })),
        500,
      );
      expect(pages.flat().map(row => row.index)).toEqual([
        ...rowHeights.keys(),
      ]);
      for (const page of pages) {
        expect(
          page.reduce((sum, row) => sum + row.height, 0),
        ).toBeLessThanOrEqual(500);
      }
    }),
    { seed: 1 },
  );
});
