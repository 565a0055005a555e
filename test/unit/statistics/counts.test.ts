import fc from 'fast-check';
import { createMarkLookup } from '../../../src/services/sessions/session-record-service';
import { formatPercent } from '../../../src/services/sessions/statistics-format-service';
import {
  countAttendanceByStudent,
  getStudentCounts,
  sumSessionCounts,
} from '../../../src/services/sessions/statistics-service';
import {
  buildSession,
  buildStudents,
  TODAY,
  YESTERDAY,
} from '../../support/builders';
import {
  dateArbitrary,
  sessionsArbitrary,
  STUDENT_IDS,
} from '../../support/session-arbitraries';

test('a session counts only for the students in its markedIds', () => {
  const counts = countAttendanceByStudent([
    buildSession(YESTERDAY, { absent: ['Asha'] }),
    buildSession(TODAY, { present: ['Asha', 'Ben'] }),
  ]);
  expect(Object.fromEntries(counts)).toEqual({
    Asha: { present: 1, marked: 2 },
    Ben: { present: 1, marked: 1 },
  });
});

test('a student in no session has 0/0', () => {
  const counts = getStudentCounts(countAttendanceByStudent([]), 'Asha');
  expect(counts).toEqual({ present: 0, marked: 0 });
});

test('counts in any date range equal a linear search for each student', () => {
  const rangeArbitrary = fc.record(
    { startDate: dateArbitrary, endDate: dateArbitrary },
    { requiredKeys: [] },
  );
  const property = fc.property(
    sessionsArbitrary,
    rangeArbitrary,
    (sessions, range) => {
      const { startDate = '0000', endDate = '9999' } = range;
      const included = sessions.filter(
        ({ date }) => startDate <= date && date <= endDate,
      );
      const counts = countAttendanceByStudent(sessions, range);
      for (const id of STUDENT_IDS) {
        const countSessions = field =>
          included.filter(session => session[field].includes(id)).length;
        expect(getStudentCounts(counts, id)).toEqual({
          present: countSessions('presentIds'),
          marked: countSessions('markedIds'),
        });
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('2/2 and 10/20 pool to 54.5%', () => {
  const ids = buildStudents(20).map(({ id }) => id);
  const counts = sumSessionCounts([
    buildSession(YESTERDAY, { present: ids.slice(0, 2) }),
    buildSession(TODAY, { present: ids.slice(0, 10), absent: ids.slice(10) }),
  ]);
  expect(formatPercent(counts)).toBe('54.5%');
});

test('createMarkLookup distinguishes the three marks', () => {
  const session = buildSession(TODAY, { present: ['Asha'], absent: ['Ben'] });
  const marks = ['Asha', 'Ben', 'Chen'].map(createMarkLookup(session));
  expect(marks).toEqual(['present', 'absent', 'notCounted']);
});
