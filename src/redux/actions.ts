import { createAction } from '@reduxjs/toolkit';
import type {
  ClassGroup,
  Register,
  Session,
  SessionDraft,
  SessionKey,
  Settings,
  Student,
} from '../types/entities';
import type { RootState } from './types';

export const upsertClass = createAction<ClassGroup>('classes/upsert');
export const removeClass = createAction<ClassGroup['id']>('classes/remove');

export const appendStudents = createAction<Student[]>('students/append');
export const replaceStudent = createAction<Student>('students/replace');
export const removeStudent = createAction<Student>('students/remove');

export const upsertSession = createAction<Session>('sessions/upsert');
export const removeSession = createAction<SessionKey>('sessions/remove');

export const upsertDraft = createAction<SessionDraft>('drafts/upsert');
export const removeDraft = createAction<SessionKey>('drafts/remove');

export const mergeSettings = createAction<Partial<Settings>>('settings/merge');

export const replaceRegister = createAction<Register>('root/replaceRegister');
export const rollBackState = createAction<RootState>('root/rollBackState');
