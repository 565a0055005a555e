import { useMemo, useState } from 'react';
import { useStudentSearch } from '../../hooks/useStudentSearch';
import type { MarksByStudentId } from '../../services/sessions/marking-service';
import type { Student } from '../../types/entities';
import type { MarkingDay } from './useMarkingDay';

export interface MarkingFilter {
  query: string;
  isAbsentOnly: boolean;
  visibleStudents: Student[];
  setQuery(query: string): void;
  toggleAbsentOnly(): void;
  clearFilter(): void;
}

export function useMarkingFilter({
  students,
  marksStore,
}: MarkingDay): MarkingFilter {
  const [query, setQuery] = useState('');
  // The absent filter uses the marks from when it was switched on, so a tapped
  // row keeps its position and a second tap cannot hit another student.
  const [marksSnapshot, setMarksSnapshot] = useState<MarksByStudentId | null>(
    null,
  );
  const { matchedStudents } = useStudentSearch(students, query);
  const visibleStudents = useMemo(
    () =>
      marksSnapshot
        ? matchedStudents.filter(({ id }) => marksSnapshot.get(id) === 'absent')
        : matchedStudents,
    [matchedStudents, marksSnapshot],
  );

  return {
    query,
    isAbsentOnly: marksSnapshot !== null,
    visibleStudents,
    setQuery,
    toggleAbsentOnly() {
      setMarksSnapshot(marksSnapshot ? null : marksStore.getMarks());
    },
    clearFilter() {
      setQuery('');
      setMarksSnapshot(null);
    },
  };
}
