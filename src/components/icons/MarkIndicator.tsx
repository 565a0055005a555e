import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADII } from '../../themes';
import type { Mark } from '../../types/entities';
import ThemedIcon from './ThemedIcon';

interface MarkIndicatorProps {
  mark: Mark;
  size?: number;
}

export default function MarkIndicator({
  mark,
  size = 28,
}: MarkIndicatorProps): JSX.Element {
  const palette = usePalette();
  const iconSize = Math.round(size * 0.64);
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderColor: palette.outline },
        mark === 'present' && { backgroundColor: palette.primary },
        mark === 'absent' && styles.outlined,
      ]}
    >
      {mark === 'present' && (
        <ThemedIcon
          icon={Check}
          color="onPrimary"
          size={iconSize}
          strokeWidth={3}
        />
      )}
      {mark === 'notCounted' && (
        <ThemedIcon icon={Minus} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outlined: { borderWidth: 2 },
});
