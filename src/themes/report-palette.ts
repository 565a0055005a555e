import { lightPalette } from './palettes';

/** Darker lines and fills than on screen, for contrast in a greyscale print. */
export const reportPalette = {
  ...lightPalette,
  border: '#BFC4BF',
  warningSurface: '#F7D596',
  dangerSurface: '#FBDCDC',
};
