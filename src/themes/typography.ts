import type { TextStyle } from 'react-native';

// One family per weight: Android ignores fontWeight for asset fonts.
export const FONT_FAMILIES = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  semiBold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
};

export type FontWeightName = keyof typeof FONT_FAMILIES;

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

// A variant that shows names is at least Noto Sans's natural line height, because
// Android clips glyphs that extend beyond the line.
export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 34, fontFamily: bold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: bold },
  heading: { fontSize: 17, lineHeight: 24, fontFamily: semiBold },
  label: { fontSize: 16, lineHeight: 22, fontFamily: medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: regular },
  control: { fontSize: 14, lineHeight: 20, fontFamily: semiBold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: regular },
  footnote: { fontSize: 12, lineHeight: 16, fontFamily: regular },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
