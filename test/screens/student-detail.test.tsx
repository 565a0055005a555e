import { screen } from '@testing-library/react-native';
import { addDays } from '../../src/utils/date-utils';
import {
  launchApp,
  openClass,
  openStudent,
  pressButton,
  pressControl,
} from '../support/app-driver';
import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudent,
  YESTERDAY,
} from '../support/builders';
import { getDayCell } from '../support/calendar-driver';

const SESSIONS = [
  buildSession('2027-02-26', { present: ['Asha', 'Ben'] }),
  buildSession('2027-03-22', { present: ['Asha', 'Ben'] }),
  buildSession('2027-03-23', { present: ['Ben'], absent: ['Asha'] }),
  buildSession('2027-03-24', { present: ['Ben'] }),
];

/** Consecutive days up to yesterday. */
function buildHistory(presentCount, markedCount) {
  return Array.from({ length: markedCount }, (_item, index) =>
    buildSession(addDays(YESTERDAY, -index), {
      [index < presentCount ? 'present' : 'absent']: ['Asha'],
    }),
  );
}

async function openStudentDetail({
  sessions = SESSIONS,
  archived = false,
  withdrawalDate = undefined,
} = {}) {
  await launchApp(
    buildRegister({
      classes: [buildClass({ archived })],
      students: [
        buildStudent('Asha', { rollNo: '3', withdrawalDate }),
        buildStudent('Ben'),
      ],
      sessions,
    }),
  );
  if (archived) {
    await pressControl('radio', 'Archived');
  }
  await openClass();
  await openStudent('Asha');
}

describe('figures', () => {
  test('the header shows the name, class and roll number', async () => {
    await openStudentDetail();
    expect(screen.getByRole('heading', { name: 'Asha' })).toBeOnTheScreen();
    expect(screen.getByText('Physics 11B · Roll 3')).toBeOnTheScreen();
  });

  test('the ring shows the percentage and its fraction', async () => {
    await openStudentDetail({ sessions: buildHistory(34, 48) });
    expect(screen.getByText('70.8%')).toBeOnTheScreen();
    expect(screen.getByText('34/48 days')).toBeOnTheScreen();
  });

  test('one absence is 0% of 1 day', async () => {
    await openStudentDetail({ sessions: buildHistory(0, 1) });
    expect(screen.getByText('0%')).toBeOnTheScreen();
    expect(screen.getByText('0/1 day')).toBeOnTheScreen();
  });

  test('the counts exclude a day that does not count the student', async () => {
    await openStudentDetail();
    expect(screen.getByLabelText('Present: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Absent: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Marked: 3')).toBeOnTheScreen();
  });

  test('a student who was never marked has no percentage', async () => {
    await openStudentDetail({ sessions: [] });
    expect(screen.getByText('—')).toBeOnTheScreen();
    expect(screen.getByText('Not marked yet')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|0\/0/)).toBeNull();
  });
});

describe('days to reach 75%', () => {
  test.each([
    [34, 48, 'Needs the next 8 days to reach 75%'],
    [2, 3, 'Needs the next day to reach 75%'],
  ])('%i/%i shows "%s"', async (present, marked, expectedMessage) => {
    await openStudentDetail({ sessions: buildHistory(present, marked) });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['at exactly 75%', { sessions: buildHistory(3, 4) }],
    ['who has left', { withdrawalDate: YESTERDAY }],
    ['in an archived class', { archived: true }],
  ])('the banner is hidden for a student %s', async (_title, options) => {
    await openStudentDetail(options);
    expect(screen.queryByText(/^Needs/)).toBeNull();
  });
});

describe('calendar', () => {
  test.each([
    ['Monday 22 March, present', '22P'],
    ['Tuesday 23 March, absent', '23A'],
    ['Wednesday 24 March, not marked', '24'],
    ['Thursday 25 March, not marked', '25'],
  ])('"%s" shows %s', async (label, expectedText) => {
    await openStudentDetail();
    expect(screen.getByLabelText(label)).toHaveTextContent(expectedText);
  });

  test('the fraction follows the selected month', async () => {
    await openStudentDetail();
    expect(screen.getByText('March: 1/2 days · 50%')).toBeOnTheScreen();
    await pressButton('Previous month');
    expect(screen.getByText('February: 1/1 day · 100%')).toBeOnTheScreen();
    await pressButton('Previous month');
    expect(screen.getByText('January: no days marked')).toBeOnTheScreen();
  });
});

describe('a student who has left', () => {
  test('the withdrawal date is shown', async () => {
    await openStudentDetail({ withdrawalDate: YESTERDAY });
    expect(
      screen.getByText('Left this class on 24 March 2027'),
    ).toBeOnTheScreen();
  });

  test('days from the withdrawal date are disabled', async () => {
    await openStudentDetail({ withdrawalDate: YESTERDAY });
    expect(getDayCell('Tuesday 23 March')).toBeEnabled();
    expect(getDayCell('Wednesday 24 March')).toBeDisabled();
  });
});

describe('an archived class', () => {
  test('only marked days are enabled', async () => {
    await openStudentDetail({ archived: true });
    expect(getDayCell('Tuesday 23 March')).toBeEnabled();
    expect(getDayCell('Thursday 25 March')).toBeDisabled();
  });

  test('Unarchive enables the unmarked days', async () => {
    await openStudentDetail({ archived: true });
    await pressButton('Unarchive');
    expect(getDayCell('Thursday 25 March')).toBeEnabled();
  });
});
