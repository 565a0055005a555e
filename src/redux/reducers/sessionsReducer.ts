import type { UnknownAction } from '@reduxjs/toolkit';
import {
  excludeSessionKey,
  removeStudentMarks,
} from '../../services/sessions/session-record-service';
import type { Session } from '../../types/entities';
import {
  removeClass,
  removeSession,
  removeStudent,
  upsertSession,
} from '../actions';

export default function sessionsReducer(
  sessions: Session[] = [],
  action: UnknownAction,
): Session[] {
  if (upsertSession.match(action)) {
    return [...excludeSessionKey(sessions, action.payload), action.payload];
  }
  if (removeSession.match(action)) {
    return excludeSessionKey(sessions, action.payload);
  }
  if (removeStudent.match(action)) {
    return removeStudentMarks(sessions, action.payload);
  }
  if (removeClass.match(action)) {
    return sessions.filter(({ classId }) => classId !== action.payload);
  }
  return sessions;
}
