import fc from 'fast-check';
import {
  formatCount,
  getInitials,
  joinDetails,
  normalizeText,
} from '../../../src/utils/text-utils';

describe('normalizeText', () => {
  test.each([
    ['trims and collapses spaces', '  Asha   Rao ', 'Asha Rao'],
    ['replaces other white space', 'Asha\u00A0\t\r\nRao', 'Asha Rao'],
    ['replaces control characters', 'Asha\u0085Rao\u0000', 'Asha Rao'],
    ['removes zero-width characters', '\uFEFFAs\u200Bha\u00AD', 'Asha'],
    ['removes direction marks', '\u202B\u061Cعمر\u200F\u202C', 'عمر'],
    ['removes joiners that follow no letter', '\u200D \u200C', ''],
    ['composes accents', 'Jose\u0301', 'Jos\u00E9'],
  ])('%s', (_title, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  test.each([
    ['Persian', 'علی\u200Cرضا'],
    ['Marathi', 'सुर्\u200Dया'],
    ['Malayalam', 'മോഹന്\u200D'],
  ])('keeps the joiner in a %s name', (_language, name) => {
    expect(normalizeText(name)).toBe(name);
  });

  test('is idempotent', () => {
    const unit = fc.constantFrom(...'e😀 \n\0\u00A0\u0301\u200B\u200C\u200D');
    const property = fc.property(fc.string({ unit }), text => {
      const normalizedText = normalizeText(text);
      expect(normalizeText(normalizedText)).toBe(normalizedText);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test.each([
  ['Asha Devi Rao', 'AR'],
  ['madonna', 'M'],
  ['(Élodie) "Zoe" -', 'ÉZ'],
  ['अनन्या शर्मा', 'अश'],
  ['𠮷田', '𠮷'],
  ['?', ''],
])('the initials of %s are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  [[0, 'day'], '0 days'],
  [[1, 'day'], '1 day'],
  [[2, 'class', 'classes'], '2 classes'],
])('formatCount of %j is "%s"', (args, expectedText) => {
  expect(formatCount(...args)).toBe(expectedText);
});

test('joinDetails omits empty parts', () => {
  expect(joinDetails('Lab', null, '', false, 'Roll 2')).toBe('Lab · Roll 2');
});
