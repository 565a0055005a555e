import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, type ColorName } from '../../themes';
import ThemedIcon from '../icons/ThemedIcon';
import PressableSurface from './PressableSurface';

export interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress(): void;
}

export default function IconButton({
  icon,
  label,
  color,
  isDisabled = false,
  onPress,
}: IconButtonProps): JSX.Element {
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <ThemedIcon icon={icon} color={color} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
