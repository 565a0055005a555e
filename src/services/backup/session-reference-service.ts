import type { LocalDate, Session } from '../../types/entities';
import { areArraysEqual } from '../../utils/array-utils';
import { formatDate } from '../../utils/date-utils';
import { InvalidBackupError } from './backup-error';
import type { UnresolvedSession } from './backup-schemas';

export interface ClassIndex {
  className: string;
  /** Maps each student id to itself, so that all sessions share one string. */
  internedIds: Map<unknown, string>;
  sessionDates: Set<LocalDate>;
  previousMarkedIds: string[];
}

/** Returns null when an id is repeated or is not a student of the class. */
function resolveMarkedIds(
  ids: unknown[],
  { internedIds, previousMarkedIds }: ClassIndex,
): string[] | null {
  // A roster rarely changes between sessions.
  if (areArraysEqual(ids, previousMarkedIds)) {
    return previousMarkedIds;
  }
  const markedIds = ids
    .map(id => internedIds.get(id))
    .filter(id => id !== undefined);
  return new Set(markedIds).size === ids.length ? markedIds : null;
}

/** Returns null when an id is repeated or is not in `markedIds`. */
function resolvePresentIds(
  ids: unknown[],
  markedIds: string[],
): string[] | null {
  // The app writes both arrays in the same order, which needs no hashing.
  let matchCount = 0;
  const subsequence = markedIds.filter(id => {
    const isNextId = id === ids[matchCount];
    if (isNextId) {
      matchCount += 1;
    }
    return isNextId;
  });
  if (matchCount === ids.length) {
    return subsequence;
  }

  const idSet = new Set(ids);
  const presentIds = markedIds.filter(id => idSet.has(id));
  return presentIds.length === ids.length ? presentIds : null;
}

function describeIdProblem(ids: unknown[], unknownIdText: string): string {
  const hasDuplicate = new Set(ids).size < ids.length;
  return `lists a student ${hasDuplicate ? 'twice' : unknownIdText}`;
}

/** Checks `session` against its class, and records it in `classIndex`. */
export function resolveSession(
  session: UnresolvedSession,
  classIndex: ClassIndex | undefined,
): Session {
  const createError = (problem: string): InvalidBackupError =>
    new InvalidBackupError(
      `${classIndex?.className ?? 'Attendance'} on ${formatDate(session.date, 'fullDate')} ${problem}.`,
    );

  if (!classIndex) {
    throw createError("belongs to a class that isn't in this file");
  }
  if (classIndex.sessionDates.has(session.date)) {
    throw createError('is in this file twice');
  }
  const markedIds = resolveMarkedIds(session.markedIds, classIndex);
  if (!markedIds) {
    throw createError(
      describeIdProblem(session.markedIds, "who isn't in the class"),
    );
  }
  const presentIds = resolvePresentIds(session.presentIds, markedIds);
  if (!presentIds) {
    throw createError(
      describeIdProblem(session.presentIds, 'as present but not marked'),
    );
  }
  classIndex.sessionDates.add(session.date);
  classIndex.previousMarkedIds = markedIds;
  return { ...session, presentIds, markedIds };
}
