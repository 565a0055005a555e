import { useEffect, type JSX, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { PaletteContext } from '../../hooks/usePalette';
import { darkPalette, lightPalette } from '../../themes';
import type { AppearanceSetting } from '../../types/entities';

interface ThemeProviderProps extends PropsWithChildren {
  appearance: AppearanceSetting;
}

export default function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): JSX.Element {
  const { systemAppearance } = useAdapters();
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  useEffect(() => {
    systemAppearance.setAppearance(appearance);
  }, [systemAppearance, appearance]);

  return (
    <PaletteContext value={isDark ? darkPalette : lightPalette}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
