import { useState } from 'react';
import { useFormFields, type Form } from '../../hooks/useFormFields';
import { useStoreSelector } from '../../hooks/useStore';
import { selectRoster } from '../../redux';
import { getDuplicateKey } from '../../services/students/roster-service';
import { validateStudentFields } from '../../services/validation/field-service';
import type { Student, StudentFields } from '../../types/entities';

export interface DuplicatePrompt {
  classmate: Student;
  onConfirm(): void;
  onClose(): void;
}

interface StudentForm {
  form: Form<StudentFields>;
  duplicatePrompt: DuplicatePrompt | null;
  /** Calls `saveFields` with valid fields, after confirmation for a duplicate. */
  submitForm(saveFields: (fields: StudentFields) => void): void;
}

/** The form of a new student, or of `student` when it is given. */
export function useStudentForm(
  classId: string,
  student?: Student,
): StudentForm {
  const roster = useStoreSelector(state => selectRoster(state, classId));
  const [duplicatePrompt, setDuplicatePrompt] =
    useState<DuplicatePrompt | null>(null);
  const form = useFormFields(
    { name: student?.name ?? '', rollNo: student?.rollNo ?? '' },
    validateStudentFields,
  );

  function findNewDuplicate(fields: StudentFields): Student | undefined {
    const key = getDuplicateKey(fields);
    if (student && getDuplicateKey(student) === key) {
      return undefined;
    }
    return roster.find(classmate => getDuplicateKey(classmate) === key);
  }

  function submitForm(saveFields: (fields: StudentFields) => void): void {
    const fields = form.validateForm();
    if (!fields) {
      return;
    }
    const classmate = findNewDuplicate(fields);
    if (classmate) {
      setDuplicatePrompt({
        classmate,
        onConfirm: () => saveFields(fields),
        onClose: () => setDuplicatePrompt(null),
      });
    } else {
      saveFields(fields);
    }
  }

  return { form, duplicatePrompt, submitForm };
}
