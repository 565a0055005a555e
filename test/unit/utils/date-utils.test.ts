import {
  addDays,
  addMonths,
  formatDate,
  formatRelativeDate,
  getMonth,
  getMonthRange,
  isDateInRange,
} from '../../../src/utils/date-utils';

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDays(%s, %d) is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('addMonths(%s, %d) is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test('getMonth drops the day', () => {
  expect(getMonth('2027-03-25')).toBe('2027-03');
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('the range of %s ends on %s', (month, endDate) => {
  expect(getMonthRange(month)).toEqual({ startDate: `${month}-01`, endDate });
});

test.each([
  [{}, true],
  [{ startDate: '2027-03-25', endDate: '2027-03-25' }, true],
  [{ startDate: '2027-03-26' }, false],
  [{ endDate: '2027-03-24' }, false],
])('isDateInRange(2027-03-25, %j) is %s', (range, isInRange) => {
  expect(isDateInRange('2027-03-25', range)).toBe(isInRange);
});

test.each([
  ['2027-03-05', 'weekdayDayMonth', 'Friday, 5 March'],
  ['2027-03-05', 'fullDate', '5 March 2027'],
  ['2027-03', 'monthYear', 'March 2027'],
])('formatDate(%s, %s) is "%s"', (value, format, expectedText) => {
  expect(formatDate(value, format)).toBe(expectedText);
});

test.each([
  ['2027-03-25', '2027-03-25', 'today'],
  ['2026-12-31', '2027-01-01', 'yesterday'],
  ['2027-03-23', '2027-03-25', '23 Mar'],
  ['2026-12-30', '2027-01-01', '30 Dec 2026'],
])('%s relative to %s is "%s"', (date, today, expectedText) => {
  expect(formatRelativeDate(date, today)).toBe(expectedText);
});
