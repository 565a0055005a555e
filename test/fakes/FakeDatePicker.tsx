import { TextInput } from 'react-native';

/** Like the system pickers, it does not accept a date after `maximumDate`. */
export default function FakeDatePicker({
  date,
  maximumDate,
  onSelect,
  onClose,
}) {
  function selectDate(selectedDate) {
    if (selectedDate > maximumDate) {
      return;
    }
    onClose();
    onSelect(selectedDate);
  }
  return <TextInput aria-label="Date" value={date} onChangeText={selectDate} />;
}
