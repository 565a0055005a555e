import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADII, TONE_COLORS } from '../../themes';
import type { Tone } from '../../types/tones';
import ThemedIcon from './ThemedIcon';

const ICON_SCALE = 0.46;

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export default function IconCircle({
  icon,
  tone = 'neutral',
  size = 88,
}: IconCircleProps): JSX.Element {
  const palette = usePalette();
  const { surface, text } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: palette[surface] },
      ]}
    >
      <ThemedIcon
        icon={icon}
        color={text}
        size={Math.round(size * ICON_SCALE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    borderRadius: RADII.pill,
  },
});
