import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type JSX } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SMALL_ICON_SIZE, TONE_COLORS } from '../../themes';
import type { Tone } from '../../types/tones';
import ThemedIcon from '../icons/ThemedIcon';
import ThemedText from './ThemedText';

interface StatusMessageProps {
  icon: LucideIcon;
  tone: Tone;
  message: string;
}

/** An inline result or error, announced to screen readers when it changes. */
export default function StatusMessage({
  icon,
  tone,
  message,
}: StatusMessageProps): JSX.Element {
  const color = TONE_COLORS[tone].text;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row}>
      <ThemedIcon icon={icon} color={color} size={SMALL_ICON_SIZE} />
      <ThemedText variant="caption" color={color} style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
