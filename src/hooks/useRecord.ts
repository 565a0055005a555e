import { useState } from 'react';
import { selectClassById, selectStudentById, type RootState } from '../redux';
import type { ClassGroup, Student } from '../types/entities';
import { useStoreSelector } from './useStore';

/** Keeps returning a deleted record, because its screen renders until it is popped. */
function useRecord<Entity>(
  selectById: (state: RootState, id: string) => Entity | undefined,
  id: string,
): Entity {
  const record = useStoreSelector(state => selectById(state, id));
  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) {
    setLastRecord(record);
  }
  if (!lastRecord) {
    throw new Error(`${selectById.name} found no record for id=${id}`);
  }
  return record ?? lastRecord;
}

export function useClassGroup(classId: string): ClassGroup {
  return useRecord(selectClassById, classId);
}

export function useStudent(studentId: string): Student {
  return useRecord(selectStudentById, studentId);
}
