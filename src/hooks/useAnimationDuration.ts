import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../themes';

/** In milliseconds, and 0 when the system requests reduced motion. */
export function useAnimationDuration(): number {
  return useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
}
