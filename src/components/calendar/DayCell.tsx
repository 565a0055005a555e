import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import type { DayStatus } from '../../services/sessions/calendar-service';
import {
  DISABLED_OPACITY,
  MAX_FIXED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  TONE_COLORS,
} from '../../themes';
import type { LocalDate } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';
import PressableSurface from '../buttons/PressableSurface';
import ThemedText from '../texts/ThemedText';
import ToneDot from './ToneDot';

const TILE_MARGIN = 2;

/** How a day shows its status: a dot, or a letter on a tinted tile. */
export type DayIndicator = 'dot' | 'letter';

interface DayCellProps {
  date: LocalDate;
  status: DayStatus;
  indicator: DayIndicator;
  isToday: boolean;
  isDisabled: boolean;
  onPress(date: LocalDate): void;
}

export default function DayCell({
  date,
  status: { description, tone, letter },
  indicator,
  isToday,
  isDisabled,
  onPress,
}: DayCellProps): JSX.Element {
  const palette = usePalette();
  const { surface, text } = TONE_COLORS[tone];
  const isMarked = tone !== 'neutral';
  const isTinted = isMarked && indicator === 'letter';
  return (
    <PressableSurface
      aria-label={`${formatDate(date, 'spokenDay')}, ${description}`}
      accessibilityHint={isToday ? 'Today' : undefined}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={[styles.cell, isDisabled && styles.disabled]}
    >
      <View
        style={[styles.tile, isTinted && { backgroundColor: palette[surface] }]}
      >
        {isToday && (
          <View style={[styles.outline, { borderColor: palette.text }]} />
        )}
        <ThemedText
          weight="medium"
          color={isTinted ? text : 'text'}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.number}
        >
          {formatDate(date, 'dayOfMonth')}
        </ThemedText>
        {isTinted && (
          <ThemedText
            weight="bold"
            color={text}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.letter}
          >
            {letter}
          </ThemedText>
        )}
        {indicator === 'dot' && (
          <View style={styles.dotSlot}>
            {isMarked && <ToneDot tone={tone} />}
          </View>
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE - 2 * TILE_MARGIN,
    margin: TILE_MARGIN,
    borderRadius: RADII.row,
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderRadius: RADII.row,
  },
  number: { fontSize: 15, lineHeight: 20 },
  letter: { fontSize: 11, lineHeight: 13 },
  // Also rendered without a dot, so that the numbers of a week are aligned.
  dotSlot: { justifyContent: 'center', height: 12 },
});
