import fc from 'fast-check';
import { listMonthWeeks } from '../../../src/utils/calendar-utils';

test.each([
  ['2027-02', 4],
  ['2027-03', 5],
  ['2027-05', 6],
])('%s has %i weeks', (month, expectedCount) => {
  expect(listMonthWeeks(month)).toHaveLength(expectedCount);
});

test('a month that starts on Sunday has six leading nulls', () => {
  expect(listMonthWeeks('2027-08')[0]).toEqual([
    ...Array(6).fill(null),
    '2027-08-01',
  ]);
});

test('the week of a leap day is padded to seven days', () => {
  expect(listMonthWeeks('2028-02').at(-1)).toEqual([
    '2028-02-28',
    '2028-02-29',
    ...Array(5).fill(null),
  ]);
});

function listExpectedCells(month) {
  const cells = [];
  const day = new Date(`${month}-01T00:00Z`);
  while (day.toISOString().startsWith(month)) {
    cells.push([day.toISOString().slice(0, 10), (day.getUTCDay() + 6) % 7]);
    day.setUTCDate(day.getUTCDate() + 1);
  }
  return cells;
}

test('every date of a month appears once, in the column of its weekday', () => {
  const monthArbitrary = fc
    .date({ min: new Date('1990'), max: new Date('2110'), noInvalidDate: true })
    .map(date => date.toISOString().slice(0, 7));
  fc.assert(
    fc.property(monthArbitrary, month => {
      const cells = listMonthWeeks(month)
        .flatMap(week => week.map((date, columnIndex) => [date, columnIndex]))
        .filter(([date]) => date !== null);
      expect(cells).toEqual(listExpectedCells(month));
    }),
    { seed: 5, numRuns: 300 },
  );
});
