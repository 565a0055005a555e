import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type {
  FieldErrors,
  FieldTexts,
  FieldValidation,
} from '../services/validation/field-service';

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface Form<Fields> {
  hasChanges: boolean;
  getFieldProps(fieldName: keyof Fields): FieldProps;
  /** Returns the normalized fields, or shows the errors and returns null. */
  validateForm(): Fields | null;
  /** Makes `texts` the current and the unchanged value. */
  resetForm(texts: FieldTexts<Fields>): void;
}

export function useFormFields<Fields>(
  initialTexts: FieldTexts<Fields>,
  validateFields: (texts: FieldTexts<Fields>) => FieldValidation<Fields>,
): Form<Fields> {
  const [unchangedTexts, setUnchangedTexts] = useState(initialTexts);
  const [texts, setTexts] = useState(initialTexts);
  const [errors, setErrors] = useState<FieldErrors<Fields>>({});

  return {
    hasChanges: !shallowEqual(texts, unchangedTexts),

    getFieldProps: fieldName => ({
      value: texts[fieldName],
      error: errors[fieldName],
      onChangeText(text) {
        setTexts(current => ({ ...current, [fieldName]: text }));
        setErrors(current => ({ ...current, [fieldName]: undefined }));
      },
    }),

    validateForm() {
      const validation = validateFields(texts);
      setErrors(validation.isValid ? {} : validation.errors);
      return validation.isValid ? validation.fields : null;
    },

    resetForm(nextTexts) {
      setUnchangedTexts(nextTexts);
      setTexts(nextTexts);
    },
  };
}
