import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type ColorName, type TextVariant } from '../../themes';
import ThemedText from '../texts/ThemedText';
import PressableSurface from './PressableSurface';

interface TextButtonProps {
  label: string;
  color?: ColorName;
  variant?: TextVariant;
  onPress(): void;
}

export default function TextButton({
  label,
  color = 'successText',
  variant = 'label',
  onPress,
}: TextButtonProps): JSX.Element {
  return (
    <PressableSurface
      aria-label={label}
      // In a toast, the swipe handler would cancel a tap that moves by 2 dp.
      cancelable={false}
      onPress={onPress}
      style={styles.button}
    >
      <ThemedText variant={variant} color={color} align="center">
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
