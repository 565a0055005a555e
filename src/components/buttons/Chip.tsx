import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../themes';
import ThemedText from '../texts/ThemedText';
import PressableSurface from './PressableSurface';

interface ChipProps {
  label: string;
  isSelected: boolean;
  role?: 'checkbox' | 'radio';
  onPress(): void;
}

export default function Chip({
  label,
  isSelected,
  role = 'checkbox',
  onPress,
}: ChipProps): JSX.Element {
  const palette = usePalette();
  const isCompact = useIsCompact();
  const backgroundColor = isSelected ? palette.text : palette.surface;
  return (
    <PressableSurface
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          { backgroundColor },
        ]}
      >
        <ThemedText
          variant="control"
          color={isSelected ? 'background' : 'textSecondary'}
        >
          {label}
        </ThemedText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  compactPill: { paddingHorizontal: 10 },
});
