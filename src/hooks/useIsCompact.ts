import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** True on a narrow screen or with large text, where full rows of controls do not fit. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
