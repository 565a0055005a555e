import type { JSX, PropsWithChildren } from 'react';
import type { DatePickerProps } from '../../types/adapters';
import ButtonRow from '../buttons/ButtonRow';
import PillButton from '../buttons/PillButton';
import BaseModal from './BaseModal';
import ModalHeader from './ModalHeader';

/** Hosts a date input that has no dialog of its own. `date` is its current value. */
export default function DatePickerModal({
  date,
  maximumDate,
  onSelect,
  onClose,
  children,
}: PropsWithChildren<DatePickerProps>): JSX.Element {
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
              isDisabled={date > maximumDate}
              onPress={() => closeModal(() => onSelect(date))}
            />
          </ButtonRow>
        </>
      )}
    </BaseModal>
  );
}
