import type { JSX, PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';
import { usePalette } from '../../hooks/usePalette';
import { RADII, SPACING } from '../../themes';

const FADE_IN_KEYFRAMES = { from: { opacity: 0 } };
const FADE_OUT_KEYFRAMES = { to: { opacity: 0 } };
const SLIDE_IN_KEYFRAMES = {
  from: { transform: [{ translateY: SPACING.lg }] },
};

export type ModalPlacement = 'center' | 'bottom';

interface ModalPanelProps extends PropsWithChildren {
  placement: ModalPlacement;
  isClosing: boolean;
  onBackdropPress(): void;
}

export default function ModalPanel({
  placement,
  isClosing,
  onBackdropPress,
  children,
}: ModalPanelProps): JSX.Element {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const animationDuration = useAnimationDuration();
  const fadeStyle = {
    animationName: isClosing ? FADE_OUT_KEYFRAMES : FADE_IN_KEYFRAMES,
    animationFillMode: 'forwards',
    animationDuration,
  } as const;

  return (
    <Animated.View
      onAccessibilityEscape={onBackdropPress}
      style={[
        styles.backdrop,
        styles[placement],
        {
          backgroundColor: palette.backdrop,
          paddingTop: insets.top + SPACING.md,
          paddingBottom: insets.bottom + SPACING.md,
        },
        fadeStyle,
      ]}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onBackdropPress}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.panel,
          {
            backgroundColor: palette.surfaceRaised,
            animationName: SLIDE_IN_KEYFRAMES,
            animationDuration,
          },
        ]}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center' },
  center: { justifyContent: 'center', paddingHorizontal: 20 },
  bottom: { justifyContent: 'flex-end', paddingHorizontal: SPACING.md },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: RADII.modal,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: 20 },
});
