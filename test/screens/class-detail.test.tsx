import { screen } from '@testing-library/react-native';
import {
  launchApp,
  openClass,
  pressButton,
  pressControl,
} from '../support/app-driver';
import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudent,
  TODAY,
  YESTERDAY,
} from '../support/builders';

function listStudentNames() {
  return screen
    .queryAllByLabelText(/, ([\d.]+%|—)$/)
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

describe('a class with a student who has left', () => {
  beforeEach(async () => {
    await launchApp(
      buildRegister({
        students: [
          buildStudent('Asha', { rollNo: '1', withdrawalDate: TODAY }),
          buildStudent('Ben'),
          buildStudent('Chen', { rollNo: '12' }),
          buildStudent('Diya', { rollNo: '2' }),
        ],
        sessions: [
          buildSession(YESTERDAY, {
            present: ['Ben', 'Diya'],
            absent: ['Asha', 'Chen'],
          }),
          buildSession(TODAY, { present: ['Ben', 'Chen', 'Diya'] }),
        ],
      }),
    );
    await openClass();
  });

  test('lists students by roll number, then those without one, then "Left"', () => {
    expect(listStudentNames()).toEqual(['Diya', 'Chen', 'Ben', 'Asha']);
    expect(screen.getByRole('heading', { name: 'Left' })).toBeOnTheScreen();
  });

  test('pools the counts of every day in the class rate', () => {
    expect(screen.getByLabelText('Attendance: 71.4%')).toBeOnTheScreen();
  });

  test('excludes that student from the counts', () => {
    expect(screen.getByText('All 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Below 75%: 1')).toBeOnTheScreen();
  });

  test('filters to the enrolled students below 75%', async () => {
    await pressControl('radio', 'Below 75%');
    expect(listStudentNames()).toEqual(['Chen']);
  });
});

test('Unarchive enables the Mark button', async () => {
  await launchApp(
    buildRegister({
      classes: [buildClass({ archived: true })],
      students: [buildStudent('Asha')],
    }),
  );
  await pressControl('radio', 'Archived');
  await openClass();
  await pressButton('Unarchive');
  expect(screen.getByRole('button', { name: 'Mark attendance' })).toBeEnabled();
});
