import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatFraction,
  formatPercent,
} from '../../services/sessions/statistics-format-service';
import { formatRollNumber } from '../../services/students/roster-service';
import { SPACING } from '../../themes';
import type { AttendanceCounts, Student } from '../../types/entities';
import { joinDetails } from '../../utils/text-utils';
import Avatar from '../badges/Avatar';
import PercentBadge from '../badges/PercentBadge';
import PressableSurface from '../buttons/PressableSurface';
import ThemedText from '../texts/ThemedText';

interface StudentListItemProps {
  student: Student;
  counts: AttendanceCounts;
  onPress(studentId: string): void;
}

function StudentListItem({
  student,
  counts,
  onPress,
}: StudentListItemProps): JSX.Element {
  const details = joinDetails(
    formatRollNumber(student.rollNo),
    counts.marked > 0 ? formatFraction(counts) : 'Not marked yet',
  );
  return (
    <PressableSurface
      aria-label={`${student.name}, ${details}, ${formatPercent(counts)}`}
      onPress={() => onPress(student.id)}
      style={styles.row}
    >
      <Avatar name={student.name} />
      <View style={styles.texts}>
        <ThemedText variant="label" numberOfLines={2}>
          {student.name}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {details}
        </ThemedText>
      </View>
      <PercentBadge counts={counts} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});

export default memo(StudentListItem);
