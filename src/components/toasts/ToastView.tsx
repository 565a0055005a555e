import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import {
  MAX_CONTENT_WIDTH,
  RADII,
  ROW_STYLE,
  SCREEN_GUTTER,
  SPACING,
} from '../../themes';
import { hideToast, type ToastContent } from '../../utils/toast-utils';
import TextButton from '../buttons/TextButton';
import ThemedIcon from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';

export default function ToastView({
  message,
  isError,
  action,
}: ToastContent): JSX.Element {
  const palette = usePalette();
  const backgroundColor = isError ? palette.dangerText : palette.text;

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={styles.container}>
      <View style={[styles.toast, { backgroundColor }]}>
        <View role="alert" style={styles.content}>
          {isError && <ThemedIcon icon={CircleAlert} color="background" />}
          <ThemedText
            color="background"
            numberOfLines={action ? 1 : 3}
            style={styles.message}
          >
            {message}
          </ThemedText>
        </View>
        {action && (
          <TextButton
            label={action.label}
            variant="heading"
            color="background"
            onPress={handleActionPress}
          />
        )}
      </View>
    </View>
  );
}

// Only the action takes touches, so a toast never blocks the back button.
const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_GUTTER,
    pointerEvents: 'box-none',
  },
  toast: {
    ...ROW_STYLE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    ...ROW_STYLE,
    paddingVertical: SPACING.lg,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
