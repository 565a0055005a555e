import { z } from 'zod';
import {
  MAX_CLASS_NAME_LENGTH,
  MAX_CLASS_NOTE_LENGTH,
  MAX_ROLL_NUMBER_LENGTH,
  MAX_STUDENT_NAME_LENGTH,
} from '../../constants/limits';
import type { ClassFields, StudentFields } from '../../types/entities';
import { normalizeText } from '../../utils/text-utils';

/** The text of each field as it was typed. */
export type FieldTexts<Fields> = Record<keyof Fields, string>;

/** A user-facing message for each invalid field. */
export type FieldErrors<Fields> = Partial<FieldTexts<Fields>>;

export type FieldValidation<Fields> =
  | { isValid: true; fields: Fields }
  | { isValid: false; errors: FieldErrors<Fields> };

function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .max(maxLength, `${label} is too long (max ${maxLength} characters)`);
}

const convertEmptyToNull = (text: string): string | null => text || null;

const classFieldsSchema = z.object({
  name: createTextSchema('Name', MAX_CLASS_NAME_LENGTH).min(1, 'Name is empty'),
  note: createTextSchema('Note', MAX_CLASS_NOTE_LENGTH).transform(
    convertEmptyToNull,
  ),
});

const studentFieldsSchema = z.object({
  name: createTextSchema('Name', MAX_STUDENT_NAME_LENGTH).min(
    1,
    'Name is empty',
  ),
  rollNo: createTextSchema('Roll number', MAX_ROLL_NUMBER_LENGTH).transform(
    convertEmptyToNull,
  ),
});

function validateFields<Fields>(
  schema: z.ZodType<Fields>,
  texts: FieldTexts<Fields>,
): FieldValidation<Fields> {
  const result = schema.safeParse(texts);
  if (result.success) {
    return { isValid: true, fields: result.data };
  }
  const errors: FieldErrors<Fields> = {};
  for (const { path, message } of result.error.issues) {
    errors[path[0] as keyof Fields] = message;
  }
  return { isValid: false, errors };
}

export function validateClassFields(
  texts: FieldTexts<ClassFields>,
): FieldValidation<ClassFields> {
  return validateFields(classFieldsSchema, texts);
}

export function validateStudentFields(
  texts: FieldTexts<StudentFields>,
): FieldValidation<StudentFields> {
  return validateFields(studentFieldsSchema, texts);
}
