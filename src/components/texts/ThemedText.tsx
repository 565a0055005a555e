import type { JSX } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '../../themes';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeightName;
  align?: 'left' | 'center' | 'right';
}

export default function ThemedText({
  variant = 'body',
  color = 'text',
  weight,
  align = 'left',
  style,
  ...textProps
}: ThemedTextProps): JSX.Element {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: palette[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
