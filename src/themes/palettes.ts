import type { Tone } from '../types/tones';

export const lightPalette = {
  background: '#FFFFFF',
  surface: '#F4F6F4',
  surfaceRaised: '#FFFFFF',
  border: '#E0E3E0',
  outline: '#858C85',
  text: '#101410',
  textSecondary: '#596159',
  primary: '#62C268',
  onPrimary: '#07230A',
  success: '#2F9438',
  successText: '#1B6E24',
  successSurface: '#E2F4E3',
  warning: '#C77A00',
  warningText: '#845000',
  warningSurface: '#FDF0D9',
  danger: '#E53131',
  dangerText: '#B91C1C',
  dangerSurface: '#FDE8E8',
  switchThumb: '#FFFFFF',
  backdrop: '#00000099',
  shadow: '#00000038',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#000000',
  surface: '#1C1C1C',
  surfaceRaised: '#272727',
  border: '#333333',
  outline: '#808580',
  text: '#FFFFFF',
  textSecondary: '#A9AEA9',
  primary: '#62C268',
  onPrimary: '#07230A',
  success: '#62C268',
  successText: '#7FD685',
  successSurface: '#16301A',
  warning: '#F2A93B',
  warningText: '#F5BC62',
  warningSurface: '#35270F',
  danger: '#FF5F57',
  dangerText: '#FF8F87',
  dangerSurface: '#3A1715',
  switchThumb: '#FFFFFF',
  backdrop: '#000000B8',
  shadow: '#00000080',
};

interface ToneColors {
  accent: ColorName;
  text: ColorName;
  surface: ColorName;
}

export const TONE_COLORS: Record<Tone, ToneColors> = {
  success: {
    accent: 'success',
    text: 'successText',
    surface: 'successSurface',
  },
  warning: {
    accent: 'warning',
    text: 'warningText',
    surface: 'warningSurface',
  },
  danger: { accent: 'danger', text: 'dangerText', surface: 'dangerSurface' },
  neutral: { accent: 'border', text: 'textSecondary', surface: 'surface' },
};
