import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { ThemedText } from '../../components';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';
import { usePalette } from '../../hooks/usePalette';
import { countMarks } from '../../services/sessions/marking-service';
import { calculatePercent } from '../../services/sessions/statistics-service';
import { MAX_FIXED_FONT_SCALE, RADII, SPACING } from '../../themes';
import { useMarksSelector, type MarksStore } from './marks-store';

interface PresentCounterProps {
  marksStore: MarksStore;
  /** Shares the row with the count. */
  leading: ReactNode;
}

export default function PresentCounter({
  marksStore,
  leading,
}: PresentCounterProps): JSX.Element {
  const palette = usePalette();
  const transitionDuration = useAnimationDuration();
  const present = useMarksSelector(
    marksStore,
    marks => countMarks(marks).present,
  );
  const marked = useMarksSelector(
    marksStore,
    marks => countMarks(marks).marked,
  );
  const fillStyle = {
    width: `${calculatePercent({ present, marked }) ?? 0}%`,
    backgroundColor: palette.primary,
    transitionProperty: 'width',
    transitionDuration,
  } as const;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {leading}
        {marked > 0 && (
          <ThemedText
            aria-label={`${present} of ${marked} present`}
            aria-live="polite"
            variant="display"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {present}
            <ThemedText
              variant="display"
              weight="semiBold"
              color="textSecondary"
              style={styles.total}
            >
              /{marked}
            </ThemedText>
          </ThemedText>
        )}
      </View>
      <View style={[styles.bar, { backgroundColor: palette.border }]}>
        <Animated.View style={[styles.bar, fillStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  total: { fontSize: 17 },
  bar: { height: 6, borderRadius: RADII.pill },
});
