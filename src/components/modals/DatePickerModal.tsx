import type { JSX, PropsWithChildren } from 'react';
import ButtonRow from '../buttons/ButtonRow';
import PillButton from '../buttons/PillButton';
import BaseModal from './BaseModal';
import ModalHeader from './ModalHeader';

interface DatePickerModalProps extends PropsWithChildren {
  isDisabled?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

/** Hosts a date input that has no dialog of its own. */
export default function DatePickerModal({
  isDisabled,
  onConfirm,
  onClose,
  children,
}: DatePickerModalProps): JSX.Element {
  return (
    <BaseModal placement="bottom" onClose={onClose}>
      {closeModal => (
        <>
          <ModalHeader
            title="Choose a day"
            subtitle="Today or any earlier day"
          />
          {children}
          <ButtonRow>
            <PillButton
              variant="secondary"
              label="Cancel"
              onPress={() => closeModal()}
            />
            <PillButton
              label="Done"
              isDisabled={isDisabled}
              onPress={() => closeModal(onConfirm)}
            />
          </ButtonRow>
        </>
      )}
    </BaseModal>
  );
}
