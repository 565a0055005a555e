import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedIcon, ThemedText } from '../../components';
import { SPACING, type ColorName } from '../../themes';

interface ClassCardDetailProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

export default function ClassCardDetail({
  icon,
  text,
  color = 'textSecondary',
}: ClassCardDetailProps): JSX.Element {
  return (
    <View style={styles.row}>
      <ThemedIcon icon={icon} color={color} size={14} />
      <ThemedText variant="caption" color={color} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
