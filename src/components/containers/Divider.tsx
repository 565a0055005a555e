import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

/** A horizontal line in a column, or a vertical line in a row. */
export default function Divider(): JSX.Element {
  const palette = usePalette();
  return <View style={[styles.line, { backgroundColor: palette.border }]} />;
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', minWidth: 1, minHeight: 1 },
});
