import {
  canOpenDay,
  getInitialMonth,
} from '../../../src/services/sessions/calendar-service';
import {
  buildSession,
  buildStudent,
  TODAY,
  TOMORROW,
} from '../../support/builders';

const SESSIONS = [
  buildSession('2027-01-29', { present: ['Asha', 'Ben'] }),
  buildSession('2027-02-26', { present: ['Ben'] }),
];
const WITHDRAWN_STUDENT = buildStudent('Asha', { withdrawalDate: TODAY });

function buildContext(overrides) {
  return { sessions: SESSIONS, isArchived: false, today: TODAY, ...overrides };
}

describe('getInitialMonth', () => {
  test.each([
    ['an active class', '2027-03', {}],
    ['an enrolled student', '2027-03', { student: buildStudent('Asha') }],
    ['an archived class', '2027-02', { isArchived: true }],
    ['a withdrawn student', '2027-01', { student: WITHDRAWN_STUDENT }],
    [
      'an archived class without sessions',
      '2027-03',
      { isArchived: true, sessions: [] },
    ],
    [
      'an archived class with a future session',
      '2027-01',
      { isArchived: true, today: '2027-01-31' },
    ],
  ])('%s starts on %s', (_title, expectedMonth, overrides) => {
    expect(getInitialMonth(buildContext(overrides))).toBe(expectedMonth);
  });
});

describe('canOpenDay', () => {
  test('is true for a mark saved on the withdrawal date', () => {
    const context = buildContext({
      student: WITHDRAWN_STUDENT,
      sessions: [buildSession(TODAY, { absent: ['Asha'] })],
    });
    expect(canOpenDay(context, TODAY)).toBe(true);
  });

  test('is false for a session after today', () => {
    const context = buildContext({
      sessions: [buildSession(TOMORROW, { present: ['Asha'] })],
    });
    expect(canOpenDay(context, TOMORROW)).toBe(false);
  });
});
