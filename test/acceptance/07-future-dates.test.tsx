import { screen } from '@testing-library/react-native';
import { buildRegister, buildStudents, TOMORROW } from '../support/builders';
import { launchMarking, selectDate } from '../support/marking-driver';

test('tomorrow cannot be selected in the date picker', async () => {
  await launchMarking(buildRegister({ students: buildStudents(3) }));

  await selectDate(TOMORROW);

  expect(screen.getByText('Today, 25 Mar')).toBeOnTheScreen();
});
