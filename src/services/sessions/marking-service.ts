import type {
  AttendanceCounts,
  LocalDate,
  Mark,
  Session,
  Student,
} from '../../types/entities';
import {
  isInEnrollmentGap,
  isOutsideEnrollment,
} from '../students/enrollment-service';

/** One entry for each student that the marking screen lists. */
export type MarksByStudentId = ReadonlyMap<Student['id'], Mark>;

function mapMarks(
  marks: MarksByStudentId,
  getMark: (mark: Mark, studentId: string) => Mark,
): MarksByStudentId {
  return new Map(
    Array.from(marks, ([studentId, mark]) => [
      studentId,
      getMark(mark, studentId),
    ]),
  );
}

/** Reverting a tap adds no absence on a day outside the student's enrollment. */
export function togglePresent(
  marks: MarksByStudentId,
  student: Student,
  { date, initialMarks }: { date: LocalDate; initialMarks: MarksByStudentId },
): MarksByStudentId {
  if (marks.get(student.id) !== 'present') {
    return new Map(marks).set(student.id, 'present');
  }
  const isNotCounted =
    initialMarks.get(student.id) === 'notCounted' &&
    isOutsideEnrollment(student, date);
  return new Map(marks).set(student.id, isNotCounted ? 'notCounted' : 'absent');
}

export function toggleCounted(
  marks: MarksByStudentId,
  studentId: string,
): MarksByStudentId {
  const isCounted = marks.get(studentId) !== 'notCounted';
  return new Map(marks).set(studentId, isCounted ? 'notCounted' : 'absent');
}

/** Keeps `notCounted` in a saved session, and in a student's enrollment gap. */
export function markAllPresent(
  marks: MarksByStudentId,
  students: readonly Student[],
  { date, isSaved }: { date: LocalDate; isSaved: boolean },
): MarksByStudentId {
  const idsInGap = new Set(
    students
      .filter(student => isInEnrollmentGap(student, date))
      .map(({ id }) => id),
  );
  return mapMarks(marks, (mark, studentId) =>
    mark === 'notCounted' && (isSaved || idsInGap.has(studentId))
      ? mark
      : 'present',
  );
}

/** A student who started as not counted returns to it, so Clear adds no absence. */
export function clearMarks(
  marks: MarksByStudentId,
  initialMarks: MarksByStudentId,
): MarksByStudentId {
  return mapMarks(marks, (mark, studentId) => {
    if (mark !== 'present') {
      return mark;
    }
    return initialMarks.get(studentId) === 'notCounted'
      ? 'notCounted'
      : 'absent';
  });
}

export function getSessionIds(
  marks: MarksByStudentId,
): Pick<Session, 'presentIds' | 'markedIds'> {
  const studentIds = [...marks.keys()];
  return {
    presentIds: studentIds.filter(id => marks.get(id) === 'present'),
    markedIds: studentIds.filter(id => marks.get(id) !== 'notCounted'),
  };
}

export function countStudentsWithMark(
  marks: MarksByStudentId,
  mark: Mark,
): number {
  return [...marks.values()].filter(value => value === mark).length;
}

export function countMarks(marks: MarksByStudentId): AttendanceCounts {
  const present = countStudentsWithMark(marks, 'present');
  return { present, marked: present + countStudentsWithMark(marks, 'absent') };
}

export function hasChangedMarks(
  marks: MarksByStudentId,
  initialMarks: MarksByStudentId,
): boolean {
  return [...marks.keys()].some(id => marks.get(id) !== initialMarks.get(id));
}
