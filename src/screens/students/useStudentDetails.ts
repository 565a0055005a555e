import { useClassGroup, useStudent } from '../../hooks/useRecord';
import { useStoreSelector } from '../../hooks/useStore';
import { selectCountsByStudentId } from '../../redux';
import { getStudentCounts } from '../../services/sessions/statistics-service';
import type {
  AttendanceCounts,
  ClassGroup,
  Student,
} from '../../types/entities';

interface StudentDetails {
  student: Student;
  classGroup: ClassGroup;
  counts: AttendanceCounts;
}

export function useStudentDetails(studentId: string): StudentDetails {
  const student = useStudent(studentId);
  const classGroup = useClassGroup(student.classId);
  const counts = useStoreSelector(state =>
    getStudentCounts(selectCountsByStudentId(state, classGroup.id), studentId),
  );
  return { student, classGroup, counts };
}
