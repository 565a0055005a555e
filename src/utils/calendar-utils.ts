import moment from 'moment';
import type { LocalDate, LocalMonth } from '../types/entities';

const DAYS_PER_WEEK = 7;

/** Monday to Sunday. A day of an adjacent month is null. */
type CalendarWeek = Array<LocalDate | null>;

export function listMonthWeeks(month: LocalMonth): CalendarWeek[] {
  const firstDay = moment(month);
  const dayCount = firstDay.daysInMonth();
  const paddingCount = firstDay.isoWeekday() - 1;
  const weekCount = Math.ceil((paddingCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, weekdayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + weekdayIndex - paddingCount + 1;
      const isInMonth = day >= 1 && day <= dayCount;
      return isInMonth ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}
