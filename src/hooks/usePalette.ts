import { createContext, useContext } from 'react';
import { lightPalette, type Palette } from '../themes';

export const PaletteContext = createContext<Palette>(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
