import { screen } from '@testing-library/react-native';
import { lightPalette } from '../../src/themes';
import {
  advanceTime,
  launchApp,
  openClass,
  pressButton,
  pressControl,
} from '../support/app-driver';
import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudents,
} from '../support/builders';
import {
  getDayCell,
  getDayColor,
  isDayOutlined,
} from '../support/calendar-driver';

const STUDENTS = buildStudents(40);

function buildCountedSession(date, presentCount, markedCount = 40) {
  const ids = STUDENTS.map(({ id }) => id);
  return buildSession(date, {
    present: ids.slice(0, presentCount),
    absent: ids.slice(presentCount, markedCount),
  });
}

const SESSIONS = [
  buildCountedSession('2027-02-25', 2, 2),
  buildCountedSession('2027-02-26', 10, 20),
  buildCountedSession('2027-03-19', 19),
  buildCountedSession('2027-03-22', 20),
  buildCountedSession('2027-03-23', 29),
  buildCountedSession('2027-03-24', 30),
];

async function openCalendar({ sessions = SESSIONS, archived = false } = {}) {
  const classes = [buildClass({ archived })];
  await launchApp(buildRegister({ classes, students: STUDENTS, sessions }));
  if (archived) {
    await pressControl('radio', 'Archived');
  }
  await openClass();
  await pressButton('Calendar');
}

describe('days', () => {
  test.each([
    ['Wednesday 24 March', '30 of 40 present', 'success'],
    ['Tuesday 23 March', '29 of 40 present', 'warning'],
    ['Monday 22 March', '20 of 40 present', 'warning'],
    ['Friday 19 March', '19 of 40 present', 'danger'],
  ])('"%s, %s" has a %s dot', async (dayName, description, colorName) => {
    await openCalendar();
    expect(getDayCell(dayName)).toHaveAccessibleName(
      `${dayName}, ${description}`,
    );
    expect(getDayColor(dayName)).toBe(lightPalette[colorName]);
  });

  test('an unmarked day has no dot', async () => {
    await openCalendar();
    expect(getDayColor('Sunday 21 March')).toBeUndefined();
  });

  test('only today is outlined', async () => {
    await openCalendar();
    expect(isDayOutlined('Thursday 25 March')).toBe(true);
    expect(isDayOutlined('Wednesday 24 March')).toBe(false);
  });

  test('days after today are disabled', async () => {
    await openCalendar();
    expect(getDayCell('Thursday 25 March')).toBeEnabled();
    expect(getDayCell('Friday 26 March')).toBeDisabled();
  });

  test('an archived class enables only its marked days', async () => {
    await openCalendar({ archived: true });
    expect(getDayCell('Wednesday 24 March')).toBeEnabled();
    expect(getDayCell('Thursday 25 March')).toBeDisabled();
  });
});

describe('months', () => {
  test('the next arrow stops at the current month', async () => {
    await openCalendar();
    await pressButton('Previous month');
    await pressButton('Next month');
    expect(screen.getByText('March 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  test('a new month is available from midnight', async () => {
    jest.setSystemTime(new Date('2027-03-31T23:59:50'));
    await openCalendar();
    await advanceTime(10_000);
    await pressButton('Next month');
    expect(getDayCell('Thursday 1 April')).toBeEnabled();
  });

  test('the summary pools the counts of the selected month', async () => {
    await openCalendar();
    await pressButton('Previous month');
    expect(screen.getByLabelText('Attendance: 54.5%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days marked: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Absences: 10')).toBeOnTheScreen();
  });

  test('the cards list the marked days, newest first', async () => {
    await openCalendar();
    await pressButton('Previous month');
    const cards = screen.getAllByLabelText(/^\d+ \w+ 2027,/);
    expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
      '26 February 2027, 10/20 present, 10 absent, 50%',
      '25 February 2027, 2/2 present, Nobody absent, 100%',
    ]);
  });

  test('a month without marks has an empty state and no summary', async () => {
    await openCalendar({ sessions: [] });
    expect(screen.getByText('No days marked in March')).toBeOnTheScreen();
    expect(screen.queryByText('Absences')).toBeNull();
  });

  test('the empty state links to the last marked month', async () => {
    await openCalendar({ sessions: [buildCountedSession('2026-12-18', 40)] });
    await pressButton('Go to December 2026');
    expect(screen.getByText('40/40 present')).toBeOnTheScreen();
  });
});
