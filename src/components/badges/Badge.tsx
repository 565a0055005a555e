import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import {
  MAX_FIXED_FONT_SCALE,
  RADII,
  SPACING,
  TONE_COLORS,
} from '../../themes';
import type { Tone } from '../../types/tones';
import ThemedIcon from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export default function Badge({ label, tone, icon }: BadgeProps): JSX.Element {
  const palette = usePalette();
  const { surface, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[surface] }]}>
      {icon && (
        <ThemedIcon icon={icon} color={text} size={14} strokeWidth={3} />
      )}
      <ThemedText
        variant="caption"
        weight="semiBold"
        color={text}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
});
