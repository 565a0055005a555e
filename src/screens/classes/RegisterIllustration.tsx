import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkIndicator } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import { RADII, ROW_STYLE, SPACING } from '../../themes';

const ROWS = [
  { mark: 'present', surface: 'successSurface', nameWidth: 96 },
  { mark: 'present', surface: 'successSurface', nameWidth: 72 },
  { mark: 'absent', surface: 'surface', nameWidth: 88 },
] as const;

export default function RegisterIllustration(): JSX.Element {
  const palette = usePalette();
  const shapeStyle = [styles.shape, { backgroundColor: palette.outline }];
  return (
    <View aria-hidden style={styles.rows}>
      {ROWS.map(({ mark, surface, nameWidth }) => (
        <View
          key={nameWidth}
          style={[styles.row, { backgroundColor: palette[surface] }]}
        >
          <View style={[shapeStyle, styles.avatar]} />
          <View style={[shapeStyle, styles.name, { width: nameWidth }]} />
          <MarkIndicator mark={mark} size={22} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm, width: 210 },
  row: {
    ...ROW_STYLE,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.row,
  },
  shape: { borderRadius: RADII.pill, opacity: 0.35 },
  avatar: { width: 22, height: 22 },
  name: { height: 8, marginRight: 'auto' },
});
