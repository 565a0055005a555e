import type {
  AttendanceCounts,
  Mark,
  Session,
  Student,
} from '../../types/entities';

/** One entry for each student that the marking screen lists. */
export type MarksByStudentId = ReadonlyMap<Student['id'], Mark>;

// A student who started as not counted returns to it, so that a reverted tap
// or Clear adds no absence.
function getClearedMark(initialMark: Mark | undefined): Mark {
  return initialMark === 'notCounted' ? 'notCounted' : 'absent';
}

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
  initialMarks: MarksByStudentId,
): MarksByStudentId {
  const isPresent = marks.get(studentId) === 'present';
  const clearedMark = getClearedMark(initialMarks.get(studentId));
  return new Map(marks).set(studentId, isPresent ? clearedMark : 'present');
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

export function clearMarks(
  marks: MarksByStudentId,
  initialMarks: MarksByStudentId,
): MarksByStudentId {
  return mapMarks(marks, (mark, studentId) =>
    mark === 'present' ? getClearedMark(initialMarks.get(studentId)) : mark,
  );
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
