import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../themes';
import ThemedText from '../texts/ThemedText';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** An empty or error state. `children` are its actions. */
export default function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): JSX.Element {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.texts}>
        <ThemedText role="heading" variant="title" align="center">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
  texts: { gap: SPACING.sm, width: '100%', maxWidth: 330 },
  actions: { gap: SPACING.sm, minWidth: 240, maxWidth: '100%' },
});
