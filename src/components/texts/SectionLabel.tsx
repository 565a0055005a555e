import type { JSX } from 'react';
import type { TextProps } from 'react-native';
import ThemedText from './ThemedText';

export default function SectionLabel(textProps: TextProps): JSX.Element {
  return (
    <ThemedText
      role="heading"
      variant="caption"
      weight="semiBold"
      color="textSecondary"
      {...textProps}
    />
  );
}
