import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { Card, MonthGrid, TextButton, ThemedText } from '../../components';
import { useCalendar } from '../../hooks/useCalendar';
import {
  countAttendanceByStudent,
  getStudentCounts,
} from '../../services/sessions/statistics-service';
import { formatMonthSummary } from '../../services/students/student-format-service';
import { SPACING } from '../../themes';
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
        indicator="letter"
        legendEntries={LEGEND_ENTRIES}
      />
      <Card style={styles.card}>
        <ThemedText variant="control" weight="medium" style={styles.summary}>
          {formatMonthSummary(month, monthCounts)}
        </ThemedText>
        <TextButton variant="control" label="Export PDF" onPress={openReport} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1, paddingVertical: SPACING.sm },
});
