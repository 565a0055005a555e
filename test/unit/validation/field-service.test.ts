import {
  validateClassFields,
  validateStudentFields,
} from '../../../src/services/validation/field-service';

describe.each([
  {
    validate: validateClassFields,
    entity: 'class',
    nameLimit: 80,
    optionalField: 'note',
    optionalLimit: 120,
    optionalError: 'Note is too long (max 120 characters)',
  },
  {
    validate: validateStudentFields,
    entity: 'student',
    nameLimit: 100,
    optionalField: 'rollNo',
    optionalLimit: 20,
    optionalError: 'Roll number is too long (max 20 characters)',
  },
])(
  '$entity fields',
  ({ validate, nameLimit, optionalField, optionalLimit, optionalError }) => {
    const validateTexts = (name, optionalText) =>
      validate({ name, [optionalField]: optionalText });

    test('both fields are normalized', () => {
      expect(validateTexts(' Jose\u0301  B ', ' 007 ')).toEqual({
        isValid: true,
        fields: { name: 'José B', [optionalField]: '007' },
      });
    });

    test(`a blank ${optionalField} becomes null`, () => {
      expect(validateTexts('A', '  ').fields[optionalField]).toBeNull();
    });

    test.each([
      ['nothing', ''],
      ['white space', ' \t\u00A0'],
      ['invisible characters', '\u200B\u200D\u0000'],
    ])('a name of %s is empty', (_title, name) => {
      expect(validateTexts(name, '').errors).toEqual({ name: 'Name is empty' });
    });

    test('texts at their limits after trimming are valid', () => {
      const name = ` ${'x'.repeat(nameLimit)} `;
      expect(validateTexts(name, 'x'.repeat(optionalLimit)).isValid).toBe(true);
    });

    test('each text over its limit has its own error', () => {
      const name = 'x'.repeat(nameLimit + 1);
      expect(validateTexts(name, 'x'.repeat(optionalLimit + 1))).toEqual({
        isValid: false,
        errors: {
          name: `Name is too long (max ${nameLimit} characters)`,
          [optionalField]: optionalError,
        },
      });
    });
  },
);
