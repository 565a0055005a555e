import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { JSX } from 'react';
import { MonthGrid, PillButton } from '../../components';
import { useCalendar } from '../../hooks/useCalendar';
import {
  countAttendanceByStudent,
  getStudentCounts,
} from '../../services/sessions/statistics-service';
import { formatMonthSummary } from '../../services/students/student-format-service';
import type { ClassGroup, Student } from '../../types/entities';
import { getMonthRange } from '../../utils/date-utils';

const LEGEND_ENTRIES = [
  { tone: 'success', label: 'Present' },
  { tone: 'danger', label: 'Absent' },
  { tone: 'neutral', label: 'Not marked' },
] as const;

interface StudentCalendarProps {
  classGroup: ClassGroup;
  student: Student;
}

export default function StudentCalendar({
  classGroup,
  student,
}: StudentCalendarProps): JSX.Element {
  const navigation = useNavigation();
  const calendar = useCalendar(classGroup, student);
  const { context, month } = calendar;
  const monthCounts = getStudentCounts(
    countAttendanceByStudent(context.sessions, getMonthRange(month)),
    student.id,
  );

  function openReport(): void {
    navigation.navigate('ExportReport', {
      classId: classGroup.id,
      studentId: student.id,
    });
  }

  return (
    <>
      <MonthGrid
        calendar={calendar}
        caption={formatMonthSummary(month, monthCounts)}
        indicator="letter"
        legendEntries={LEGEND_ENTRIES}
      />
      <PillButton
        variant="secondary"
        icon={FileText}
        label="Export PDF"
        onPress={openReport}
      />
    </>
  );
}
