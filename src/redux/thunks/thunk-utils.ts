import type { ClassGroup, Student } from '../../types/entities';
import { selectClassById } from '../selectors/classSelectors';
import { selectStudentById } from '../selectors/studentSelectors';
import type { ActionFactory, RootState, StoreThunk } from '../types';

export function createCommitThunk(createAction: ActionFactory): StoreThunk {
  return (_dispatch, _getState, commitAction) => commitAction(createAction);
}

export function requireClass(state: RootState, classId: string): ClassGroup {
  const classGroup = selectClassById(state, classId);
  if (!classGroup) {
    throw new Error(`No class has classId=${classId}`);
  }
  return classGroup;
}

export function requireStudent(state: RootState, studentId: string): Student {
  const student = selectStudentById(state, studentId);
  if (!student) {
    throw new Error(`No student has studentId=${studentId}`);
  }
  return student;
}
