/** @jest-environment ./test/support/time-zone-environment.js */
import {
  addDays,
  formatDate,
  getEndOfDay,
  getLocalDate,
  getMillisecondsUntilMidnight,
  getMonthRange,
  getToday,
} from '../../../src/utils/date-utils';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;

describe.each([
  ['Pacific/Pago_Pago', '-11:00'],
  ['America/New_York', '-04:00'],
  ['UTC', '+00:00'],
  ['Asia/Kolkata', '+05:30'],
  ['Pacific/Kiritimati', '+14:00'],
])('in %s', (timeZone, utcOffset) => {
  const buildInstant = time => new Date(`2027-03-25T${time}${utcOffset}`);

  beforeEach(() => setTimeZone(timeZone));

  test.each(['00:05', '23:55'])('today is the local date at %s', time => {
    jest.setSystemTime(buildInstant(time));
    expect(getToday()).toBe('2027-03-25');
  });

  test('a UTC timestamp converts to its local date', () => {
    const timestamp = buildInstant('00:05').toISOString();
    expect(getLocalDate(timestamp)).toBe('2027-03-25');
  });

  test('midnight is 5 minutes after 23:55', () => {
    jest.setSystemTime(buildInstant('23:55'));
    expect(getMillisecondsUntilMidnight()).toBe(5 * MINUTE_MS);
  });

  test('a day ends 1 ms before local midnight', () => {
    expect(getEndOfDay('2027-03-25')).toEqual(buildInstant('23:59:59.999'));
  });

  test('a stored date is displayed as the same day', () => {
    expect(formatDate('2027-03-25', 'spokenDay')).toBe('Thursday 25 March');
  });
});

test('today follows a time zone change without a restart', () => {
  jest.setSystemTime(new Date('2027-03-25T20:00Z'));
  setTimeZone('Asia/Kolkata');
  expect(getToday()).toBe('2027-03-26');
  setTimeZone('America/New_York');
  expect(getToday()).toBe('2027-03-25');
});

// Santiago skips 00:00 to 01:00 and repeats 23:00 to 24:00.
describe.each([
  ['America/New_York', '2027-03-14', 23, 31],
  ['Europe/London', '2027-10-31', 25, 31],
  ['America/Santiago', '2027-09-05', 23, 30],
  ['America/Santiago', '2027-04-03', 25, 30],
  ['Australia/Lord_Howe', '2027-10-03', 23.5, 31],
])('daylight saving in %s on %s', (timeZone, date, hourCount, dayCount) => {
  beforeEach(() => setTimeZone(timeZone));

  test(`midnight is ${hourCount} hours after the start of the day`, () => {
    jest.setSystemTime(new Date(`${date}T00:00`));
    expect(getMillisecondsUntilMidnight()).toBe(hourCount * HOUR_MS);
  });

  test('addDays returns each date of the month once', () => {
    const month = date.slice(0, 7);
    const expectedDates = Array.from(
      { length: dayCount },
      (_item, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
    );
    const { startDate, endDate } = getMonthRange(month);
    const dates = expectedDates.map((_date, index) =>
      addDays(startDate, index),
    );
    expect(dates).toEqual(expectedDates);
    expect(endDate).toBe(expectedDates.at(-1));
  });
});

test('midnight is correct when the current time does not exist tomorrow', () => {
  // Nuuk skips 23:00 to 24:00 on 27 March.
  setTimeZone('America/Nuuk');
  jest.setSystemTime(new Date('2027-03-26T23:30'));
  expect(getMillisecondsUntilMidnight()).toBe(30 * MINUTE_MS);
});
