import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PressableSurface, ThemedIcon, ThemedText } from '../../components';
import { usePalette } from '../../hooks/usePalette';
import { DISABLED_OPACITY, ROW_STYLE } from '../../themes';

interface SettingsRowProps {
  icon: ReactNode;
  title: string;
  caption: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Without it, the row is static text. */
  onPress?(): void;
}

export default function SettingsRow({
  icon,
  title,
  caption,
  isBusy = false,
  isDisabled = false,
  onPress,
}: SettingsRowProps): JSX.Element {
  const palette = usePalette();
  const content = (
    <>
      <View style={isDisabled && styles.disabledIcon}>{icon}</View>
      <View style={styles.texts}>
        <ThemedText variant="label" color={isDisabled ? 'outline' : 'text'}>
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {caption}
        </ThemedText>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      aria-label={title}
      accessibilityHint={caption}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isBusy ? (
        <ActivityIndicator color={palette.successText} />
      ) : (
        <ThemedIcon
          icon={ChevronRight}
          color={isDisabled ? 'border' : 'textSecondary'}
          size={20}
        />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_STYLE, paddingVertical: 14 },
  disabledIcon: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
});
