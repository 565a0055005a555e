import { v4 as createUuid } from 'uuid';
import { MAX_STUDENTS_PER_CLASS } from '../../constants/limits';
import {
  reenrollStudent,
  withdrawStudent,
} from '../../services/students/enrollment-service';
import type { StudentFields } from '../../types/entities';
import { getCurrentTimestamp, getToday } from '../../utils/date-utils';
import { appendStudents, removeStudent, replaceStudent } from '../actions';
import { selectRoster } from '../selectors/studentSelectors';
import type { StoreThunk } from '../types';
import { createCommitThunk, requireClass, requireStudent } from './thunk-utils';

/** Adds every student in one write, or none if the class would exceed its limit. */
export function createStudents(
  classId: string,
  newStudents: readonly StudentFields[],
): StoreThunk {
  return createCommitThunk(state => {
    requireClass(state, classId);
    const roster = selectRoster(state, classId);
    const studentCount = roster.length + newStudents.length;
    if (studentCount > MAX_STUDENTS_PER_CLASS) {
      throw new Error(
        `studentCount=${studentCount} exceeds ${MAX_STUDENTS_PER_CLASS} for classId=${classId}`,
      );
    }

    const firstOrder = Math.max(-1, ...roster.map(({ order }) => order)) + 1;
    const createdAt = getCurrentTimestamp();
    return appendStudents(
      newStudents.map(({ name, rollNo }, index) => ({
        id: createUuid(),
        classId,
        name,
        rollNo,
        createdAt,
        order: firstOrder + index,
      })),
    );
  });
}

export function updateStudent(
  studentId: string,
  { name, rollNo, hasLeft }: StudentFields & { hasLeft: boolean },
): StoreThunk {
  return createCommitThunk(state => {
    const student = { ...requireStudent(state, studentId), name, rollNo };
    const today = getToday();
    return replaceStudent(
      hasLeft
        ? withdrawStudent(student, today)
        : reenrollStudent(student, today),
    );
  });
}

/** Also deletes the student's marks, and any session that has no other student. */
export function deleteStudent(studentId: string): StoreThunk {
  return createCommitThunk(state =>
    removeStudent(requireStudent(state, studentId)),
  );
}
