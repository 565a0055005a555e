import {
  clearMarks,
  countMarks,
  getSessionIds,
  markAllPresent,
  toggleCounted,
  togglePresent,
} from '../../../src/services/sessions/marking-service';
import {
  buildStudent,
  buildTimestamp,
  TODAY,
  YESTERDAY,
} from '../../support/builders';

const MIXED_MARKS = new Map([
  ['Asha', 'present'],
  ['Ben', 'absent'],
  ['Chen', 'notCounted'],
]);

const STUDENTS = [...MIXED_MARKS.keys()].map(name => buildStudent(name));

const buildMarks = mark => new Map([['Asha', mark]]);

test.each([
  ['absent', 'present'],
  ['present', 'absent'],
  ['notCounted', 'present'],
])('togglePresent changes %s to %s', (mark, expectedMark) => {
  const initialMarks = buildMarks(mark);
  expect(
    togglePresent(initialMarks, STUDENTS[0], { date: TODAY, initialMarks }),
  ).toEqual(buildMarks(expectedMark));
});

test('togglePresent gives absent on a counted day before the student was added', () => {
  const student = buildStudent('Asha', { createdAt: buildTimestamp(TODAY) });
  const day = { date: YESTERDAY, initialMarks: buildMarks('absent') };
  expect(togglePresent(buildMarks('present'), student, day)).toEqual(
    buildMarks('absent'),
  );
});

test.each([
  ['present', 'notCounted'],
  ['absent', 'notCounted'],
  ['notCounted', 'absent'],
])('toggleCounted changes %s to %s', (mark, expectedMark) => {
  expect(toggleCounted(buildMarks(mark), 'Asha')).toEqual(
    buildMarks(expectedMark),
  );
});

test('markAllPresent marks everyone in a new session', () => {
  const day = { date: TODAY, isSaved: false };
  expect([...markAllPresent(MIXED_MARKS, STUDENTS, day).values()]).toEqual([
    'present',
    'present',
    'present',
  ]);
});

test('markAllPresent skips students who are not counted in a saved session', () => {
  const day = { date: TODAY, isSaved: true };
  expect([...markAllPresent(MIXED_MARKS, STUDENTS, day).values()]).toEqual([
    'present',
    'present',
    'notCounted',
  ]);
});

test('clearMarks adds no absence for a student who started as not counted', () => {
  const allPresent = new Map(STUDENTS.map(({ id }) => [id, 'present']));
  expect([...clearMarks(allPresent, MIXED_MARKS).values()]).toEqual([
    'absent',
    'absent',
    'notCounted',
  ]);
});

test('getSessionIds omits students who are not counted', () => {
  expect(getSessionIds(MIXED_MARKS)).toEqual({
    presentIds: ['Asha'],
    markedIds: ['Asha', 'Ben'],
  });
});

test('countMarks omits students who are not counted', () => {
  expect(countMarks(MIXED_MARKS)).toEqual({ present: 1, marked: 2 });
});
