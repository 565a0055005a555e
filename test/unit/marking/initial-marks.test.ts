import {
  applyDraft,
  createInitialMarks,
} from '../../../src/services/sessions/initial-marks-service';
import {
  buildSession,
  buildStudent,
  buildTimestamp,
  TODAY,
  YESTERDAY,
} from '../../support/builders';

const asha = buildStudent('Asha');
const ben = buildStudent('Ben');
const benAddedToday = buildStudent('Ben', {
  createdAt: buildTimestamp(TODAY, '09:30'),
});

function getInitialMarks(date, roster, sessions = []) {
  return Object.fromEntries(
    createInitialMarks({ roster, sessions, date, today: TODAY }),
  );
}

describe('a new session', () => {
  const earlierSession = buildSession('2027-03-02', { present: ['Asha'] });

  test('for today counts the whole roster as absent', () => {
    expect(
      getInitialMarks(TODAY, [asha, benAddedToday], [earlierSession]),
    ).toEqual({ Asha: 'absent', Ben: 'absent' });
  });

  test('for a past date does not count a later student who is missing from a session', () => {
    expect(
      getInitialMarks(YESTERDAY, [asha, benAddedToday], [earlierSession]).Ben,
    ).toBe('notCounted');
  });

  test('for a past date counts a later student who is in every session', () => {
    const session = buildSession(TODAY, { present: ['Asha', 'Ben'] });
    expect(
      getInitialMarks('2027-03-01', [asha, benAddedToday], [session]).Ben,
    ).toBe('absent');
  });

  test('for a past date counts a later student when no session exists', () => {
    expect(getInitialMarks('2027-03-01', [benAddedToday]).Ben).toBe('absent');
  });

  test.each([
    [YESTERDAY, '23:55', 'absent'],
    [TODAY, '00:05', 'notCounted'],
  ])(
    'for yesterday treats a student added on %s at %s as %s',
    (date, time, expectedMark) => {
      const student = buildStudent('Ben', {
        createdAt: buildTimestamp(date, time),
      });
      expect(
        getInitialMarks(YESTERDAY, [asha, student], [earlierSession]).Ben,
      ).toBe(expectedMark);
    },
  );

  test.each([
    ['2027-03-09', 'absent'],
    ['2027-03-10', 'notCounted'],
    ['2027-03-19', 'notCounted'],
    ['2027-03-20', 'absent'],
  ])(
    'for %s treats a student with a gap from 10 to 19 March as %s',
    (date, expectedMark) => {
      const enrollmentGaps = [
        { startDate: '2027-03-10', endDate: '2027-03-19' },
      ];
      expect(getInitialMarks(date, [{ ...ben, enrollmentGaps }]).Ben).toBe(
        expectedMark,
      );
    },
  );

  test('omits a student on their withdrawal date', () => {
    expect(
      getInitialMarks(TODAY, [asha, { ...ben, withdrawalDate: TODAY }]),
    ).toEqual({ Asha: 'absent' });
  });

  test('counts a student before their withdrawal date', () => {
    expect(
      getInitialMarks(YESTERDAY, [{ ...ben, withdrawalDate: TODAY }]).Ben,
    ).toBe('absent');
  });
});

describe('a saved session', () => {
  const todaySession = buildSession(TODAY, { present: ['Asha'] });

  test('loads its marks', () => {
    const session = buildSession(YESTERDAY, {
      present: ['Asha'],
      absent: ['Ben'],
    });
    expect(getInitialMarks(YESTERDAY, [asha, ben], [session])).toEqual({
      Asha: 'present',
      Ben: 'absent',
    });
  });

  test('for today counts a student added since it was saved', () => {
    expect(
      getInitialMarks(TODAY, [asha, benAddedToday], [todaySession]).Ben,
    ).toBe('absent');
  });

  test('for today keeps an excused student not counted', () => {
    expect(getInitialMarks(TODAY, [asha, ben], [todaySession]).Ben).toBe(
      'notCounted',
    );
  });

  test('for a past date does not count a student added since', () => {
    const session = buildSession(YESTERDAY, { present: ['Asha'] });
    expect(
      getInitialMarks(YESTERDAY, [asha, benAddedToday], [session]).Ben,
    ).toBe('notCounted');
  });

  test('keeps the mark of a student who left on that date', () => {
    expect(
      getInitialMarks(
        TODAY,
        [{ ...asha, withdrawalDate: TODAY }],
        [todaySession],
      ).Asha,
    ).toBe('present');
  });
});

describe('applyDraft', () => {
  function getDraftMarks(roster) {
    const initialMarks = createInitialMarks({
      roster,
      sessions: [],
      date: TODAY,
      today: TODAY,
    });
    const draft = buildSession(TODAY, { present: ['Asha'] });
    return Object.fromEntries(applyDraft(initialMarks, draft, roster));
  }

  test('restores present and not counted marks', () => {
    expect(getDraftMarks([asha, ben])).toEqual({
      Asha: 'present',
      Ben: 'notCounted',
    });
  });

  test('keeps the initial mark of a student added since', () => {
    expect(getDraftMarks([asha, benAddedToday]).Ben).toBe('absent');
  });

  test('ignores a deleted student', () => {
    expect(getDraftMarks([ben])).not.toHaveProperty('Asha');
  });
});
