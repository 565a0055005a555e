import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/usePalette';
import { SCREEN_GUTTER, SPACING } from '../../themes';
import ButtonRow from '../buttons/ButtonRow';

/** A row of buttons above the keyboard and the home indicator. */
export default function ScreenFooter({
  children,
}: PropsWithChildren): JSX.Element {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { borderColor: palette.border, paddingBottom: bottom + SPACING.md },
      ]}
    >
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopWidth: 1,
  },
});
