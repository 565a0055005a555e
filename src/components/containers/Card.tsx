import type { JSX } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADII, SPACING, type ColorName } from '../../themes';

interface CardProps extends ViewProps {
  /** Draws an accent bar on the leading edge. */
  accentColor?: ColorName;
}

export default function Card({
  accentColor,
  style,
  children,
  ...viewProps
}: CardProps): JSX.Element {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: palette.surface }, style]}
    >
      {accentColor && (
        <View
          style={[styles.accent, { backgroundColor: palette[accentColor] }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  accent: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
});
