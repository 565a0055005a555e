import fc from 'fast-check';
import { buildReport } from '../../../src/services/reports/report-data-service';
import { countAttendanceByStudent } from '../../../src/services/sessions/statistics-service';
import { addDays, getMonthRange } from '../../../src/utils/date-utils';
import { buildSession, buildStudent } from '../../support/builders';
import { buildReportRequest } from '../../support/report-utils';

const roster = ['Asha', 'Ben', '__proto__'].map(name => buildStudent(name));
const sessions = [
  buildSession('2027-01-31', { present: ['Ben'], absent: ['Asha'] }),
  buildSession('2027-03-01', { present: ['Asha'] }),
  buildSession('2027-03-31', { present: ['Asha'], absent: ['__proto__'] }),
  buildSession('2027-04-01', { absent: ['Asha'] }),
];
const MARCH = { startMonth: '2027-03', endMonth: '2027-03' };

function buildMonths(overrides = {}) {
  return buildReport(buildReportRequest({ roster, sessions, ...overrides }))
    .months;
}

test('a month without attendance is omitted', () => {
  expect(buildMonths().map(({ month }) => month)).toEqual([
    '2027-01',
    '2027-03',
    '2027-04',
  ]);
});

test('a month whose sessions count no student is omitted', () => {
  const months = buildMonths({
    sessions: [...sessions, buildSession('2027-05-03', {})],
  });
  expect(months.at(-1).month).toBe('2027-04');
});

test('a student appears only in months where they have a mark', () => {
  const names = buildMonths().map(({ rows }) =>
    rows.map(row => row.student.name),
  );
  expect(names).toEqual([['Asha', 'Ben'], ['Asha', '__proto__'], ['Asha']]);
});

test('a day before a student joined is not counted', () => {
  expect(buildMonths({ range: MARCH })[0].rows[1]).toMatchObject({
    marks: ['notCounted', 'absent'],
    monthCounts: { present: 0, marked: 1 },
  });
});

test('overall includes days before the range and excludes later days', () => {
  expect(buildMonths({ range: MARCH })[0].rows[0].overallCounts).toEqual({
    present: 2,
    marked: 3,
  });
});

test("a student's report has only their months and their row", () => {
  expect(buildMonths({ student: roster[1] })).toMatchObject([
    {
      month: '2027-01',
      counts: { present: 1, marked: 1 },
      rows: [{ student: roster[1] }],
    },
  ]);
});

test('a range without attendance throws', () => {
  const range = { startMonth: '2027-02', endMonth: '2027-02' };
  expect(() => buildMonths({ range })).toThrow('startMonth=2027-02');
});

test('every figure equals the shared statistics for the same dates', () => {
  const dayMarks = fc.array(fc.constantFrom('P', 'A', '-'), {
    minLength: 3,
    maxLength: 3,
  });
  const range = { startMonth: '2026-11', endMonth: '2027-12' };
  const selectIds = (marks, mark) =>
    roster
      .filter((_student, index) => marks[index] === mark)
      .map(({ id }) => id);

  fc.assert(
    fc.property(
      fc.array(dayMarks, { maxLength: 10 }),
      fc.constantFrom(undefined, ...roster),
      (days, student) => {
        const earlierSessions = days.map((marks, index) =>
          buildSession(addDays('2026-09-01', 15 * index), {
            present: selectIds(marks, 'P'),
            absent: selectIds(marks, 'A'),
          }),
        );
        const allSessions = [...earlierSessions, ...sessions];
        for (const { month, rows } of buildMonths({
          sessions: allSessions,
          range,
          student,
        })) {
          const { startDate, endDate } = getMonthRange(month);
          const monthCounts = countAttendanceByStudent(allSessions, {
            startDate,
            endDate,
          });
          const overallCounts = countAttendanceByStudent(allSessions, {
            endDate,
          });
          for (const row of rows) {
            expect(row.monthCounts).toEqual(monthCounts.get(row.student.id));
            expect(row.overallCounts).toEqual(
              overallCounts.get(row.student.id),
            );
          }
        }
      },
    ),
    { seed: 1 },
  );
});
