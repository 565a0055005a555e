import fc from 'fast-check';
import {
  formatFraction,
  formatPercent,
} from '../../../src/services/sessions/statistics-format-service';
import {
  countDaysToTarget,
  getAttendanceTone,
  isBelowTarget,
} from '../../../src/services/sessions/statistics-service';

function createCountsArbitrary(markedArbitrary) {
  return markedArbitrary.chain(marked =>
    fc.record({ present: fc.nat(marked), marked: fc.constant(marked) }),
  );
}

/** Rounds half up by integer division, with no floating-point operation. */
function formatExactPercent({ present, marked }) {
  const dividend = BigInt(present) * 1000n;
  const divisor = BigInt(marked);
  const roundsUp = (dividend % divisor) * 2n >= divisor;
  const tenths = dividend / divisor + (roundsUp ? 1n : 0n);
  return `${tenths / 10n}.${tenths % 10n}%`.replace('.0%', '%');
}

describe('formatPercent', () => {
  test.each([
    [23, 80, '28.8%'],
    [2, 3, '66.7%'],
    [1, 3, '33.3%'],
    [30, 40, '75%'],
    [1, 1, '100%'],
    [0, 1, '0%'],
    [0, 0, '—'],
  ])('%d/%d is %s', (present, marked, expectedText) => {
    expect(formatPercent({ present, marked })).toBe(expectedText);
  });

  test('equals integer arithmetic for every count up to 400', () => {
    const mismatches = [];
    for (let marked = 1; marked <= 400; marked += 1) {
      for (let present = 0; present <= marked; present += 1) {
        const counts = { present, marked };
        if (formatPercent(counts) !== formatExactPercent(counts)) {
          mismatches.push(counts);
        }
      }
    }
    expect(mismatches).toEqual([]);
  });

  test.each([
    ['pooled counts', createCountsArbitrary(fc.integer({ min: 1, max: 1e7 }))],
    [
      'exact halves',
      fc
        .tuple(fc.nat(999), fc.integer({ min: 1, max: 5000 }))
        .map(([tenths, scale]) => ({
          present: (2 * tenths + 1) * scale,
          marked: 2000 * scale,
        })),
    ],
  ])('equals integer arithmetic for %s', (_title, countsArbitrary) => {
    const property = fc.property(countsArbitrary, counts => {
      expect(formatPercent(counts)).toBe(formatExactPercent(counts));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

test('formatFraction does not reduce the fraction', () => {
  expect(formatFraction({ present: 30, marked: 40 })).toBe('30/40');
});

// 1499/1999 is displayed as 75% and 999/1999 as 50%.
test.each([
  [30, 40, 'success', false],
  [1499, 1999, 'warning', true],
  [89, 120, 'warning', true],
  [60, 120, 'warning', true],
  [999, 1999, 'danger', true],
  [59, 120, 'danger', true],
  [0, 0, 'neutral', false],
])(
  '%d/%d has tone=%s and isBelowTarget=%s',
  (present, marked, tone, isBelow) => {
    expect(getAttendanceTone({ present, marked })).toBe(tone);
    expect(isBelowTarget({ present, marked })).toBe(isBelow);
  },
);

describe('countDaysToTarget', () => {
  test.each([
    [34, 48, 8],
    [0, 1, 3],
    [30, 40, 0],
    [40, 40, 0],
    [0, 0, 0],
  ])('%d/%d needs %d days', (present, marked, expectedDayCount) => {
    expect(countDaysToTarget({ present, marked })).toBe(expectedDayCount);
  });

  test('equals adding one present day at a time', () => {
    const countsArbitrary = createCountsArbitrary(fc.nat(1000));
    const property = fc.property(countsArbitrary, ({ present, marked }) => {
      let dayCount = 0;
      while ((present + dayCount) * 4 < (marked + dayCount) * 3) {
        dayCount += 1;
      }
      expect(countDaysToTarget({ present, marked })).toBe(dayCount);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
