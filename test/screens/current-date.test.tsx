/** @jest-environment ./test/support/time-zone-environment.js */
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressButton,
  readStoredState,
  setAppState,
} from '../support/app-driver';
import {
  buildRegister,
  buildSession,
  buildStudent,
  TODAY,
  TOMORROW,
} from '../support/builders';
import { launchMarking, toggleStudent } from '../support/marking-driver';

const TEN_MINUTES_MS = 10 * 60 * 1000;
const students = [buildStudent('Asha')];

beforeEach(() => {
  jest.setSystemTime(new Date(`${TODAY}T23:55`));
});

test('a class marked today offers Mark again after midnight', async () => {
  await launchApp(
    buildRegister({
      students,
      sessions: [buildSession(TODAY, { present: ['Asha'] })],
    }),
  );
  await advanceTime(TEN_MINUTES_MS);
  expect(
    screen.getByRole('button', { name: 'Mark Physics 11B' }),
  ).toBeOnTheScreen();
});

test('the date updates on resume when no timer has fired', async () => {
  await launchApp();
  await setAppState('background');
  jest.setSystemTime(new Date(`${TOMORROW}T08:00`));
  await setAppState('active');
  expect(screen.getByText('Friday, 26 March')).toBeOnTheScreen();
});

test('an open marking screen keeps its date after midnight', async () => {
  const adapters = await launchMarking(buildRegister({ students }));
  await toggleStudent('Asha');
  await advanceTime(TEN_MINUTES_MS);
  await pressButton('Save');
  expect((await readStoredState(adapters)).sessions).toMatchObject([
    { date: TODAY },
  ]);
});

test('the date follows a time zone change on resume', async () => {
  jest.setSystemTime(new Date('2027-03-25T20:00Z'));
  setTimeZone('Europe/London');
  await launchApp();
  await setAppState('background');
  setTimeZone('Asia/Kolkata');
  await setAppState('active');
  expect(screen.getByText('Friday, 26 March')).toBeOnTheScreen();
});
