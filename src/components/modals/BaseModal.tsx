import { useEffect, useRef, useState, type JSX, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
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
  const [isVisible, setIsVisible] = useState(true);
  const dismissal = useRef<{ nextAction?: () => void }>(null);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  function handleDismiss(): void {
    onClose();
    dismissal.current?.nextAction?.();
  }

  function closeModal(nextAction?: () => void): void {
    if (dismissal.current) {
      return;
    }
    dismissal.current = { nextAction };
    setIsVisible(false);
    // Android has no onDismiss event, and no such restriction.
    if (Platform.OS === 'android') {
      handleDismiss();
    }
  }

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
      <ModalPanel placement={placement} onBackdropPress={() => closeModal()}>
        {children(closeModal)}
      </ModalPanel>
    </Modal>
  );
}
