import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { LocalMonth } from '../../types/entities';
import { addMonths, formatDate } from '../../utils/date-utils';
import IconButton from '../buttons/IconButton';
import ThemedText from '../texts/ThemedText';

interface MonthSwitcherProps {
  month: LocalMonth;
  maximumMonth: LocalMonth;
  onChange(month: LocalMonth): void;
}

export default function MonthSwitcher({
  month,
  maximumMonth,
  onChange,
}: MonthSwitcherProps): JSX.Element {
  function shiftMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    onChange(nextMonth);
    // Screen reader focus stays on the arrow, so the new title is announced.
    AccessibilityInfo.announceForAccessibility(
      formatDate(nextMonth, 'monthYear'),
    );
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        onPress={() => shiftMonth(-1)}
      />
      <ThemedText
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {formatDate(month, 'monthYear')}
      </ThemedText>
      <IconButton
        icon={ChevronRight}
        label="Next month"
        isDisabled={month >= maximumMonth}
        onPress={() => shiftMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
