import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { replaceRegister, rollBackState } from '../actions';
import type { RootState } from '../types';
import classesReducer from './classesReducer';
import draftsReducer from './draftsReducer';
import sessionsReducer from './sessionsReducer';
import settingsReducer, { DEFAULT_SETTINGS } from './settingsReducer';
import studentsReducer from './studentsReducer';

export const EMPTY_STATE: RootState = {
  classes: [],
  students: [],
  sessions: [],
  drafts: [],
  settings: DEFAULT_SETTINGS,
};

// These are plain reducers because createSlice uses Immer, which would traverse
// every student id of every session to freeze it.
const combinedReducer = combineReducers({
  classes: classesReducer,
  students: studentsReducer,
  sessions: sessionsReducer,
  drafts: draftsReducer,
  settings: settingsReducer,
});

export default function rootReducer(
  state: RootState = EMPTY_STATE,
  action: UnknownAction,
): RootState {
  if (rollBackState.match(action)) {
    return action.payload;
  }
  if (replaceRegister.match(action)) {
    const { classes, students, sessions } = action.payload;
    return { ...state, classes, students, sessions, drafts: [] };
  }
  return combinedReducer(state, action);
}
