import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Card, ThemedIcon, ThemedText } from '../../components';
import { useStoreSelector } from '../../hooks/useStore';
import {
  selectClassSessions,
  selectEnrolledCount,
  selectSession,
} from '../../redux';
import { PRESSED_OPACITY, SPACING } from '../../themes';
import type { ClassGroup, LocalDate } from '../../types/entities';
import { formatRelativeDate } from '../../utils/date-utils';
import { formatCount, joinDetails } from '../../utils/text-utils';
import ClassCardAction from './ClassCardAction';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Class options' }];

interface ClassCardProps {
  classGroup: ClassGroup;
  today: LocalDate;
  onOpenMenu(classGroup: ClassGroup): void;
}

function ClassCard({
  classGroup,
  today,
  onOpenMenu,
}: ClassCardProps): JSX.Element {
  const { id: classId, name, note } = classGroup;
  const navigation = useNavigation();
  const studentCount = useStoreSelector(state =>
    selectEnrolledCount(state, classId),
  );
  const lastDate = useStoreSelector(
    state => selectClassSessions(state, classId).at(-1)?.date,
  );
  const todaySession = useStoreSelector(state =>
    selectSession(state, { classId, date: today }),
  );
  const details = joinDetails(
    formatCount(studentCount, 'student'),
    lastDate
      ? `Marked ${formatRelativeDate(lastDate, today)}`
      : 'Not marked yet',
  );

  return (
    <Card accentColor={todaySession ? 'primary' : 'border'} style={styles.card}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={joinDetails(name, note, details)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onOpenMenu(classGroup)}
        onLongPress={() => onOpenMenu(classGroup)}
        onPress={() => navigation.navigate('ClassDetail', { classId })}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <ThemedText variant="heading" numberOfLines={2}>
          {name}
        </ThemedText>
        {note ? (
          <ThemedText variant="caption" color="textSecondary" numberOfLines={2}>
            {note}
          </ThemedText>
        ) : null}
        <View style={styles.detailsRow}>
          <ThemedIcon icon={Users} color="textSecondary" size={14} />
          <ThemedText
            variant="caption"
            color="textSecondary"
            style={styles.details}
          >
            {details}
          </ThemedText>
        </View>
      </Pressable>
      <ClassCardAction
        classGroup={classGroup}
        today={today}
        todaySession={todaySession}
        hasStudents={studentCount > 0}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.md,
    paddingLeft: 0,
  },
  summary: {
    flex: 1,
    paddingVertical: 15,
    paddingLeft: 21,
    paddingRight: SPACING.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  detailsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.sm,
  },
  details: { flex: 1 },
});

export default memo(ClassCard);
