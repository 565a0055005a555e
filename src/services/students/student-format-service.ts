import { TARGET_PERCENT } from '../../constants/thresholds';
import type { AttendanceCounts, LocalMonth } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';
import { formatCount, joinDetails } from '../../utils/text-utils';
import { formatPercent } from '../sessions/statistics-format-service';
import { countDaysToTarget } from '../sessions/statistics-service';

/** "34/48 days", "0/1 day". */
export function formatDayFraction(counts: AttendanceCounts): string {
  return `${counts.present}/${formatCount(counts.marked, 'day')}`;
}

/** "March: 13/18 days · 72.2%". */
export function formatMonthSummary(
  month: LocalMonth,
  counts: AttendanceCounts,
): string {
  const summary =
    counts.marked > 0
      ? joinDetails(formatDayFraction(counts), formatPercent(counts))
      : 'no days marked';
  return `${formatDate(month, 'month')}: ${summary}`;
}

/** `counts` must be below the target. */
export function formatDaysToTarget(counts: AttendanceCounts): string {
  const dayCount = countDaysToTarget(counts);
  const days = dayCount === 1 ? 'day' : `${dayCount} days`;
  return `Needs the next ${days} to reach ${TARGET_PERCENT}%`;
}
