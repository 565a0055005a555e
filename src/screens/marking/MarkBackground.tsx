import type { JSX } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';
import { usePalette } from '../../hooks/usePalette';
import { RADII, type ColorName } from '../../themes';

interface MarkBackgroundProps {
  studentId: string;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Fills a row or tile, and animates a change of `color`. */
export default function MarkBackground({
  studentId,
  color,
  style,
}: MarkBackgroundProps): JSX.Element {
  const palette = usePalette();
  const transitionDuration = useAnimationDuration();
  const colorStyle = {
    backgroundColor: palette[color],
    transitionProperty: 'backgroundColor',
    transitionDuration,
  } as const;

  // The key remounts the view in a recycled item, so scrolling starts no transition.
  return (
    <Animated.View
      key={studentId}
      style={[styles.background, colorStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, borderRadius: RADII.row },
});
