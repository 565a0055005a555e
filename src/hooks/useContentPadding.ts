import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER, SPACING } from '../themes';

/** The content style of a scroll view that extends under the home indicator. */
export function useContentPadding(bottomSpace: number = SPACING.lg): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: SCREEN_GUTTER,
      paddingBottom: bottom + bottomSpace,
    }),
    [bottom, bottomSpace],
  );
}
