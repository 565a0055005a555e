import type { JSX, PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useContentPadding } from '../../hooks/useContentPadding';
import { SPACING } from '../../themes';

interface ScreenScrollViewProps extends PropsWithChildren {
  /** The vertical space between children. */
  gap?: number;
}

export default function ScreenScrollView({
  gap = SPACING.md,
  children,
}: ScreenScrollViewProps): JSX.Element {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
