import { useEffect, useEffectEvent } from 'react';
import { BackHandler, View } from 'react-native';

/** Adds the onDismiss and onRequestClose events, which the preset's mock lacks. */
export default function FakeModal({
  visible,
  onDismiss,
  onRequestClose,
  children,
}) {
  const emitDismiss = useEffectEvent(onDismiss);
  const emitRequestClose = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useEffect(() => {
    if (!visible) {
      emitDismiss();
      return;
    }
    return BackHandler.addEventListener('hardwareBackPress', () =>
      emitRequestClose(),
    ).remove;
  }, [visible]);

  return visible && <View aria-modal>{children}</View>;
}
