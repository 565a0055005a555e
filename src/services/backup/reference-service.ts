import { MAX_STUDENTS_PER_CLASS } from '../../constants/limits';
import type { ClassGroup, Register, Student } from '../../types/entities';
import { InvalidBackupError } from './backup-error';
import type { UnresolvedSession } from './backup-schemas';
import { resolveSession, type ClassIndex } from './session-reference-service';

function assertUniqueIds(records: Array<{ id: string }>, label: string): void {
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new InvalidBackupError(`Two ${label} in this file have the same ID.`);
  }
}

function indexClasses(
  classes: ClassGroup[],
  students: Student[],
): Map<string, ClassIndex> {
  const indexByClassId = new Map<string, ClassIndex>();
  for (const { id, name } of classes) {
    indexByClassId.set(id, {
      className: name,
      internedIds: new Map(),
      sessionDates: new Set(),
      previousMarkedIds: [],
    });
  }
  for (const { id, classId, name } of students) {
    const classIndex = indexByClassId.get(classId);
    if (!classIndex) {
      throw new InvalidBackupError(
        `${name} belongs to a class that isn't in this file.`,
      );
    }
    classIndex.internedIds.set(id, id);
    if (classIndex.internedIds.size > MAX_STUDENTS_PER_CLASS) {
      throw new InvalidBackupError(
        `${classIndex.className} has too many students (max ${MAX_STUDENTS_PER_CLASS}).`,
      );
    }
  }
  return indexByClassId;
}

/**
 * Checks every reference between the records, or throws InvalidBackupError.
 * Drops sessions with no marked student, which must not count as marked days.
 */
export function resolveReferences(
  classes: ClassGroup[],
  students: Student[],
  unresolvedSessions: UnresolvedSession[],
): Register {
  assertUniqueIds(classes, 'classes');
  assertUniqueIds(students, 'students');
  assertUniqueIds(unresolvedSessions, 'days');
  const indexByClassId = indexClasses(classes, students);
  const sessions = unresolvedSessions
    .map(session =>
      resolveSession(session, indexByClassId.get(session.classId)),
    )
    .filter(({ markedIds }) => markedIds.length > 0);
  return { classes, students, sessions };
}
