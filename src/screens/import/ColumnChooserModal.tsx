import type { JSX } from 'react';
import { View } from 'react-native';
import { BaseModal, ModalHeader, PillButton } from '../../components';
import type { ColumnOption } from '../../services/import/column-option-service';
import { joinDetails } from '../../utils/text-utils';
import ColumnOptionItem from './ColumnOptionItem';

export interface ColumnChoiceProps {
  label: string;
  hint: string;
  options: ColumnOption[];
  /** In selection order. At most one unless `isMultiple`. */
  selectedColumns: number[];
  isMultiple?: boolean;
  onChange(selectedColumns: number[]): void;
}

interface ColumnChooserModalProps extends ColumnChoiceProps {
  onClose(): void;
}

export default function ColumnChooserModal({
  label,
  hint,
  options,
  selectedColumns,
  isMultiple = false,
  onChange,
  onClose,
}: ColumnChooserModalProps): JSX.Element {
  function toggleColumn(column: number): void {
    onChange(
      selectedColumns.includes(column)
        ? selectedColumns.filter(selectedColumn => selectedColumn !== column)
        : [...selectedColumns, column],
    );
  }

  return (
    <BaseModal placement="bottom" onClose={onClose}>
      {closeModal => (
        <>
          <ModalHeader title={label} subtitle={hint} />
          <View role={isMultiple ? 'group' : 'radiogroup'}>
            {!isMultiple && (
              <ColumnOptionItem
                role="radio"
                label="None"
                description="Leave it blank for everyone"
                isSelected={selectedColumns.length === 0}
                onPress={() => closeModal(() => onChange([]))}
              />
            )}
            {options.map(option => (
              <ColumnOptionItem
                key={option.column}
                role={isMultiple ? 'checkbox' : 'radio'}
                label={option.label}
                description={joinDetails(...option.sampleValues) || 'Empty'}
                isSelected={selectedColumns.includes(option.column)}
                ordinal={
                  selectedColumns.length > 1
                    ? selectedColumns.indexOf(option.column) + 1
                    : undefined
                }
                onPress={() =>
                  isMultiple
                    ? toggleColumn(option.column)
                    : closeModal(() => onChange([option.column]))
                }
              />
            ))}
          </View>
          {isMultiple && (
            <PillButton label="Done" onPress={() => closeModal()} />
          )}
        </>
      )}
    </BaseModal>
  );
}
