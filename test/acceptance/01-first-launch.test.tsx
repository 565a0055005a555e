import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app-driver';

test('a fresh install shows "No classes yet" and a Create button', async () => {
  await launchApp();

  expect(screen.getByText('No classes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create class' })).toBeEnabled();
});
