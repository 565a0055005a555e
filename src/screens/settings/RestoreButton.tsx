import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TextButton, ThemedText } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, SPACING } from '../../themes';
import RestoreModal from './RestoreModal';
import type { RestoreFlow } from './useRestore';

interface RestoreButtonProps {
  restore: RestoreFlow;
}

/** The restore action of an empty state, with its busy state and its dialogs. */
export default function RestoreButton({
  restore,
}: RestoreButtonProps): JSX.Element {
  const palette = usePalette();
  return (
    <>
      {restore.busyLabel === null ? (
        <TextButton
          label="Restore from a backup"
          onPress={restore.pickBackup}
        />
      ) : (
        <View accessible aria-busy aria-live="polite" style={styles.progress}>
          <ActivityIndicator color={palette.successText} />
          <ThemedText variant="label" color="textSecondary">
            {restore.busyLabel}
          </ThemedText>
        </View>
      )}
      <RestoreModal restore={restore} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});
