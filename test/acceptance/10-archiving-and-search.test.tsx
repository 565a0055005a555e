import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  longPressControl,
  openClass,
  pressButton,
  pressControl,
} from '../support/app-driver';
import { buildRegister, buildStudents } from '../support/builders';

test('an archived class is listed only under the Archived toggles and cannot be marked', async () => {
  await launchApp(buildRegister({ students: buildStudents(3) }));
  await longPressControl('button', /^Physics 11B/);
  await pressButton('Archive');
  expect(screen.queryByText('Physics 11B')).toBeNull();

  await pressButton('Search classes and students');
  for (const query of ['student', 'physics']) {
    await enterText('Class, name or roll no.', query);
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  }
  await pressControl('checkbox', 'Include archived');
  expect(
    screen.getByRole('button', { name: /^Physics 11B ·/ }),
  ).toHaveTextContent(/Archived/);

  await pressButton('Back');
  await pressControl('radio', 'Archived');
  await openClass();
  expect(
    screen.getByRole('button', { name: 'Mark attendance' }),
  ).toBeDisabled();
});
