import type { JSX } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';
import { SPACING } from '../../themes';
import ToastView from './ToastView';

// A hidden toast renders nothing, so that screen readers cannot reach it.
const TOAST_CONFIG: ToastConfig = {
  themed: ({ isVisible, props }) => isVisible && <ToastView {...props} />,
};

export default function ToastHost(): JSX.Element {
  const { top } = useSafeAreaInsets();
  const duration = useAnimationDuration();
  return (
    <Toast
      type="themed"
      config={TOAST_CONFIG}
      topOffset={Math.max(top, SPACING.sm)}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
