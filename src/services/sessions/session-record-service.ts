import type {
  Mark,
  SessionFields,
  SessionKey,
  Student,
} from '../../types/entities';

export function hasSessionKey(record: SessionKey, key: SessionKey): boolean {
  return record.date === key.date && record.classId === key.classId;
}

export function excludeSessionKey<Item extends SessionKey>(
  records: readonly Item[],
  key: SessionKey,
): Item[] {
  return records.filter(record => !hasSessionKey(record, key));
}

/** Returns a constant-time lookup of a student's mark in `session`. */
export function createMarkLookup(
  session: SessionFields,
): (studentId: string) => Mark {
  const presentIds = new Set(session.presentIds);
  const markedIds = new Set(session.markedIds);
  return studentId => {
    if (presentIds.has(studentId)) {
      return 'present';
    }
    return markedIds.has(studentId) ? 'absent' : 'notCounted';
  };
}

/** Also removes each record in which `student` was the only one counted. */
export function removeStudentMarks<Item extends SessionFields>(
  records: readonly Item[],
  student: Student,
): Item[] {
  const isOtherId = (id: string): boolean => id !== student.id;
  return records.flatMap(record => {
    if (
      record.classId !== student.classId ||
      !record.markedIds.includes(student.id)
    ) {
      return record;
    }
    const markedIds = record.markedIds.filter(isOtherId);
    const presentIds = record.presentIds.filter(isOtherId);
    return markedIds.length > 0 ? { ...record, presentIds, markedIds } : [];
  });
}
