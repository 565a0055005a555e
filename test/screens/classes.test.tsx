import { screen } from '@testing-library/react-native';
import {
  launchApp,
  longPressControl,
  openClass,
  pressButton,
  pressControl,
  readStoredState,
} from '../support/app-driver';
import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudent,
  TODAY,
  YESTERDAY,
} from '../support/builders';

function buildSingleSessionRegister(date = YESTERDAY) {
  return buildRegister({
    students: [buildStudent('Asha')],
    sessions: [buildSession(date, { present: ['Asha'] })],
  });
}

async function selectMenuItem(itemName) {
  await longPressControl('button', /^Physics 11B/);
  await pressButton(itemName);
}

describe('a class card', () => {
  test.each([
    [TODAY, 'Marked today'],
    [YESTERDAY, 'Marked yesterday'],
    ['2027-03-01', 'Marked 1 Mar'],
    ['2026-12-18', 'Marked 18 Dec 2026'],
  ])('last marked on %s reads "%s"', async (date, expectedText) => {
    await launchApp(buildSingleSessionRegister(date));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the student count', async () => {
    await launchApp(buildSingleSessionRegister());
    expect(screen.getByText('1 student')).toBeOnTheScreen();
  });

  test('has no Mark button without students', async () => {
    await launchApp(buildRegister());
    expect(screen.queryByText('Mark')).toBeNull();
  });
});

test('classes are in natural name order', async () => {
  const classes = ['Year 10', 'Year 9'].map(name =>
    buildClass({ id: name, name }),
  );
  await launchApp(buildRegister({ classes }));
  expect(screen.getAllByText(/^Year/).map(text => text.props.children)).toEqual(
    ['Year 9', 'Year 10'],
  );
});

test('the progress text counts the active classes marked today', async () => {
  const classes = [
    buildClass(),
    buildClass({ id: 'class-2' }),
    buildClass({ id: 'class-3', archived: true }),
  ];
  await launchApp({ ...buildSingleSessionRegister(TODAY), classes });
  expect(screen.getByText('1 of 2 marked today')).toBeOnTheScreen();
});

describe('after archiving the only class', () => {
  beforeEach(async () => {
    await launchApp(buildSingleSessionRegister());
    await selectMenuItem('Archive');
  });

  test('"No active classes" is shown below the search bar', () => {
    expect(screen.getByText('No active classes')).toBeOnTheScreen();
    expect(screen.getByText('Search classes and students')).toBeOnTheScreen();
  });

  test('its card has no Mark button', async () => {
    await pressControl('radio', 'Archived');
    expect(screen.getByText('Physics 11B')).toBeOnTheScreen();
    expect(screen.queryByText('Mark')).toBeNull();
  });
});

describe('deleting a class', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await launchApp(buildSingleSessionRegister());
  });

  test('states what will be removed', async () => {
    await selectMenuItem('Delete');
    expect(
      screen.getByText(/1 student and 1 day of attendance/),
    ).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    await selectMenuItem('Delete');
    await pressButton('Cancel');
    expect(await readStoredState(adapters)).toMatchObject(
      buildSingleSessionRegister(),
    );
  });

  test('removes its students and sessions', async () => {
    await selectMenuItem('Delete');
    await pressButton('Delete');
    expect(await readStoredState(adapters)).toMatchObject({
      classes: [],
      students: [],
      sessions: [],
    });
  });

  test('from Class Detail returns to Classes', async () => {
    await openClass();
    await pressButton('Class options');
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No classes yet')).toBeOnTheScreen();
  });

  test('keeps the class listed when the write fails', async () => {
    await selectMenuItem('Delete');
    adapters.storage.injectWriteFailure();
    await pressButton('Delete');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText('Marked yesterday')).toBeOnTheScreen();
  });
});

test('the note identifies a class that shares its name', async () => {
  const classes = ['A', 'B'].map(id =>
    buildClass({ id, note: `Section ${id}` }),
  );
  await launchApp(buildRegister({ classes }));
  await longPressControl('button', /^Physics 11B · Section B/);
  await pressButton('Delete');
  expect(screen.getByText('Delete Physics 11B · Section B?')).toBeOnTheScreen();
});
