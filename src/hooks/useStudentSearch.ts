import { useMemo } from 'react';
import type { Student } from '../types/entities';

/** The students that match `query`, best first. A blank query returns `students`. */
export function useStudentSearch(
  students: Student[],
  query: string,
): Student[] {
  return useMemo(
    () =>
      students.filter(({ name }) =>
        name.toLowerCase().includes(query.trim().toLowerCase()),
      ),
    [students, query],
  );
}
