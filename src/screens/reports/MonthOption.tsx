import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { PressableSurface, ThemedText } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import { BUTTON_HEIGHT, DISABLED_OPACITY, RADII } from '../../themes';
import type { LocalMonth } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';
import { formatCount } from '../../utils/text-utils';

interface MonthOptionProps {
  month: LocalMonth;
  /** The number of marked days. */
  dayCount: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export default function MonthOption({
  month,
  dayCount,
  isSelected,
  isDisabled,
  onPress,
}: MonthOptionProps): JSX.Element {
  const palette = usePalette();
  const backgroundColor = isSelected ? palette.primary : palette.surface;
  const dayCountLabel = formatCount(dayCount, 'day');
  return (
    <PressableSurface
      role="radio"
      aria-label={`${formatDate(month, 'monthYear')}, ${dayCountLabel} marked`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        isDisabled ? styles.disabled : { backgroundColor },
      ]}
    >
      <ThemedText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
        {formatDate(month, 'shortMonth')}
      </ThemedText>
      {dayCount > 0 && (
        <ThemedText
          variant="footnote"
          color={isSelected ? 'onPrimary' : 'successText'}
          align="center"
        >
          {dayCountLabel}
        </ThemedText>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADII.row,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
