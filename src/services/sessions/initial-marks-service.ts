import type {
  LocalDate,
  Mark,
  Session,
  SessionDraft,
  Student,
} from '../../types/entities';
import { getEndOfDay } from '../../utils/date-utils';
import {
  isAddedAfter,
  isInEnrollmentGap,
} from '../students/enrollment-service';
import { hasLeftBy } from '../students/roster-service';
import type { MarksByStudentId } from './marking-service';
import { createMarkLookup } from './session-record-service';
import {
  countAttendanceByStudent,
  getStudentCounts,
} from './statistics-service';

interface MarkingContext {
  /** The whole class, including students who have left. */
  roster: readonly Student[];
  /** Every saved session of the class. */
  sessions: readonly Session[];
  date: LocalDate;
  today: LocalDate;
}

/**
 * Students added after `date` and missing from at least one saved session. The
 * second condition lets a new user fill in earlier days for the whole class.
 */
function findLateJoiners({
  roster,
  sessions,
  date,
  today,
}: MarkingContext): Student[] {
  const endOfDay = getEndOfDay(date).getTime();
  const laterStudents = roster.filter(student =>
    isAddedAfter(student, endOfDay),
  );
  if (date === today || laterStudents.length === 0) {
    return [];
  }
  const counts = countAttendanceByStudent(sessions);
  return laterStudents.filter(
    student => getStudentCounts(counts, student.id).marked < sessions.length,
  );
}

function createNewSessionMarks(context: MarkingContext): MarksByStudentId {
  const lateJoiners = new Set(findLateJoiners(context));
  const marks = new Map<string, Mark>();
  for (const student of context.roster) {
    if (!hasLeftBy(student, context.date)) {
      const isNotCounted =
        lateJoiners.has(student) || isInEnrollmentGap(student, context.date);
      marks.set(student.id, isNotCounted ? 'notCounted' : 'absent');
    }
  }
  return marks;
}

function createSavedSessionMarks(
  session: Session,
  { roster, date, today }: MarkingContext,
): MarksByStudentId {
  const getSavedMark = createMarkLookup(session);
  const savedAt = Date.parse(session.updatedAt);
  const marks = new Map<string, Mark>();
  for (const student of roster) {
    const savedMark = getSavedMark(student.id);
    if (savedMark !== 'notCounted') {
      marks.set(student.id, savedMark);
    } else if (!hasLeftBy(student, date)) {
      const joinsToday = date === today && isAddedAfter(student, savedAt);
      marks.set(student.id, joinsToday ? 'absent' : 'notCounted');
    }
  }
  return marks;
}

/** The marks that `context.date` shows before the user changes any. */
export function createInitialMarks(context: MarkingContext): MarksByStudentId {
  const session = context.sessions.find(({ date }) => date === context.date);
  return session
    ? createSavedSessionMarks(session, context)
    : createNewSessionMarks(context);
}

/** Students added since `draft` was stored keep their initial marks. */
export function applyDraft(
  initialMarks: MarksByStudentId,
  draft: SessionDraft,
  roster: readonly Student[],
): MarksByStudentId {
  const getDraftMark = createMarkLookup(draft);
  const storedAt = Date.parse(draft.updatedAt);
  const marks = new Map(initialMarks);
  for (const student of roster) {
    const draftMark = getDraftMark(student.id);
    const isAddedSince =
      draftMark === 'notCounted' && isAddedAfter(student, storedAt);
    if (marks.has(student.id) && !isAddedSince) {
      marks.set(student.id, draftMark);
    }
  }
  return marks;
}
