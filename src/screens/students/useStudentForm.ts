import { useState } from 'react';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useFormFields, type Form } from '../../hooks/useFormFields';
import { useStoreSelector } from '../../hooks/useStore';
import { selectRoster } from '../../redux';
import { getDuplicateKey } from '../../services/students/roster-service';
import { validateStudentFields } from '../../services/validation/field-service';
import type { Student, StudentFields } from '../../types/entities';
import { waitForPaint } from '../../utils/frame-utils';

type SaveFields = (fields: StudentFields) => Promise<unknown>;

export interface DuplicatePrompt {
  classmate: Student;
  onConfirm(): void;
  onClose(): void;
}

interface StudentForm {
  form: Form<StudentFields>;
  duplicatePrompt: DuplicatePrompt | null;
  /** Calls `saveFields` with valid fields, after confirmation for a duplicate. */
  submitForm(saveFields: SaveFields): void;
}

/** The form of a new student, or of `student` when it is given. */
export function useStudentForm(
  classId: string,
  student?: Student,
): StudentForm {
  const roster = useStoreSelector(state => selectRoster(state, classId));
  const [duplicatePrompt, setDuplicatePrompt] =
    useState<DuplicatePrompt | null>(null);
  const { runTask } = useExclusiveTask();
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

  function submitForm(
    saveFields: SaveFields,
    isDuplicateAllowed: boolean = false,
  ): void {
    runTask(async () => {
      const fields = form.validateForm();
      if (!fields) {
        return;
      }
      const classmate = findNewDuplicate(fields);
      if (classmate && !isDuplicateAllowed) {
        setDuplicatePrompt({
          classmate,
          onConfirm: () => submitForm(saveFields, true),
          onClose: () => setDuplicatePrompt(null),
        });
        return;
      }
      await saveFields(fields);
      // Until the result renders, a second tap would submit the same fields.
      await waitForPaint();
    });
  }

  return { form, duplicatePrompt, submitForm };
}
