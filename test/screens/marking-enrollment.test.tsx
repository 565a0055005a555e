import { pressButton } from '../support/app-driver';
import {
  buildRegister,
  buildSession,
  buildStudent,
  buildTimestamp,
  TODAY,
  YESTERDAY,
} from '../support/builders';
import {
  getListedMarks,
  launchMarking,
  longPressStudent,
  selectDate,
  toggleStudent,
} from '../support/marking-driver';

const UNMARKED_DATE = '2027-03-23';

beforeEach(() =>
  launchMarking(
    buildRegister({
      students: [
        buildStudent('Asha'),
        buildStudent('Excused'),
        buildStudent('Joined', { createdAt: buildTimestamp(TODAY) }),
        buildStudent('Returned', {
          enrollmentGaps: [{ startDate: UNMARKED_DATE, endDate: YESTERDAY }],
        }),
      ],
      sessions: [buildSession(YESTERDAY, { present: ['Asha'] })],
    }),
  ),
);

test.each([
  ['Joined', YESTERDAY, 'Not counted'],
  ['Joined', UNMARKED_DATE, 'Not counted'],
  ['Returned', YESTERDAY, 'Not counted'],
  ['Returned', UNMARKED_DATE, 'Not counted'],
  ['Excused', YESTERDAY, 'Absent'],
])('two taps on "%s" on %s give %s', async (name, date, expectedMark) => {
  await selectDate(date);
  await toggleStudent(name);
  await toggleStudent(name);
  expect(getListedMarks()[name]).toBe(expectedMark);
});

test('a long press records an absence before the student was added', async () => {
  await selectDate(YESTERDAY);
  await longPressStudent('Joined');
  expect(getListedMarks().Joined).toBe('Absent');
});

test('All present on a new day skips only a student in an enrollment gap', async () => {
  await selectDate(UNMARKED_DATE);
  await pressButton('All present');
  expect(getListedMarks()).toEqual({
    Asha: 'Present',
    Excused: 'Present',
    Joined: 'Present',
    Returned: 'Not counted',
  });
});
