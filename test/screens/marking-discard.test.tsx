import { screen } from '@testing-library/react-native';
import { pressButton, pressHardwareBack } from '../support/app-driver';
import { buildRegister, buildStudent, YESTERDAY } from '../support/builders';
import {
  getListedMarks,
  launchMarking,
  selectDate,
  toggleStudent,
} from '../support/marking-driver';

beforeEach(() =>
  launchMarking(buildRegister({ students: [buildStudent('Asha')] })),
);

describe.each([
  ['header back', () => pressButton('Back'), 'Classes'],
  ['hardware back', pressHardwareBack, 'Classes'],
  ['a date change', () => selectDate(YESTERDAY), 'Wed, 24 Mar'],
])('%s', (_exitName, requestExit, destinationText) => {
  test('proceeds without a prompt when nothing changed', async () => {
    await requestExit();
    expect(screen.getByText(destinationText)).toBeOnTheScreen();
  });

  test('keeps the marks on Stay', async () => {
    await toggleStudent('Asha');
    await requestExit();
    await pressButton('Stay');
    expect(getListedMarks()).toEqual({ Asha: 'Present' });
  });

  test('proceeds on Discard', async () => {
    await toggleStudent('Asha');
    await requestExit();
    await pressButton('Discard');
    expect(screen.getByText(destinationText)).toBeOnTheScreen();
  });
});

test('unsaved marks block the native swipe dismissal', async () => {
  await toggleStudent('Asha');
  expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props).toMatchObject({
    gestureEnabled: false,
    preventNativeDismiss: true,
  });
});

test('a reverted tap is not an unsaved change', async () => {
  await toggleStudent('Asha');
  await toggleStudent('Asha');
  await pressButton('Back');
  expect(screen.getByText('Classes')).toBeOnTheScreen();
});

test('hardware back closes the prompt and keeps the marks', async () => {
  await toggleStudent('Asha');
  await pressButton('Back');
  await pressHardwareBack();
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(getListedMarks()).toEqual({ Asha: 'Present' });
});

test('Undo is hidden when the day is discarded', async () => {
  await pressButton('All present');
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.queryByText('Undo')).toBeNull();
});
