import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII, ROW_STYLE } from '../../themes';
import PressableSurface from '../buttons/PressableSurface';
import ThemedText from '../texts/ThemedText';

const THUMB_OFFSET = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is one switch, so its label is part of the touch target. */
export default function SwitchRow({
  label,
  description,
  isChecked,
  onChange,
}: SwitchRowProps): JSX.Element {
  const palette = usePalette();
  const transitionDuration = useAnimationDuration();
  const trackColor = isChecked ? palette.primary : palette.outline;
  const thumbStyle = {
    backgroundColor: palette.switchThumb,
    transform: [{ translateX: isChecked ? THUMB_OFFSET : 0 }],
    transitionProperty: 'transform',
    transitionDuration,
  } as const;

  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <ThemedText>{label}</ThemedText>
        {description !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {description}
          </ThemedText>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, minHeight: MIN_TOUCH_SIZE, paddingVertical: 10 },
  texts: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});
