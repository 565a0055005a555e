import { useState } from 'react';
import { useStore } from 'react-redux';
import {
  selectClassSessions,
  selectDraft,
  selectRoster,
  selectSession,
  type RootState,
} from '../../redux';
import {
  applyDraft,
  createInitialMarks,
} from '../../services/sessions/initial-marks-service';
import type {
  ClassGroup,
  LocalDate,
  SessionKey,
  Student,
} from '../../types/entities';
import { getToday } from '../../utils/date-utils';
import { createMarksStore, type MarksStore } from './marks-store';

export interface MarkingDay {
  sessionKey: SessionKey;
  /** The students on the register on this date, in display order. */
  students: Student[];
  marksStore: MarksStore;
  isSaved: boolean;
  isReadOnly: boolean;
}

function createMarkingDay(
  state: RootState,
  { id: classId, archived }: ClassGroup,
  date: LocalDate,
): MarkingDay {
  const sessionKey = { classId, date };
  const roster = selectRoster(state, classId);
  const sessions = selectClassSessions(state, classId);
  const initialMarks = createInitialMarks({
    roster,
    sessions,
    date,
    today: getToday(),
  });
  const draft = archived ? undefined : selectDraft(state, sessionKey);
  return {
    sessionKey,
    students: roster.filter(({ id }) => initialMarks.has(id)),
    marksStore: createMarksStore(
      initialMarks,
      draft && applyDraft(initialMarks, draft, roster),
    ),
    isSaved: selectSession(state, sessionKey) !== undefined,
    isReadOnly: archived,
  };
}

/** Reads the day once, so that neither midnight nor a rolled-back save changes it. */
export function useMarkingDay(
  classGroup: ClassGroup,
  date: LocalDate,
): MarkingDay {
  const store = useStore<RootState>();
  const [day] = useState(() =>
    createMarkingDay(store.getState(), classGroup, date),
  );
  return day;
}
