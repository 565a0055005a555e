import { useState, type JSX, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, RADII, SPACING, TEXT_VARIANTS } from '../../themes';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input on a surface, with a border while it is focused or invalid. */
export default function InputBox({
  hasError = false,
  leading,
  trailing,
  style,
  ...inputProps
}: InputBoxProps): JSX.Element {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = hasError ? palette.danger : palette.success;
  return (
    <View style={[styles.box, { backgroundColor: palette.surface }]}>
      {leading}
      <TextInput
        autoComplete="off"
        autoCorrect={false}
        cursorColor={palette.success}
        selectionColor={palette.primary}
        placeholderTextColor={palette.textSecondary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: palette.text }, style]}
      />
      {trailing}
      {(isFocused || hasError) && (
        <View style={[styles.border, { borderColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADII.row,
  },
  // No lineHeight: it misaligns single-line input text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    paddingRight: SPACING.sm,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderRadius: RADII.row,
    pointerEvents: 'none',
  },
});
