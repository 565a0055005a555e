import { createSelector } from '@reduxjs/toolkit';
import { hasSessionKey } from '../../services/sessions/session-record-service';
import { countAttendanceByStudent } from '../../services/sessions/statistics-service';
import type { Session, SessionDraft, SessionKey } from '../../types/entities';
import { groupByKey } from '../../utils/array-utils';
import type { RootState } from '../types';

const selectSessionsByClassId = createSelector(
  (state: RootState) => state.sessions,
  sessions => groupByKey(sessions, session => session.classId),
);

/** The sessions of a class, oldest first. */
export const selectClassSessions = createSelector(
  [selectSessionsByClassId, (_state: RootState, classId: string) => classId],
  (sessionsByClassId, classId) =>
    [...(sessionsByClassId.get(classId) ?? [])].sort((first, second) =>
      first.date < second.date ? -1 : 1,
    ),
);

export const selectCountsByStudentId = createSelector(
  selectClassSessions,
  sessions => countAttendanceByStudent(sessions),
);

export function selectSession(
  state: RootState,
  { classId, date }: SessionKey,
): Session | undefined {
  return selectClassSessions(state, classId).find(
    session => session.date === date,
  );
}

export function selectDraft(
  state: RootState,
  key: SessionKey,
): SessionDraft | undefined {
  return state.drafts.find(draft => hasSessionKey(draft, key));
}

export function selectLatestDraft(
  state: RootState,
  classId: string,
): SessionDraft | undefined {
  return state.drafts.filter(draft => draft.classId === classId).at(-1);
}
