import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type JSX } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import {
  BaseModal,
  IconButton,
  ModalHeader,
  ThemedText,
} from '../../components';
import type { MarkedMonth } from '../../services/reports/marked-month-service';
import {
  getYear,
  listMonthsOfYear,
} from '../../services/reports/month-range-service';
import { SPACING } from '../../themes';
import type { LocalMonth } from '../../types/entities';
import MonthOption from './MonthOption';

interface MonthPickerModalProps {
  title: string;
  selectedMonth: LocalMonth;
  maximumMonth: LocalMonth;
  markedMonths: MarkedMonth[];
  /** Called after `onClose`. */
  onSelect(month: LocalMonth): void;
  onClose(): void;
}

export default function MonthPickerModal({
  title,
  selectedMonth,
  maximumMonth,
  markedMonths,
  onSelect,
  onClose,
}: MonthPickerModalProps): JSX.Element {
  const [year, setYear] = useState(getYear(selectedMonth));
  const dayCountsByMonth = new Map(
    markedMonths.map(({ month, dayCount }) => [month, dayCount]),
  );

  function showYear(nextYear: number): void {
    setYear(nextYear);
    AccessibilityInfo.announceForAccessibility(String(nextYear));
  }

  return (
    <BaseModal placement="bottom" onClose={onClose}>
      {closeModal => (
        <>
          <ModalHeader title={title} />
          <View style={styles.yearRow}>
            <IconButton
              icon={ChevronLeft}
              label="Previous year"
              onPress={() => showYear(year - 1)}
            />
            <ThemedText variant="heading">{year}</ThemedText>
            <IconButton
              icon={ChevronRight}
              label="Next year"
              isDisabled={year >= getYear(maximumMonth)}
              onPress={() => showYear(year + 1)}
            />
          </View>
          <View role="radiogroup" style={styles.grid}>
            {listMonthsOfYear(year).map(month => (
              <MonthOption
                key={month}
                month={month}
                dayCount={dayCountsByMonth.get(month) ?? 0}
                isSelected={month === selectedMonth}
                isDisabled={month > maximumMonth}
                onPress={() => closeModal(() => onSelect(month))}
              />
            ))}
          </View>
        </>
      )}
    </BaseModal>
  );
}

const styles = StyleSheet.create({
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
