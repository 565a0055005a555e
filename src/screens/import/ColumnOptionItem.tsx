import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  MarkIndicator,
  PressableSurface,
  ThemedText,
} from '../../components';
import { ROW_STYLE, SPACING } from '../../themes';

interface ColumnOptionItemProps {
  role: 'checkbox' | 'radio';
  label: string;
  description: string;
  isSelected: boolean;
  /** The one-based position among several selected columns. */
  ordinal?: number;
  onPress(): void;
}

export default function ColumnOptionItem({
  role,
  label,
  description,
  isSelected,
  ordinal,
  onPress,
}: ColumnOptionItemProps): JSX.Element {
  return (
    <PressableSurface
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <ThemedText variant="label" numberOfLines={2}>
          {label}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary" numberOfLines={1}>
          {description}
        </ThemedText>
      </View>
      {isSelected && ordinal !== undefined && (
        <Badge label={`Part ${ordinal}`} tone="success" />
      )}
      <MarkIndicator mark={isSelected ? 'present' : 'absent'} size={24} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
