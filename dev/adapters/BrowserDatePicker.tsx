import { useState, type JSX } from 'react';
import { DatePickerModal } from '../../src/components';
import { usePalette } from '../../src/hooks/usePalette';
import { FONT_FAMILIES, RADII, SPACING } from '../../src/themes';
import type { DatePickerProps } from '../../src/types/adapters';

const INPUT_STYLE = {
  padding: SPACING.lg,
  border: 0,
  borderRadius: RADII.row,
  font: `16px ${FONT_FAMILIES.regular}`,
};

export default function BrowserDatePicker({
  date,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): JSX.Element {
  const palette = usePalette();
  const [value, setValue] = useState(date);
  return (
    <DatePickerModal
      // An incomplete typed value is empty.
      date={value || date}
      maximumDate={maximumDate}
      onSelect={onSelect}
      onClose={onClose}
    >
      <input
        type="date"
        aria-label="Date"
        value={value}
        max={maximumDate}
        onChange={event => setValue(event.target.value)}
        style={{
          ...INPUT_STYLE,
          color: palette.text,
          background: palette.surface,
        }}
      />
    </DatePickerModal>
  );
}
