import type {
  AttendanceCounts,
  Mark,
  Session,
  Student,
} from '../../types/entities';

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

export function togglePresent(
  marks: MarksByStudentId,
  studentId: string,
): MarksByStudentId {
  const isPresent = marks.get(studentId) === 'present';
  return new Map(marks).set(studentId, isPresent ? 'absent' : 'present');
}

export function toggleCounted(
  marks: MarksByStudentId,
  studentId: string,
): MarksByStudentId {
  const isCounted = marks.get(studentId) !== 'notCounted';
  return new Map(marks).set(studentId, isCounted ? 'notCounted' : 'absent');
}

export function markAllPresent(
  marks: MarksByStudentId,
  isSavedSession: boolean,
): MarksByStudentId {
  return mapMarks(marks, mark =>
    isSavedSession && mark === 'notCounted' ? mark : 'present',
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
