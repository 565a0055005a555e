import { createSelector } from '@reduxjs/toolkit';
import {
  isEnrolled,
  sortStudents,
} from '../../services/students/roster-service';
import type { Student } from '../../types/entities';
import { groupByKey } from '../../utils/array-utils';
import type { RootState } from '../types';

export const selectStudents = (state: RootState): Student[] => state.students;

const selectStudentsByClassId = createSelector(selectStudents, students =>
  groupByKey(students, student => student.classId),
);

const selectUnsortedRoster = createSelector(
  [selectStudentsByClassId, (_state: RootState, classId: string) => classId],
  (studentsByClassId, classId) => studentsByClassId.get(classId) ?? [],
);

/** The students of a class in display order, including those who have left. */
export const selectRoster = createSelector(selectUnsortedRoster, sortStudents);

/** Excludes students who have left. */
export const selectEnrolledCount = createSelector(
  selectUnsortedRoster,
  roster => roster.filter(isEnrolled).length,
);

export function selectStudentById(
  state: RootState,
  studentId: string | undefined,
): Student | undefined {
  return state.students.find(({ id }) => id === studentId);
}
