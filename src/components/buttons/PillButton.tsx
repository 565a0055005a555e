import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { BUTTON_HEIGHT, RADII, SPACING, type ColorName } from '../../themes';
import ThemedIcon from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';
import PressableSurface from './PressableSurface';

const BUTTON_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text' },
  danger: { background: 'dangerSurface', foreground: 'dangerText' },
  disabled: { background: 'surface', foreground: 'outline' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface PillButtonProps {
  label: string;
  icon?: LucideIcon;
  variant?: 'primary' | 'secondary' | 'danger';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export default function PillButton({
  label,
  icon,
  variant = 'primary',
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
}: PillButtonProps): JSX.Element {
  const palette = usePalette();
  const { background, foreground } =
    BUTTON_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={palette[foreground]} />}
      {!isBusy && icon && (
        <ThemedIcon icon={icon} color={foreground} size={20} />
      )}
      <ThemedText
        variant="heading"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1, fontSize: 16 },
});
