import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaletteContext } from '../../../src/hooks/usePalette';
import NativeDatePicker from '../../../src/native/NativeDatePicker';
import { darkPalette, lightPalette } from '../../../src/themes';
import { pressButton } from '../../support/app-driver';

const EXPECTED_INSTANTS = {
  value: new Date('2027-03-20T12:00'),
  maximumDate: new Date('2027-03-25T23:59:59.999'),
};

let events;

beforeEach(() => {
  events = [];
  jest.clearAllMocks();
});

function createPicker(palette = lightPalette) {
  return (
    <PaletteContext value={palette}>
      <NativeDatePicker
        date="2027-03-20"
        maximumDate="2027-03-25"
        onSelect={date => events.push(date)}
        onClose={() => events.push('close')}
      />
    </PaletteContext>
  );
}

describe('on Android', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const dismiss = jest
    .spyOn(DateTimePickerAndroid, 'dismiss')
    .mockResolvedValue(true);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(createPicker());
  });

  test('opens at local noon and allows all of maximumDate', () => {
    expect(open.mock.lastCall[0]).toMatchObject(EXPECTED_INSTANTS);
  });

  test('limits the selection to maximumDate', () => {
    open.mock.lastCall[0].onValueChange({}, new Date('2027-03-26T12:00'));
    expect(events).toEqual(['close', '2027-03-25']);
  });

  test('does not reopen on a re-render', () => {
    screen.rerender(createPicker());
    expect(open).toHaveBeenCalledTimes(1);
  });

  test.each(['00:05', '23:55'])(
    'closes, then selects the local date of a value at %s',
    time => {
      open.mock.lastCall[0].onValueChange({}, new Date(`2027-03-14T${time}`));
      expect(events).toEqual(['close', '2027-03-14']);
    },
  );

  test.each(['onDismiss', 'onError'])(
    'closes without a date on %s',
    callbackName => {
      open.mock.lastCall[0][callbackName]();
      expect(events).toEqual(['close']);
    },
  );

  test('dismisses the dialog on unmount', () => {
    screen.unmount();
    expect(dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  function getCalendar() {
    return screen.UNSAFE_getByType(DateTimePicker);
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('opens at local noon and allows all of maximumDate', () => {
    render(createPicker());
    expect(getCalendar().props).toMatchObject(EXPECTED_INSTANTS);
  });

  test.each([
    ['Done', ['close', '2027-03-14']],
    ['Cancel', ['close']],
  ])('%s emits %j', async (buttonName, expectedEvents) => {
    render(createPicker());
    fireEvent(getCalendar(), 'valueChange', {}, new Date('2027-03-14T12:00'));
    await pressButton(buttonName);
    expect(events).toEqual(expectedEvents);
  });

  test.each([
    ['light', lightPalette],
    ['dark', darkPalette],
  ])('follows the %s palette', (expectedVariant, palette) => {
    render(createPicker(palette));
    expect(getCalendar().props.themeVariant).toBe(expectedVariant);
  });
});
