import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PressableSurface,
  SectionLabel,
  ThemedIcon,
  ThemedText,
} from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePalette } from '../../hooks/usePalette';
import type { MarkedMonth } from '../../services/reports/marked-month-service';
import {
  setRangeBound,
  type MonthRange,
} from '../../services/reports/month-range-service';
import { MIN_TOUCH_SIZE, RADII, SMALL_ICON_SIZE, SPACING } from '../../themes';
import type { LocalMonth } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';
import MonthPickerModal from './MonthPickerModal';

const FIELDS = [
  {
    bound: 'startMonth',
    label: 'From',
    pickerTitle: 'First month of the report',
  },
  { bound: 'endMonth', label: 'To', pickerTitle: 'Last month of the report' },
] as const;

interface MonthRangeFieldsProps {
  range: MonthRange;
  maximumMonth: LocalMonth;
  markedMonths: MarkedMonth[];
  onChange(range: MonthRange): void;
}

export default function MonthRangeFields({
  range,
  maximumMonth,
  markedMonths,
  onChange,
}: MonthRangeFieldsProps): JSX.Element {
  const palette = usePalette();
  const monthFormat = useIsCompact() ? 'shortMonthYear' : 'monthYear';
  const [openField, setOpenField] = useState<(typeof FIELDS)[number] | null>(
    null,
  );

  return (
    <>
      <View style={styles.row}>
        {FIELDS.map(field => (
          <View key={field.bound} style={styles.field}>
            <SectionLabel aria-hidden>{field.label}</SectionLabel>
            <PressableSurface
              aria-label={`${field.label}, ${formatDate(range[field.bound], 'monthYear')}`}
              onPress={() => setOpenField(field)}
              style={[styles.button, { backgroundColor: palette.surface }]}
            >
              <ThemedText variant="label" style={styles.value}>
                {formatDate(range[field.bound], monthFormat)}
              </ThemedText>
              <ThemedIcon icon={ChevronDown} size={SMALL_ICON_SIZE} />
            </PressableSurface>
          </View>
        ))}
      </View>
      {openField && (
        <MonthPickerModal
          title={openField.pickerTitle}
          selectedMonth={range[openField.bound]}
          maximumMonth={maximumMonth}
          markedMonths={markedMonths}
          onSelect={month =>
            onChange(setRangeBound(range, openField.bound, month))
          }
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1, gap: 6 },
  button: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.row,
  },
  value: { flex: 1 },
});
