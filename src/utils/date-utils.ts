import moment from 'moment';
import type {
  DateRange,
  LocalDate,
  LocalMonth,
  Timestamp,
} from '../types/entities';

const DATE_PATTERN = 'YYYY-MM-DD';
const MONTH_PATTERN = 'YYYY-MM';

const DISPLAY_PATTERNS = {
  weekdayDayMonth: 'dddd, D MMMM',
  spokenDay: 'dddd D MMMM',
  shortWeekday: 'ddd',
  dayOfMonth: 'D',
  fullDate: 'D MMMM YYYY',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM YYYY',
  shortMonthYear: 'MMM YYYY',
};

export function getCurrentTimestamp(): Timestamp {
  return new Date().toISOString();
}

/** The calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date | Timestamp): LocalDate {
  // Intl reads the current time zone. Hermes's Date keeps the one from launch.
  const text = new Date(instant).toLocaleDateString('en-US');
  return moment(text, 'M/D/YYYY').format(DATE_PATTERN);
}

export function getToday(): LocalDate {
  return getLocalDate(new Date());
}

export function getEndOfDay(date: LocalDate): Date {
  return moment(date).endOf('day').toDate();
}

export function getMillisecondsUntilMidnight(): number {
  const now = moment();
  return now.clone().endOf('day').diff(now) + 1;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment(date).add(dayCount, 'days').format(DATE_PATTERN);
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, MONTH_PATTERN.length);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return moment(month).add(monthCount, 'months').format(MONTH_PATTERN);
}

export function getMonthRange(month: LocalMonth): Required<DateRange> {
  return {
    startDate: `${month}-01`,
    endDate: moment(month).endOf('month').format(DATE_PATTERN),
  };
}

export function isDateInRange(
  date: LocalDate,
  { startDate, endDate }: DateRange,
): boolean {
  return (!startDate || date >= startDate) && (!endDate || date <= endDate);
}

export function formatDate(
  value: LocalDate | LocalMonth,
  format: keyof typeof DISPLAY_PATTERNS,
): string {
  return moment(value).format(DISPLAY_PATTERNS[format]);
}

/** "23 Mar", with the year when it differs from the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const isSameYear = moment(date).isSame(today, 'year');
  return moment(date).format(isSameYear ? 'D MMM' : 'D MMM YYYY');
}

/** "today", "yesterday" or "23 Mar". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return 'today';
  }
  return date === addDays(today, -1)
    ? 'yesterday'
    : formatShortDate(date, today);
}
