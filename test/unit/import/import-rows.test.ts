import { applySelection } from '../../../src/services/import/rows/import-row-service';
import { previewRows } from '../../support/import-pipeline';

const ROSTER = [{ name: 'Ana Ruiz', rollNo: 'A1' }];

test.each([
  ['a1,ANA  RUIZ', 'duplicate', 'Already in this class', true],
  ['A2,ben okoro', 'duplicate', 'Same as row 2', true],
  ['A3,Ana Ruiz', 'ok', null, true],
  ['a1,Cara Lund', 'ok', 'Ana Ruiz also has this roll number', true],
  ['A2,Cara Lund', 'ok', 'Ben Okoro also has this roll number', true],
  [',Total', 'invalid', 'Not a student', true],
  ['A3,', 'invalid', 'Name is empty', false],
  [
    `A3,${'x'.repeat(101)}`,
    'invalid',
    'Name is too long (max 100 characters)',
    false,
  ],
  [
    `${'9'.repeat(21)},Cara`,
    'invalid',
    'Roll number is too long (max 20 characters)',
    false,
  ],
])('classifies "%s" as %s', (line, status, reason, isSelectable) => {
  const rows = previewRows(`Roll,Name\nA2,Ben Okoro\n${line}`, ROSTER);
  expect(rows[1]).toMatchObject({
    status,
    reason,
    isSelectable,
    isSelected: status === 'ok',
  });
});

describe('a class with space for one more student', () => {
  const rows = previewRows('Name\nAna Ruiz\nBen Okoro');

  test('flags the second row', () => {
    expect(applySelection(rows, 499)).toMatchObject([
      { isSelected: true },
      { isSelected: false, reason: 'Class is full (max 500 students)' },
    ]);
  });

  test('selects the second row once the first is deselected', () => {
    expect(applySelection(rows, 499, new Map([[0, false]]))).toMatchObject([
      { isSelected: false },
      { isSelected: true, status: 'ok' },
    ]);
  });
});
