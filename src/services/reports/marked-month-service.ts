import type {
  AttendanceCounts,
  LocalMonth,
  Session,
} from '../../types/entities';
import { groupByKey } from '../../utils/array-utils';
import { getMonth } from '../../utils/date-utils';
import {
  countAttendanceByStudent,
  getStudentCounts,
  sumSessionCounts,
} from '../sessions/statistics-service';

export interface MarkedMonth {
  month: LocalMonth;
  sessions: Session[];
  /** The number of sessions that `counts` covers. */
  dayCount: number;
  counts: AttendanceCounts;
}

/**
 * The months in which the class, or `studentId` when it is given, has a mark.
 * `classSessions` must be oldest first.
 */
export function listMarkedMonths(
  classSessions: readonly Session[],
  studentId?: string,
): MarkedMonth[] {
  const sessionsByMonth = groupByKey(classSessions, ({ date }) =>
    getMonth(date),
  );
  return Array.from(sessionsByMonth, ([month, sessions]) => {
    const counts = studentId
      ? getStudentCounts(countAttendanceByStudent(sessions), studentId)
      : sumSessionCounts(sessions);
    const dayCount = studentId ? counts.marked : sessions.length;
    return { month, sessions, dayCount, counts };
  }).filter(({ counts }) => counts.marked > 0);
}
