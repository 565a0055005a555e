import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  openClass,
  pressButton,
} from '../support/app-driver';
import {
  buildRegister,
  buildSession,
  buildStudent,
  YESTERDAY,
} from '../support/builders';
import { toggleStudent } from '../support/marking-driver';

test('a student added after two sessions and present in the third has 100% (1/1)', async () => {
  const sessions = ['2027-03-23', YESTERDAY].map(date =>
    buildSession(date, { present: ['Asha'] }),
  );
  await launchApp(
    buildRegister({ students: [buildStudent('Asha')], sessions }),
  );
  await openClass();

  await pressButton('Add student');
  await enterText('Name', 'Ben');
  await pressButton('Save');
  await pressButton('Mark attendance');
  await toggleStudent('Ben');
  await pressButton('Save');

  expect(screen.getByLabelText('Ben, 1/1, 100%')).toBeOnTheScreen();
});
