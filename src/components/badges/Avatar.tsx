import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { RADII } from '../../themes';
import { getInitials } from '../../utils/text-utils';
import ThemedText from '../texts/ThemedText';

interface AvatarProps {
  name: string;
}

export default function Avatar({ name }: AvatarProps): JSX.Element {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.circle, { backgroundColor: palette.surface }]}
    >
      <ThemedText
        variant="control"
        color="textSecondary"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
  },
});
