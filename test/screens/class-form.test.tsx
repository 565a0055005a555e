import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  openClass,
  pressButton,
  readStoredState,
  restartApp,
} from '../support/app-driver';
import { buildRegister } from '../support/builders';

describe('a new class', () => {
  let adapters;

  beforeEach(async () => {
    adapters = await launchApp();
    await pressButton('Create class');
    await enterText('Class name', '  Physics   11B ');
  });

  test('is stored with a normalized name and no note', async () => {
    await pressButton('Save');
    expect((await readStoredState(adapters)).classes).toMatchObject([
      { name: 'Physics 11B', note: null },
    ]);
  });

  test('is listed with its note after a restart', async () => {
    await enterText('Subject or section (optional)', 'Section B');
    await pressButton('Save');
    await restartApp(adapters);
    expect(screen.getByLabelText(/^Physics 11B · Section B/)).toBeOnTheScreen();
  });

  test('opens on its empty roster', async () => {
    await pressButton('Save');
    expect(screen.getByText('No students yet')).toBeOnTheScreen();
  });

  test('leaves no form in the navigation stack', async () => {
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByText('Classes')).toBeOnTheScreen();
  });

  test.each([
    ['Name is empty', '   '],
    ['Name is too long (max 80 characters)', 'x'.repeat(81)],
  ])('shows "%s" inline', async (expectedError, name) => {
    await enterText('Class name', name);
    await pressButton('Save');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('keeps the input when the write fails', async () => {
    adapters.storage.injectWriteFailure();
    await pressButton('Save');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Class name')).toHaveDisplayValue(
      'Physics 11B',
    );
  });

  test('prompts before typed text is discarded', async () => {
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

test('a rename returns to Class Detail with the new name', async () => {
  await launchApp(buildRegister());
  await openClass();
  await pressButton('Class options');
  await pressButton('Rename');
  await enterText('Class name', 'Physics 12B');
  await pressButton('Save');
  expect(
    screen.getByRole('heading', { name: 'Physics 12B' }),
  ).toBeOnTheScreen();
});
