import { screen } from '@testing-library/react-native';
import NoStudentsState from '../../src/screens/classes/NoStudentsState';
import { launchApp, openClass, pressButton } from '../support/app-driver';
import { buildRegister } from '../support/builders';

jest.mock('../../src/screens/classes/NoStudentsState');

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  NoStudentsState.mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await launchApp(buildRegister());
  await openClass();
});

test('a render error shows the error screen', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Try again returns to the class list', async () => {
  await pressButton('Try again');
  expect(screen.getByText('Physics 11B')).toBeOnTheScreen();
});
