import type {
  Mark,
  Session,
  SessionFields,
  SessionKey,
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

export function removeStudentMark(
  session: Session,
  studentId: string,
): Session {
  return {
    ...session,
    presentIds: session.presentIds.filter(id => id !== studentId),
    markedIds: session.markedIds.filter(id => id !== studentId),
  };
}
