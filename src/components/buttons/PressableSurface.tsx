import type { JSX } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '../../themes';

interface PressableSurfaceProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a Pressable with a role and a pressed state. */
export default function PressableSurface({
  role = 'button',
  style,
  ...pressableProps
}: PressableSurfaceProps): JSX.Element {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
