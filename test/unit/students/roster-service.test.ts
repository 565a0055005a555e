import fc from 'fast-check';
import {
  formatRollNumber,
  getDuplicateKey,
  hasLeftBy,
  incrementRollNumber,
  sortStudents,
} from '../../../src/services/students/roster-service';
import {
  buildStudent,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../support/builders';

describe('sortStudents', () => {
  test.each([
    [['2', '8', '12', 'A2', 'A10', null]],
    [['0', '007', '8', '010']],
    [['a1', 'A2', 'b1', 'B2']],
    [['21CS9', '21CS010', '21EE1', '22CS1']],
    [['٢', '١٠']],
    [['२', '१०']],
    [['9007199254740992', '9007199254740993']],
  ])('orders every permutation of roll numbers as %j', rollNumbers => {
    const students = rollNumbers.map(rollNo =>
      buildStudent('Asha', { rollNo }),
    );
    const permutations = fc.shuffledSubarray(students, {
      minLength: students.length,
    });
    const property = fc.property(permutations, permutation => {
      expect(sortStudents(permutation)).toEqual(students);
    });
    fc.assert(property, { seed: 1 });
  });

  test.each([[['7', '7', '7']], [['a7', 'A7', 'A07']], [[null, null, null]]])(
    'orders the equal roll numbers %j by name',
    rollNumbers => {
      const students = ['Zara', 'Émile', 'ben'].map((name, index) =>
        buildStudent(name, { rollNo: rollNumbers[index] }),
      );
      const names = sortStudents(students).map(({ name }) => name);
      expect(names).toEqual(['ben', 'Émile', 'Zara']);
    },
  );

  test('orders equal names by insertion order', () => {
    const students = [1, 0].map(order => buildStudent('Asha', { order }));
    expect(sortStudents(students).map(({ order }) => order)).toEqual([0, 1]);
  });

  test('does not mutate its argument', () => {
    const students = [buildStudent('Zara'), buildStudent('Asha')];
    sortStudents(students);
    expect(students[0].name).toBe('Zara');
  });
});

describe('getDuplicateKey', () => {
  const getKey = ([name, rollNo = null]) => getDuplicateKey({ name, rollNo });

  test.each([
    ['case', ['Asha Rao', 'a1'], ['ASHA RAO', 'A1']],
    ['the case of ß', ['Strauß'], ['STRAUSS']],
    ['spacing', ['De Souza', 'A 1'], [' DeSouza\u00A0', 'A1']],
    ['Persian half spaces', ['علی\u200Cرضا'], ['علی رضا']],
    ['the apostrophe form', ['O’Dwyer'], ["O'Dwyer"]],
    ['composition', ['Jos\u00E9'], ['Jose\u0301']],
    ['character width', ['Asha', '１２'], ['Asha', '12']],
  ])('ignores %s', (_title, first, second) => {
    expect(getKey(first)).toBe(getKey(second));
  });

  test.each([
    ['roll numbers', ['Asha', '1'], ['Asha', '2']],
    ['a missing roll number', ['Asha', '1'], ['Asha']],
    ['accents', ['José'], ['Jose']],
    ['the boundary between the fields', ['Asha 1', '2'], ['Asha', '12']],
  ])('distinguishes %s', (_title, first, second) => {
    expect(getKey(first)).not.toBe(getKey(second));
  });
});

test.each([
  ['3', '4'],
  ['99', '100'],
  ['007', '008'],
  ['21CS009', '21CS010'],
  ['9007199254740992', '9007199254740993'],
  ['12A', null],
  [null, null],
])('the roll number after %s is %s', (rollNo, expectedRollNo) => {
  expect(incrementRollNumber(rollNo)).toBe(expectedRollNo);
});

test.each([
  [undefined, false],
  [TOMORROW, false],
  [TODAY, true],
  [YESTERDAY, true],
])(
  'with withdrawalDate=%s, hasLeftBy today is %s',
  (withdrawalDate, hasLeft) => {
    const student = buildStudent('Asha', { withdrawalDate });
    expect(hasLeftBy(student, TODAY)).toBe(hasLeft);
  },
);

test.each([
  ['0', 'Roll 0'],
  [null, null],
])('formatRollNumber(%s) is %s', (rollNo, expectedText) => {
  expect(formatRollNumber(rollNo)).toBe(expectedText);
});
