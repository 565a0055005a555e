import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components';
import { SCREEN_GUTTER, SPACING } from '../../themes';
import type { LocalDate } from '../../types/entities';
import AbsentFilterChip from './AbsentFilterChip';
import DateButton from './DateButton';
import PresentCounter from './PresentCounter';
import type { MarkingDay } from './useMarkingDay';
import type { MarkingFilter } from './useMarkingFilter';

interface MarkingControlsProps {
  day: MarkingDay;
  filter: MarkingFilter;
  onSelectDate(date: LocalDate): void;
}

export default function MarkingControls({
  day,
  filter,
  onSelectDate,
}: MarkingControlsProps): JSX.Element {
  return (
    <View style={styles.controls}>
      <PresentCounter
        marksStore={day.marksStore}
        leading={
          <DateButton
            date={day.sessionKey.date}
            isDisabled={day.isReadOnly}
            onSelect={onSelectDate}
          />
        }
      />
      <View style={styles.filterRow}>
        <View style={styles.search}>
          <SearchField
            label="Name or roll no."
            query={filter.query}
            onChangeQuery={filter.setQuery}
          />
        </View>
        <AbsentFilterChip
          marksStore={day.marksStore}
          isSelected={filter.isAbsentOnly}
          onPress={filter.toggleAbsentOnly}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.sm,
  },
  filterRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});
