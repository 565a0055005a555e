import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import {
  excludeSessionKey,
  removeStudentMarks,
} from '../../services/sessions/session-record-service';
import type { SessionDraft } from '../../types/entities';
import {
  removeClass,
  removeDraft,
  removeSession,
  removeStudent,
  upsertDraft,
  upsertSession,
} from '../actions';

const removesDraft = isAnyOf(removeDraft, upsertSession, removeSession);

export default function draftsReducer(
  drafts: SessionDraft[] = [],
  action: UnknownAction,
): SessionDraft[] {
  if (upsertDraft.match(action)) {
    return [...excludeSessionKey(drafts, action.payload), action.payload];
  }
  if (removesDraft(action)) {
    return excludeSessionKey(drafts, action.payload);
  }
  if (removeStudent.match(action)) {
    return removeStudentMarks(drafts, action.payload);
  }
  if (removeClass.match(action)) {
    return drafts.filter(({ classId }) => classId !== action.payload);
  }
  return drafts;
}
