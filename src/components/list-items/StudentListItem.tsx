import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MatchSpan } from '../../services/search/types';
import {
  formatFraction,
  formatPercent,
} from '../../services/sessions/statistics-format-service';
import {
  formatRollNumber,
  isEnrolled,
  ROLL_NUMBER_PREFIX,
} from '../../services/students/roster-service';
import { ROW_STYLE, SPACING } from '../../themes';
import type {
  AttendanceCounts,
  ClassGroup,
  Student,
} from '../../types/entities';
import { joinDetails } from '../../utils/text-utils';
import Avatar from '../badges/Avatar';
import Badge from '../badges/Badge';
import PercentBadge from '../badges/PercentBadge';
import PressableSurface from '../buttons/PressableSurface';
import DetailsText from '../texts/DetailsText';
import HighlightedText from '../texts/HighlightedText';
import ThemedText from '../texts/ThemedText';

interface StudentListItemProps {
  student: Student;
  counts: AttendanceCounts;
  /** Given in a list that covers several classes. Its name replaces the fraction. */
  classGroup?: ClassGroup;
  /** Given for a search result: the matches to highlight. */
  spans?: readonly MatchSpan[];
  onPress(studentId: string): void;
}

function StudentListItem({
  student,
  counts,
  classGroup,
  spans,
  onPress,
}: StudentListItemProps): JSX.Element {
  const { name, rollNo } = student;
  const fraction =
    counts.marked > 0 ? formatFraction(counts) : 'Not marked yet';
  const status = joinDetails(
    classGroup?.archived && 'Archived',
    spans && !isEnrolled(student) && 'Left',
  );
  const details = joinDetails(
    classGroup?.name,
    formatRollNumber(rollNo),
    fraction,
    status,
  );
  return (
    <PressableSurface
      aria-label={`${name}, ${details}, ${formatPercent(counts)}`}
      onPress={() => onPress(student.id)}
      style={styles.row}
    >
      <Avatar name={name} />
      <View style={styles.texts}>
        <ThemedText variant="label" numberOfLines={2}>
          <HighlightedText text={name} fieldName="name" spans={spans} />
        </ThemedText>
        <DetailsText
          spans={spans}
          details={[
            { text: classGroup?.name, fieldName: 'className' },
            { text: rollNo, fieldName: 'rollNo', prefix: ROLL_NUMBER_PREFIX },
            { text: classGroup ? null : fraction },
          ]}
        />
        {status !== '' && (
          <View style={styles.status}>
            <Badge
              label={status}
              tone={classGroup?.archived ? 'warning' : 'neutral'}
            />
          </View>
        )}
      </View>
      <PercentBadge counts={counts} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, paddingVertical: 10 },
  texts: { flex: 1 },
  status: { alignItems: 'flex-start', marginTop: SPACING.xs },
});

export default memo(StudentListItem);
