import type { JSX } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_GUTTER, SPACING } from '../../themes';
import Chip from './Chip';

interface ChipOption<Value> {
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
    <ScrollView
      horizontal
      role="radiogroup"
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutters, so that overflowing chips reach the screen edge.
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
