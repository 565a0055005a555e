import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Card, ThemedText } from '../../components';
import { useStoreSelector } from '../../hooks/useStore';
import {
  selectClassSessions,
  selectEnrolledCount,
  selectLatestDraft,
  selectSession,
} from '../../redux';
import { PRESSED_OPACITY, SPACING } from '../../themes';
import type { ClassGroup, LocalDate } from '../../types/entities';
import { formatCount, joinDetails } from '../../utils/text-utils';
import { formatMarkingStatus } from './class-card-utils';
import ClassCardAction from './ClassCardAction';
import ClassCardDetail from './ClassCardDetail';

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
  const { id: classId, name, note, archived } = classGroup;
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
  const draftDate = useStoreSelector(state =>
    archived ? undefined : selectLatestDraft(state, classId)?.date,
  );
  const countText = formatCount(studentCount, 'student');
  const statusText = formatMarkingStatus(lastDate, draftDate, today);

  return (
    <Card accentColor={todaySession ? 'primary' : 'border'} style={styles.card}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={joinDetails(name, note, countText, statusText)}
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
        <View style={styles.details}>
          <ClassCardDetail icon={Users} text={countText} />
          <ClassCardDetail
            icon={CalendarDays}
            text={statusText}
            color={draftDate ? 'warningText' : undefined}
          />
        </View>
      </Pressable>
      <ClassCardAction
        classGroup={classGroup}
        today={today}
        todaySession={todaySession}
        draftDate={draftDate}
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
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
  },
});

export default memo(ClassCard);
