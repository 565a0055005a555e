import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  longPressControl,
  openClass,
  pressButton,
  pressHardwareBack,
  restartApp,
} from '../support/app-driver';
import { buildRegister, buildStudents } from '../support/builders';

test('a created class is listed after a restart', async () => {
  const adapters = await launchApp();
  await pressButton('Create class');
  await enterText('Class name', 'Physics 11B');
  await pressButton('Save');
  await restartApp(adapters);
  expect(screen.getByText('Physics 11B')).toBeOnTheScreen();
});

test('the delete confirmation states the student and day counts', async () => {
  await launchApp(buildRegister({ students: buildStudents(40) }));
  await longPressControl('button', /^Physics 11B/);
  await pressButton('Delete');
  expect(screen.getByText(/40 students and 0 days/)).toBeOnTheScreen();
});

test('hardware back returns from Class Detail', async () => {
  await launchApp(buildRegister({ students: buildStudents(40) }));
  await openClass();
  expect(screen.getByText('Student 40')).toBeOnTheScreen();
  await pressHardwareBack();
  expect(screen.getByText('Classes')).toBeOnTheScreen();
});
