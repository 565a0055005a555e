import { screen, within } from '@testing-library/react-native';
import { enterText, launchApp, pressButton } from '../support/app-driver';

const STUDENT_NAMES = ['Aarav Mehta', 'Aisha Khan', 'Ben Carter'];

test('a new class lists its 3 typed students, each with "—"', async () => {
  await launchApp();
  await pressButton('Create class');
  await enterText('Class name', 'Physics 11B');
  await pressButton('Save');
  for (const name of STUDENT_NAMES) {
    await pressButton('Add student');
    await enterText('Name', name);
    await pressButton('Save');
  }

  expect(
    screen.getByRole('heading', { name: 'Physics 11B' }),
  ).toBeOnTheScreen();
  for (const name of STUDENT_NAMES) {
    const row = screen.getByRole('button', { name: new RegExp(`^${name},`) });
    expect(within(row).getByText('—')).toBeOnTheScreen();
  }
});
