import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, PressableSurface, ThemedText } from '../../components';
import { useClassTitle } from '../../hooks/useClassTitle';
import { usePalette } from '../../hooks/usePalette';
import { formatFraction } from '../../services/sessions/statistics-format-service';
import { sumSessionCounts } from '../../services/sessions/statistics-service';
import {
  MAX_FIXED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../themes';
import type { ClassGroup, LocalDate, Session } from '../../types/entities';

interface ClassCardActionProps {
  classGroup: ClassGroup;
  today: LocalDate;
  todaySession: Session | undefined;
  draftDate: LocalDate | undefined;
  hasStudents: boolean;
}

/** Continue for a draft, today's count once marked, and otherwise Mark. */
export default function ClassCardAction({
  classGroup,
  today,
  todaySession,
  draftDate,
  hasStudents,
}: ClassCardActionProps): JSX.Element | null {
  const { id: classId, archived } = classGroup;
  const classTitle = useClassTitle(classGroup);
  const navigation = useNavigation();
  const palette = usePalette();

  function openMarking(): void {
    navigation.navigate('MarkAttendance', {
      classId,
      date: draftDate ?? today,
    });
  }

  if (archived) {
    return <Badge icon={Archive} label="Archived" tone="warning" />;
  }

  if (todaySession && !draftDate) {
    const fraction = formatFraction(sumSessionCounts([todaySession]));
    return (
      <PressableSurface
        aria-label={`Edit today in ${classTitle}, ${fraction} present`}
        onPress={openMarking}
        style={styles.touchTarget}
      >
        <Badge icon={Check} label={fraction} tone="success" />
      </PressableSurface>
    );
  }

  if (!hasStudents) {
    return null;
  }

  const label = draftDate ? 'Continue' : 'Mark';
  return (
    <PressableSurface
      aria-label={`${label} ${classTitle}`}
      onPress={openMarking}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, { backgroundColor: palette.primary }]}>
        <ThemedText
          variant="control"
          color="onPrimary"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {label}
        </ThemedText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.pill,
  },
});
