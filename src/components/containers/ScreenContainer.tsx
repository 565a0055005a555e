import type { JSX, PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { MAX_CONTENT_WIDTH, SPACING } from '../../themes';

/** The root of every screen. ScreenFooter or useContentPadding adds the bottom inset. */
export default function ScreenContainer({
  children,
}: PropsWithChildren): JSX.Element {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // Android does not resize an edge-to-edge window, so both platforms pad.
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        {
          backgroundColor: palette.background,
          paddingTop: Math.max(insets.top, SPACING.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
