import {
  useEffect,
  useEffectEvent,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { MODAL_CLOSE_DELAY_MS } from '../../themes';
import TouchBlocker from '../containers/TouchBlocker';
import ModalPanel, { type ModalPlacement } from './ModalPanel';

/** Dismisses the modal, then calls `onClose`, then `nextAction`. */
type CloseModal = (nextAction?: () => void) => void;

interface BaseModalProps {
  placement: ModalPlacement;
  /** The parent must unmount the modal here. */
  onClose(): void;
  children(closeModal: CloseModal): ReactNode;
}

/**
 * A modal that is open while mounted. Its callbacks run after the dismissal,
 * because iOS cannot present a modal, picker or share sheet during one.
 */
export default function BaseModal({
  placement,
  onClose,
  children,
}: BaseModalProps): JSX.Element {
  const [closeRequest, setCloseRequest] = useState<{ nextAction?(): void }>();
  const [isVisible, setIsVisible] = useState(true);

  function closeModal(nextAction?: () => void): void {
    setCloseRequest(firstRequest => firstRequest ?? { nextAction });
  }

  function handleDismiss(): void {
    onClose();
    closeRequest?.nextAction?.();
  }

  const hideModal = useEffectEvent(() => {
    setIsVisible(false);
    // Android has no onDismiss event, and no such restriction.
    if (Platform.OS === 'android') {
      handleDismiss();
    }
  });

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // The modal fades out first, and so also absorbs the second tap of a double tap.
  useEffect(() => {
    if (!closeRequest) {
      return;
    }
    const timeoutId = setTimeout(() => hideModal(), MODAL_CLOSE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [closeRequest]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onRequestClose={() => closeModal()}
      onDismiss={handleDismiss}
    >
      <ModalPanel
        placement={placement}
        isClosing={closeRequest !== undefined}
        onBackdropPress={() => closeModal()}
      >
        {children(closeModal)}
      </ModalPanel>
      <TouchBlocker />
    </Modal>
  );
}
