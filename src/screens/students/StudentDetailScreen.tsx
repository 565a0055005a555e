import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import {
  ScreenContainer,
  ScreenHeader,
  ScreenScrollView,
  StatisticsCard,
} from '../../components';
import { useClassTitle } from '../../hooks/useClassTitle';
import { formatRollNumber } from '../../services/students/roster-service';
import type { ScreenProps } from '../../types/routes';
import { joinDetails } from '../../utils/text-utils';
import ArchivedBanner from '../classes/ArchivedBanner';
import AttendanceRing from './AttendanceRing';
import StudentBanner from './StudentBanner';
import StudentCalendar from './StudentCalendar';
import { useStudentDetails } from './useStudentDetails';

export default function StudentDetailScreen({
  navigation,
  route,
}: ScreenProps<'StudentDetail'>): JSX.Element {
  const { studentId } = route.params;
  const { student, classGroup, counts } = useStudentDetails(studentId);
  const classTitle = useClassTitle(classGroup);

  return (
    <ScreenContainer>
      <ScreenHeader
        title={student.name}
        subtitle={joinDetails(classTitle, formatRollNumber(student.rollNo))}
        actions={[
          {
            icon: Pencil,
            label: 'Edit student',
            onPress: () => navigation.navigate('EditStudent', { studentId }),
          },
        ]}
      />
      <ScreenScrollView>
        <AttendanceRing counts={counts} />
        {classGroup.archived && <ArchivedBanner classGroup={classGroup} />}
        <StudentBanner
          student={student}
          counts={counts}
          isArchived={classGroup.archived}
        />
        <StatisticsCard
          statistics={[
            { label: 'Present', value: counts.present },
            { label: 'Absent', value: counts.marked - counts.present },
            { label: 'Marked', value: counts.marked },
          ]}
        />
        <StudentCalendar classGroup={classGroup} student={student} />
      </ScreenScrollView>
    </ScreenContainer>
  );
}
