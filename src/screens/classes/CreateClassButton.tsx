import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PressableSurface, ThemedIcon } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import { RADII, SCREEN_GUTTER } from '../../themes';

const BUTTON_SIZE = 60;

/** The space that a list needs after its last item to clear the button. */
export const CREATE_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SCREEN_GUTTER;

interface CreateClassButtonProps {
  onPress(): void;
}

export default function CreateClassButton({
  onPress,
}: CreateClassButtonProps): JSX.Element {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <PressableSurface
      aria-label="Create class"
      onPress={onPress}
      style={[
        styles.button,
        {
          bottom: bottom + SCREEN_GUTTER,
          backgroundColor: palette.primary,
          boxShadow: `0 4px 12px ${palette.shadow}`,
        },
      ]}
    >
      <ThemedIcon icon={Plus} color="onPrimary" size={28} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_GUTTER,
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADII.pill,
  },
});
