import { useNavigation } from '@react-navigation/native';
import { memo, type JSX } from 'react';
import { Keyboard } from 'react-native';
import { StudentListItem } from '../../components';
import { useStoreSelector } from '../../hooks/useStore';
import { selectClassById, selectCountsByStudentId } from '../../redux';
import type { SearchMatch } from '../../services/search/types';
import { getStudentCounts } from '../../services/sessions/statistics-service';
import type { Student } from '../../types/entities';

interface StudentResultProps {
  match: SearchMatch<Student>;
}

/** Selects its own counts, so attendance is totalled only for the classes of mounted rows. */
function StudentResult({
  match: { item: student, spans },
}: StudentResultProps): JSX.Element {
  const navigation = useNavigation();
  const classGroup = useStoreSelector(state =>
    selectClassById(state, student.classId),
  );
  const counts = useStoreSelector(state =>
    selectCountsByStudentId(state, student.classId),
  );

  function openStudent(studentId: string): void {
    Keyboard.dismiss();
    navigation.navigate('StudentDetail', { studentId });
  }

  return (
    <StudentListItem
      student={student}
      counts={getStudentCounts(counts, student.id)}
      classGroup={classGroup}
      spans={spans}
      onPress={openStudent}
    />
  );
}

export default memo(StudentResult);
