import { v4 as createUuid } from 'uuid';
import type { SessionFields, SessionKey } from '../../types/entities';
import { getCurrentTimestamp, getToday } from '../../utils/date-utils';
import {
  removeDraft,
  removeSession,
  upsertDraft,
  upsertSession,
} from '../actions';
import { selectSession } from '../selectors/sessionSelectors';
import { selectRoster } from '../selectors/studentSelectors';
import type { RootState, StoreThunk } from '../types';
import { createCommitThunk, requireClass } from './thunk-utils';

function assertClassIsActive(state: RootState, classId: string): void {
  if (requireClass(state, classId).archived) {
    throw new Error(`Class with classId=${classId} is archived`);
  }
}

/** Replaces the session of that class and date. With no student counted, removes it. */
export function saveSession(fields: SessionFields): StoreThunk {
  const { classId, date } = fields;
  return createCommitThunk(state => {
    assertClassIsActive(state, classId);
    const today = getToday();
    if (date > today) {
      throw new Error(`date=${date} is after today=${today}`);
    }

    const markedIdSet = new Set(fields.markedIds);
    const presentIdSet = new Set(fields.presentIds);
    const markedIds = selectRoster(state, classId)
      .map(({ id }) => id)
      .filter(id => markedIdSet.has(id));
    if (markedIds.length === 0) {
      return removeSession({ classId, date });
    }

    return upsertSession({
      id: selectSession(state, fields)?.id ?? createUuid(),
      classId,
      date,
      presentIds: markedIds.filter(id => presentIdSet.has(id)),
      markedIds,
      updatedAt: getCurrentTimestamp(),
    });
  });
}

export function deleteSession(key: SessionKey): StoreThunk {
  return createCommitThunk(state => {
    assertClassIsActive(state, key.classId);
    return removeSession(key);
  });
}

export function saveDraft(fields: SessionFields): StoreThunk {
  return createCommitThunk(state => {
    assertClassIsActive(state, fields.classId);
    return upsertDraft({ ...fields, updatedAt: getCurrentTimestamp() });
  });
}

export function deleteDraft(key: SessionKey): StoreThunk {
  return createCommitThunk(() => removeDraft(key));
}
