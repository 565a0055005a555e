import type {
  AttendanceCounts,
  ClassGroup,
  LocalDate,
  Mark,
  Session,
  Student,
} from '../../types/entities';
import { addDays } from '../../utils/date-utils';
import { createMarkLookup } from '../sessions/session-record-service';
import {
  countAttendanceByStudent,
  getStudentCounts,
  type CountsByStudentId,
} from '../sessions/statistics-service';
import { listMarkedMonths, type MarkedMonth } from './marked-month-service';
import { isMonthInRange, type MonthRange } from './month-range-service';

export interface ReportRequest {
  classGroup: ClassGroup;
  /** In display order. */
  roster: readonly Student[];
  /** Every session of the class, oldest first. */
  sessions: readonly Session[];
  /** Limits the report to one student. */
  student?: Student;
  range: MonthRange;
  exportDate: LocalDate;
}

export interface ReportRow {
  student: Student;
  /** One mark for each session of the month. */
  marks: Mark[];
  monthCounts: AttendanceCounts;
  /** From the first session of the class to the end of the month. */
  overallCounts: AttendanceCounts;
}

export interface ReportMonth extends MarkedMonth {
  rows: ReportRow[];
}

export interface Report extends Pick<
  ReportRequest,
  'classGroup' | 'student' | 'exportDate'
> {
  /** The first and last of `months`, which can be inside the requested range. */
  range: MonthRange;
  months: ReportMonth[];
}

function buildRows(
  students: readonly Student[],
  sessions: readonly Session[],
  earlierCountsById: CountsByStudentId,
): ReportRow[] {
  const monthCountsById = countAttendanceByStudent(sessions);
  const markLookups = sessions.map(createMarkLookup);
  return students
    .filter(student => monthCountsById.has(student.id))
    .map(student => {
      const monthCounts = getStudentCounts(monthCountsById, student.id);
      const earlierCounts = getStudentCounts(earlierCountsById, student.id);
      return {
        student,
        marks: markLookups.map(getMark => getMark(student.id)),
        monthCounts,
        overallCounts: {
          present: earlierCounts.present + monthCounts.present,
          marked: earlierCounts.marked + monthCounts.marked,
        },
      };
    });
}

/** Throws when `request.range` has no attendance. */
export function buildReport(request: ReportRequest): Report {
  const { classGroup, roster, sessions, student, range, exportDate } = request;
  const markedMonths = listMarkedMonths(sessions, student?.id).filter(
    ({ month }) => isMonthInRange(month, range),
  );
  if (markedMonths.length === 0) {
    throw new RangeError(
      `No marks exist from startMonth=${range.startMonth} to endMonth=${range.endMonth}`,
    );
  }

  // Running totals keep the cost linear in the number of months.
  const runningCountsById = new Map(
    countAttendanceByStudent(sessions, {
      endDate: addDays(`${range.startMonth}-01`, -1),
    }),
  );
  const students = student ? [student] : roster;
  const months: ReportMonth[] = [];
  for (const markedMonth of markedMonths) {
    const rows = buildRows(students, markedMonth.sessions, runningCountsById);
    for (const row of rows) {
      runningCountsById.set(row.student.id, row.overallCounts);
    }
    months.push({ ...markedMonth, rows });
  }

  return {
    classGroup,
    student,
    exportDate,
    range: {
      startMonth: months[0].month,
      endMonth: months[months.length - 1].month,
    },
    months,
  };
}
