import type { LocalMonth } from '../../types/entities';
import { addMonths, formatDate } from '../../utils/date-utils';

/** Both bounds are inclusive, and `startMonth` is never after `endMonth`. */
export interface MonthRange {
  startMonth: LocalMonth;
  endMonth: LocalMonth;
}

export type RangeShortcut = 'thisMonth' | 'lastMonth' | 'allMonths';

function createSingleMonthRange(month: LocalMonth): MonthRange {
  return { startMonth: month, endMonth: month };
}

/** Sets one bound. The other bound follows when `month` would cross it. */
export function setRangeBound(
  range: MonthRange,
  bound: keyof MonthRange,
  month: LocalMonth,
): MonthRange {
  const nextRange = { ...range, [bound]: month };
  return nextRange.startMonth <= nextRange.endMonth
    ? nextRange
    : createSingleMonthRange(month);
}

export function getShortcutRange(
  shortcut: RangeShortcut,
  currentMonth: LocalMonth,
  firstMarkedMonth: LocalMonth = currentMonth,
): MonthRange {
  if (shortcut === 'lastMonth') {
    return createSingleMonthRange(addMonths(currentMonth, -1));
  }
  return shortcut === 'allMonths' && firstMarkedMonth < currentMonth
    ? { startMonth: firstMarkedMonth, endMonth: currentMonth }
    : createSingleMonthRange(currentMonth);
}

export function isMonthInRange(month: LocalMonth, range: MonthRange): boolean {
  return range.startMonth <= month && month <= range.endMonth;
}

/** "Mar 2027" or "Mar 2027 - Apr 2027". */
export function formatMonthRange({ startMonth, endMonth }: MonthRange): string {
  const months =
    startMonth === endMonth ? [startMonth] : [startMonth, endMonth];
  return months.map(month => formatDate(month, 'shortMonthYear')).join(' - ');
}

export function getYear(month: LocalMonth): number {
  return Number(month.split('-')[0]);
}

export function listMonthsOfYear(year: number): LocalMonth[] {
  return Array.from({ length: 12 }, (_item, index) =>
    addMonths(`${year}-01`, index),
  );
}
