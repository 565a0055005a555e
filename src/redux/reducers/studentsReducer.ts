import type { UnknownAction } from '@reduxjs/toolkit';
import type { Student } from '../../types/entities';
import {
  appendStudents,
  removeClass,
  removeStudent,
  replaceStudent,
} from '../actions';

export default function studentsReducer(
  students: Student[] = [],
  action: UnknownAction,
): Student[] {
  if (appendStudents.match(action)) {
    return [...students, ...action.payload];
  }
  if (replaceStudent.match(action)) {
    return students.map(student =>
      student.id === action.payload.id ? action.payload : student,
    );
  }
  if (removeStudent.match(action)) {
    return students.filter(({ id }) => id !== action.payload.id);
  }
  if (removeClass.match(action)) {
    return students.filter(({ classId }) => classId !== action.payload);
  }
  return students;
}
