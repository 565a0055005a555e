import fc from 'fast-check';
import { calculateColumnCount } from '../../../src/screens/marking/grid-layout-utils';
import { createTileLabels } from '../../../src/services/students/tile-label-service';
import { buildStudent, buildStudents } from '../../support/builders';

function listLabels(students) {
  return [...createTileLabels(students).values()];
}

function labelRollNumbers(rollNumbers) {
  return listLabels(
    rollNumbers.map((rollNo, index) =>
      buildStudent(`Student ${index}`, { rollNo }),
    ),
  );
}

function shortenRollNumbers(rollNumbers) {
  return labelRollNumbers(rollNumbers).map(
    label => label.shortRollNumber ?? label.lines[0],
  );
}

const ROLL_NUMBERS_WITH_OUTLIER = [
  ...Array.from({ length: 20 }, (_item, index) => `2021/CSE/0${101 + index}`),
  '2020/CSE/0077',
];

describe('createTileLabels', () => {
  test('shortens the other roll numbers when one has another prefix', () => {
    expect(shortenRollNumbers(ROLL_NUMBERS_WITH_OUTLIER).slice(-2)).toEqual([
      '120',
      '2020/CSE/0077',
    ]);
  });

  test('moves an unusually long roll number to the small text', () => {
    expect(labelRollNumbers(ROLL_NUMBERS_WITH_OUTLIER).at(-1)).toEqual({
      shortRollNumber: null,
      lines: ['2020/CSE/0077', 'Student'],
    });
  });

  test('keeps a compound Arabic first name whole', () => {
    const student = buildStudent('عبد الله أحمد', { rollNo: '1' });
    expect(listLabels([student])[0].lines).toEqual(['عبد الله']);
  });

  test.each([
    ['21CS041 21CS042', '041 042'],
    ['21CS001 21CS120', '001 120'],
    ['21CS041 21ME041', 'CS041 ME041'],
    ['21CS041 22LE003', '21CS041 22LE003'],
    ['1101 1102', '1101 1102'],
    ['1 10 11', '1 10 11'],
  ])('shortens %s to %s', (rollNumbers, expected) => {
    expect(shortenRollNumbers(rollNumbers.split(' ')).join(' ')).toBe(expected);
  });

  test('keeps distinct roll numbers distinct', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.stringMatching(/^21C?S?[012]{1,5}$/)),
        rollNumbers => {
          expect(new Set(shortenRollNumbers(rollNumbers)).size).toBe(
            rollNumbers.length,
          );
        },
      ),
      { seed: 41 },
    );
  });

  test.each(['Aisha Khan', 'Khan, Aisha', 'K. Aisha', 'K.R. Aisha', 'Aisha'])(
    'shows the first name of %s beside a roll number',
    name => {
      expect(
        listLabels([buildStudent(name, { rollNo: '1' })])[0].lines,
      ).toEqual(['Aisha']);
    },
  );

  test('shows the whole name without a roll number', () => {
    expect(listLabels([buildStudent('Aisha Noor Khan')])[0].lines).toEqual([
      'Aisha',
      'Noor Khan',
    ]);
  });
});

describe('calculateColumnCount', () => {
  test.each([
    [320, 1, 4],
    [360, 1, 5],
    [390, 1, 5],
    [820, 1, 8],
    [390, 2, 2],
  ])(
    'at width %i and font scale %i is %i',
    (width, fontScale, expectedCount) => {
      expect(
        calculateColumnCount(listLabels(buildStudents(40)), width, fontScale),
      ).toBe(expectedCount);
    },
  );

  test('is not lowered by one long roll number', () => {
    expect(
      calculateColumnCount(labelRollNumbers(ROLL_NUMBERS_WITH_OUTLIER), 390, 1),
    ).toBe(5);
  });

  test('is lower for roll numbers that cannot be shortened', () => {
    expect(
      calculateColumnCount(labelRollNumbers(['21CS041', '22LE003']), 390, 1),
    ).toBe(3);
  });
});
