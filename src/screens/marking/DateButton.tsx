import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableSurface, ThemedIcon, ThemedText } from '../../components';
import { useAdapters } from '../../hooks/useAdapters';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { usePalette } from '../../hooks/usePalette';
import {
  MAX_FIXED_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SMALL_ICON_SIZE,
  SPACING,
} from '../../themes';
import type { LocalDate } from '../../types/entities';
import { formatDate, formatShortDate } from '../../utils/date-utils';

interface DateButtonProps {
  date: LocalDate;
  isDisabled: boolean;
  onSelect(date: LocalDate): void;
}

export default function DateButton({
  date,
  isDisabled,
  onSelect,
}: DateButtonProps): JSX.Element {
  const { DatePicker } = useAdapters();
  const palette = usePalette();
  const today = useCurrentDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayName = date === today ? 'Today' : formatDate(date, 'shortWeekday');
  const label = `${dayName}, ${formatShortDate(date, today)}`;

  return (
    <View style={styles.shrinkable}>
      <PressableSurface
        aria-label={`Change date, ${label}`}
        disabled={isDisabled}
        onPress={() => setIsPickerOpen(true)}
        style={styles.touchTarget}
      >
        <View style={[styles.pill, { backgroundColor: palette.surface }]}>
          <ThemedIcon icon={CalendarDays} size={18} />
          <ThemedText
            variant="control"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.shrinkable}
          >
            {label}
          </ThemedText>
          {!isDisabled && (
            <ThemedIcon icon={ChevronDown} size={SMALL_ICON_SIZE} />
          )}
        </View>
      </PressableSurface>
      {isPickerOpen && (
        <DatePicker
          date={date}
          maximumDate={today}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.pill,
  },
});
