import type { LocalDate } from '../../types/entities';
import { formatRelativeDate } from '../../utils/date-utils';

export function formatMarkingStatus(
  lastMarkedDate: LocalDate | undefined,
  draftDate: LocalDate | undefined,
  today: LocalDate,
): string {
  if (draftDate) {
    return `Unsaved marks for ${formatRelativeDate(draftDate, today)}`;
  }
  return lastMarkedDate
    ? `Marked ${formatRelativeDate(lastMarkedDate, today)}`
    : 'Not marked yet';
}
