import type {
  LocalDate,
  LocalMonth,
  Mark,
  Session,
  Student,
} from '../../types/entities';
import type { Tone } from '../../types/tones';
import { getMonth } from '../../utils/date-utils';
import { hasLeftBy, isEnrolled } from '../students/roster-service';
import { createMarkLookup } from './session-record-service';
import { getAttendanceTone, sumSessionCounts } from './statistics-service';

export interface CalendarContext {
  /** Every saved session of the class, oldest first. */
  sessions: readonly Session[];
  isArchived: boolean;
  today: LocalDate;
  /** Restricts the calendar to the marks of one student. */
  student?: Student;
}

export interface DayStatus {
  /** Follows the date in the accessibility label. */
  description: string;
  /** Neutral for a day that is not marked. */
  tone: Tone;
  letter?: string;
}

const UNMARKED_STATUS: DayStatus = {
  description: 'not marked',
  tone: 'neutral',
};

const STATUS_BY_MARK: Record<Mark, DayStatus> = {
  present: { description: 'present', tone: 'success', letter: 'P' },
  absent: { description: 'absent', tone: 'danger', letter: 'A' },
  notCounted: UNMARKED_STATUS,
};

export function getDayStatus(
  { sessions, student }: CalendarContext,
  date: LocalDate,
): DayStatus {
  const session = sessions.find(candidate => candidate.date === date);
  if (!session) {
    return UNMARKED_STATUS;
  }
  if (student) {
    return STATUS_BY_MARK[createMarkLookup(session)(student.id)];
  }
  const counts = sumSessionCounts([session]);
  return {
    description: `${counts.present} of ${counts.marked} present`,
    tone: getAttendanceTone(counts),
  };
}

/** A marked day can be viewed. Any other day opens only if it can be marked. */
export function canOpenDay(context: CalendarContext, date: LocalDate): boolean {
  const { isArchived, today, student } = context;
  if (date > today) {
    return false;
  }
  const isMarkable = !isArchived && !(student && hasLeftBy(student, date));
  return isMarkable || getDayStatus(context, date) !== UNMARKED_STATUS;
}

export function findLastMarkedMonth({
  sessions,
  today,
  student,
}: CalendarContext): LocalMonth | undefined {
  // A time zone change can leave a saved session after `today`.
  const lastSession = [...sessions]
    .reverse()
    .find(
      ({ date, markedIds }) =>
        date <= today && (!student || markedIds.includes(student.id)),
    );
  return lastSession && getMonth(lastSession.date);
}

/** The current month, or the last marked month of a record that has ended. */
export function getInitialMonth(context: CalendarContext): LocalMonth {
  const { isArchived, today, student } = context;
  const hasEnded = isArchived || (student && !isEnrolled(student));
  return (hasEnded && findLastMarkedMonth(context)) || getMonth(today);
}
