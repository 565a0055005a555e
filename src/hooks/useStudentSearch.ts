import { useMemo } from 'react';
import { isBlankQuery } from '../services/search/search-service';
import { createStudentSearch } from '../services/search/student-search-service';
import type { MatchSpan } from '../services/search/types';
import type { Student } from '../types/entities';

interface StudentMatches {
  matchedStudents: Student[];
  spansByStudentId: ReadonlyMap<string, readonly MatchSpan[]>;
}

/** The students that match `query`, best first. A blank query matches all of them. */
export function useStudentSearch(
  students: Student[],
  query: string,
): StudentMatches {
  const searchStudents = useMemo(
    () => createStudentSearch(students),
    [students],
  );
  return useMemo(() => {
    const matches = searchStudents(query);
    return {
      matchedStudents: isBlankQuery(query)
        ? students
        : matches.map(({ item }) => item),
      spansByStudentId: new Map(
        matches.map(({ item, spans }) => [item.id, spans]),
      ),
    };
  }, [searchStudents, students, query]);
}
