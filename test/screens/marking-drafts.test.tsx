import { screen } from '@testing-library/react-native';
import {
  longPressControl,
  openClass,
  pressButton,
  pressControl,
  readStoredState,
  restartApp,
  setAppState,
} from '../support/app-driver';
import {
  buildRegister,
  buildStudent,
  TODAY,
  YESTERDAY,
} from '../support/builders';
import {
  getListedMarks,
  launchMarking,
  longPressStudent,
  selectDate,
  toggleStudent,
} from '../support/marking-driver';

let adapters;

async function readStoredDrafts() {
  return (await readStoredState(adapters)).drafts;
}

// The system terminates the app in the background, with yesterday half marked.
beforeEach(async () => {
  adapters = await launchMarking(
    buildRegister({
      students: ['Asha', 'Ben', 'Chen'].map(name => buildStudent(name)),
    }),
  );
  await selectDate(YESTERDAY);
  await toggleStudent('Asha');
  await longPressStudent('Chen');
  await setAppState('background');
  await restartApp(adapters);
});

test('the class card names the date of the draft', () => {
  expect(screen.getByText('Unsaved marks for yesterday')).toBeOnTheScreen();
});

test('the card of an archived class does not mention the draft', async () => {
  await longPressControl('button', /^Physics 11B ·/);
  await pressButton('Archive');
  await pressControl('radio', 'Archived');
  expect(
    screen.getByRole('button', { name: /^Physics 11B ·/ }),
  ).not.toHaveTextContent(/Unsaved marks/);
});

test('Continue restores the marks', async () => {
  await pressButton('Continue Physics 11B');
  expect(getListedMarks()).toEqual({
    Asha: 'Present',
    Ben: 'Absent',
    Chen: 'Not counted',
  });
});

test('Continue opens the date of the draft', async () => {
  await pressButton('Continue Physics 11B');
  expect(screen.getByText('Wed, 24 Mar')).toBeOnTheScreen();
});

test('a draft is not a marked day', async () => {
  await openClass();
  expect(screen.getByLabelText('Days marked: 0')).toBeOnTheScreen();
});

test('opening a draft keeps it stored', async () => {
  await pressButton('Continue Physics 11B');
  expect(await readStoredDrafts()).toHaveLength(1);
});

test('saving another date keeps the draft', async () => {
  await openClass();
  await pressButton('Mark attendance');
  await pressButton('All present');
  await setAppState('background');
  await pressButton('Save');
  expect(await readStoredDrafts()).toMatchObject([{ date: YESTERDAY }]);
});

test('saving removes the draft', async () => {
  await pressButton('Continue Physics 11B');
  await pressButton('Save');
  expect(await readStoredDrafts()).toEqual([]);
});

test.each([
  ['going back', () => pressButton('Back')],
  ['changing the date', () => selectDate(TODAY)],
])('discarding by %s removes the draft', async (_exitName, requestExit) => {
  await pressButton('Continue Physics 11B');
  await requestExit();
  await pressButton('Discard');
  expect(await readStoredDrafts()).toEqual([]);
});

test('reverting every change removes the draft', async () => {
  await pressButton('Continue Physics 11B');
  await toggleStudent('Asha');
  await longPressStudent('Chen');
  expect(await readStoredDrafts()).toEqual([]);
});

test('an unchanged day stores no draft in the background', async () => {
  await openClass();
  await pressButton('Mark attendance');
  await setAppState('background');
  expect(await readStoredDrafts()).toMatchObject([{ date: YESTERDAY }]);
});

test('Discard exits even when the draft cannot be deleted', async () => {
  await pressButton('Continue Physics 11B');
  await pressButton('Back');
  adapters.storage.injectWriteFailure();
  await pressButton('Discard');
  expect(screen.getByText('Classes')).toBeOnTheScreen();
});
