import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type JSX } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DatePickerModal } from '../components';
import { usePalette } from '../hooks/usePalette';
import { darkPalette, SPACING } from '../themes';
import type { DatePickerProps } from '../types/adapters';
import type { LocalDate } from '../types/entities';
import { getEndOfDay, getLocalDate } from '../utils/date-utils';

/** Noon exists on every date, whereas daylight saving can skip midnight. */
function getLocalNoon(date: LocalDate): Date {
  return moment(date).hour(12).toDate();
}

/** Uses the imperative API: the component reopens whenever a callback changes. */
function AndroidDatePicker({
  date,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): null {
  const handleClose = useEffectEvent(() => onClose());
  const handleSelect = useEffectEvent((value: Date) => {
    onClose();
    // After a time zone change, the dialog's limit can be a day late.
    const selectedDate = getLocalDate(value);
    onSelect(selectedDate > maximumDate ? maximumDate : selectedDate);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(date),
      maximumDate: getEndOfDay(maximumDate),
      onValueChange: (_event, value) => handleSelect(value),
      onDismiss: handleClose,
      onError: handleClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

function IosDatePicker({
  date,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): JSX.Element {
  const palette = usePalette();
  const [value, setValue] = useState(() => getLocalNoon(date));
  return (
    <DatePickerModal
      date={getLocalDate(value)}
      maximumDate={maximumDate}
      onSelect={onSelect}
      onClose={onClose}
    >
      <View style={styles.container}>
        <DateTimePicker
          mode="date"
          display="inline"
          value={value}
          maximumDate={getEndOfDay(maximumDate)}
          accentColor={palette.success}
          themeVariant={palette === darkPalette ? 'dark' : 'light'}
          onValueChange={(_event, nextValue) => setValue(nextValue)}
          style={styles.calendar}
        />
      </View>
    </DatePickerModal>
  );
}

export default function NativeDatePicker(props: DatePickerProps): JSX.Element {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

// The iOS calendar needs 280 points, so on a narrow phone it uses the modal's padding.
const styles = StyleSheet.create({
  container: { alignItems: 'center', marginHorizontal: -SPACING.lg },
  calendar: { maxWidth: '100%' },
});
