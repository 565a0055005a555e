import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADII, TONE_COLORS } from '../../themes';
import type { Tone } from '../../types/tones';

interface ToneDotProps {
  tone: Tone;
}

export default function ToneDot({ tone }: ToneDotProps): JSX.Element {
  const palette = usePalette();
  const backgroundColor = palette[TONE_COLORS[tone].accent];
  return <View style={[styles.dot, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
