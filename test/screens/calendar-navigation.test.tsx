import { screen } from '@testing-library/react-native';
import {
  launchApp,
  openClass,
  openStudent,
  pressButton,
  pressControl,
} from '../support/app-driver';
import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudent,
} from '../support/builders';

async function openClassDetail({ archived = false } = {}) {
  await launchApp(
    buildRegister({
      classes: [buildClass({ archived })],
      students: [buildStudent('Asha'), buildStudent('Ben')],
      sessions: [
        buildSession('2027-02-26', { present: ['Ben'], absent: ['Asha'] }),
      ],
    }),
  );
  if (archived) {
    await pressControl('radio', 'Archived');
  }
  await openClass();
}

describe.each([
  ['Class Calendar', () => pressButton('Calendar'), '2 of 2 present'],
  ['Student Detail', () => openStudent('Asha'), 'present'],
])('%s', (_screenName, openScreen, correctedDescription) => {
  test('an unmarked day opens for marking on its date', async () => {
    await openClassDetail();
    await openScreen();
    await pressButton('Tuesday 23 March, not marked');
    expect(screen.getByLabelText(/^Change date, .*23 Mar/)).toBeOnTheScreen();
  });

  test('a saved correction is shown in the same month', async () => {
    await openClassDetail();
    await openScreen();
    await pressButton('Previous month');
    await pressButton(/^Friday 26 February,/);
    await pressControl('checkbox', /^Asha/);
    await pressButton(/^Save/);
    expect(
      screen.getByLabelText(`Friday 26 February, ${correctedDescription}`),
    ).toBeOnTheScreen();
  });

  test('a marked day of an archived class opens read-only', async () => {
    await openClassDetail({ archived: true });
    await openScreen();
    await pressButton(/^Friday 26 February,/);
    expect(screen.getByRole('checkbox', { name: /^Asha/ })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
  });
});

test('a day card opens its day', async () => {
  await openClassDetail();
  await pressButton('Calendar');
  await pressButton('Previous month');
  await pressButton(/^26 February 2027,/);
  expect(screen.getByLabelText(/^Change date, .*26 Feb/)).toBeOnTheScreen();
});
