import { screen } from '@testing-library/react-native';
import { lightPalette } from '../../src/themes';
import { openClass, pressButton } from '../support/app-driver';
import { buildRegister, buildStudents } from '../support/builders';
import { getDayColor } from '../support/calendar-driver';
import { launchMarking, toggleStudent } from '../support/marking-driver';

test('28 of 30 tapped gives a green day, and 0% (0/1) for an untapped student', async () => {
  const students = buildStudents(30);
  await launchMarking(buildRegister({ students }));

  for (const { name } of students.slice(0, 28)) {
    await toggleStudent(name);
  }
  await pressButton('Save');

  await openClass();
  expect(
    screen.getByLabelText('Student 30, Roll 30 · 0/1, 0%'),
  ).toBeOnTheScreen();
  await pressButton('Calendar');
  expect(getDayColor('Thursday 25 March')).toBe(lightPalette.success);
});
