import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';
import Chip from './Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  options: ReadonlyArray<ChipOption<Value>>;
  selectedValue: Value | null;
  onSelect(value: NoInfer<Value>): void;
}

export default function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): JSX.Element {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
