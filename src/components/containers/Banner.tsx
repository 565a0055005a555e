import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { ROW_STYLE, SPACING, TONE_COLORS } from '../../themes';
import type { Tone } from '../../types/tones';
import TextButton from '../buttons/TextButton';
import ThemedIcon from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';
import Card from './Card';

interface BannerProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
  action?: { label: string; onPress(): void };
}

export default function Banner({
  icon,
  tone,
  message,
  action,
}: BannerProps): JSX.Element {
  const palette = usePalette();
  const { surface, text } = TONE_COLORS[tone];
  return (
    <Card style={[styles.banner, { backgroundColor: palette[surface] }]}>
      <ThemedIcon icon={icon} color={text} size={20} />
      <ThemedText
        variant="control"
        weight="medium"
        color={text}
        style={styles.message}
      >
        {message}
      </ThemedText>
      {action && <TextButton {...action} variant="control" color={text} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: ROW_STYLE,
  message: { flex: 1, paddingVertical: SPACING.md },
});
