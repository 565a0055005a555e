import { areArraysEqual, groupByKey } from '../../../src/utils/array-utils';

test('groupByKey keeps the order of keys and of items', () => {
  const groups = groupByKey(['b2', 'a1', 'b1'], text => text[0]);
  expect([...groups]).toEqual([
    ['b', ['b2', 'b1']],
    ['a', ['a1']],
  ]);
});

test.each([
  [['a', 'b'], ['a', 'b'], true],
  [['a', 'b'], ['b', 'a'], false],
  [['a'], ['a', 'b'], false],
  [[{}], [{}], false],
])('areArraysEqual(%j, %j) is %s', (first, second, isEqual) => {
  expect(areArraysEqual(first, second)).toBe(isEqual);
});
