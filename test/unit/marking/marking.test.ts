import {
  clearMarks,
  countMarks,
  getSessionIds,
  markAllPresent,
  toggleCounted,
  togglePresent,
} from '../../../src/services/sessions/marking-service';

const MIXED_MARKS = new Map([
  ['Asha', 'present'],
  ['Ben', 'absent'],
  ['Chen', 'notCounted'],
]);

const buildMarks = mark => new Map([['Asha', mark]]);

test.each([
  ['absent', 'present'],
  ['present', 'absent'],
  ['notCounted', 'present'],
])('togglePresent changes %s to %s', (mark, expectedMark) => {
  expect(togglePresent(buildMarks(mark), 'Asha')).toEqual(
    buildMarks(expectedMark),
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
  expect([...markAllPresent(MIXED_MARKS, false).values()]).toEqual([
    'present',
    'present',
    'present',
  ]);
});

test('markAllPresent skips students who are not counted in a saved session', () => {
  expect([...markAllPresent(MIXED_MARKS, true).values()]).toEqual([
    'present',
    'present',
    'notCounted',
  ]);
});

test('clearMarks adds no absence for a student who started as not counted', () => {
  const allPresent = markAllPresent(MIXED_MARKS, false);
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
