import { TARGET_PERCENT, WARNING_PERCENT } from '../../constants/thresholds';
import type {
  AttendanceCounts,
  DateRange,
  Session,
} from '../../types/entities';
import type { Tone } from '../../types/tones';
import { groupByKey } from '../../utils/array-utils';
import { isDateInRange } from '../../utils/date-utils';

export type CountsByStudentId = ReadonlyMap<string, AttendanceCounts>;

const ZERO_COUNTS: AttendanceCounts = { present: 0, marked: 0 };

/** Counts every student's attendance in one pass over `sessions`. */
export function countAttendanceByStudent(
  sessions: readonly Session[],
  range: DateRange = {},
): CountsByStudentId {
  const countsByStudentId = new Map<string, AttendanceCounts>();
  const createEntry = (studentId: string): AttendanceCounts => {
    const counts = { ...ZERO_COUNTS };
    countsByStudentId.set(studentId, counts);
    return counts;
  };

  // Loaded sessions share `markedIds` arrays, so each array is traversed once.
  const sessionsByMarkedIds = groupByKey(
    sessions.filter(({ date }) => isDateInRange(date, range)),
    ({ markedIds }) => markedIds,
  );
  for (const [markedIds, group] of sessionsByMarkedIds) {
    for (const id of markedIds) {
      (countsByStudentId.get(id) ?? createEntry(id)).marked += group.length;
    }
    for (const { presentIds } of group) {
      for (const id of presentIds) {
        (countsByStudentId.get(id) ?? createEntry(id)).present += 1;
      }
    }
  }
  return countsByStudentId;
}

export function getStudentCounts(
  countsByStudentId: CountsByStudentId,
  studentId: string,
): AttendanceCounts {
  return countsByStudentId.get(studentId) ?? ZERO_COUNTS;
}

/** Sums the counts of `sessions`, so a larger session has a larger weight. */
export function sumSessionCounts(
  sessions: readonly Session[],
): AttendanceCounts {
  const totals = { ...ZERO_COUNTS };
  for (const session of sessions) {
    totals.present += session.presentIds.length;
    totals.marked += session.markedIds.length;
  }
  return totals;
}

/** Rounds half up to one decimal. Returns null when `marked` is 0. */
export function calculatePercent({
  present,
  marked,
}: AttendanceCounts): number | null {
  // Dividing last keeps halves exact: (23 / 80) * 100 is 28.749999999999996.
  return marked === 0 ? null : Math.round((present * 1000) / marked) / 10;
}

// Compares exact counts, so 74.96% is below 75% although it displays as 75%.
function isBelowPercent(counts: AttendanceCounts, percent: number): boolean {
  return counts.present * 100 < counts.marked * percent;
}

export function isBelowTarget(counts: AttendanceCounts): boolean {
  return isBelowPercent(counts, TARGET_PERCENT);
}

export function getAttendanceTone(counts: AttendanceCounts): Tone {
  if (counts.marked === 0) {
    return 'neutral';
  }
  if (isBelowPercent(counts, WARNING_PERCENT)) {
    return 'danger';
  }
  return isBelowTarget(counts) ? 'warning' : 'success';
}

/** The fewest consecutive present days after which `counts` reaches the target. */
export function countDaysToTarget({
  present,
  marked,
}: AttendanceCounts): number {
  const deficit = marked * TARGET_PERCENT - present * 100;
  return Math.max(0, Math.ceil(deficit / (100 - TARGET_PERCENT)));
}
