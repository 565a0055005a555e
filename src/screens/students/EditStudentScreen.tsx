import { useState, type JSX } from 'react';
import {
  Card,
  DiscardModal,
  PillButton,
  ScreenContainer,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  SwitchRow,
  TextButton,
} from '../../components';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { deleteStudent, updateStudent } from '../../redux';
import { isEnrolled } from '../../services/students/roster-service';
import { SPACING } from '../../themes';
import type { ScreenProps } from '../../types/routes';
import { showToast } from '../../utils/toast-utils';
import DeleteStudentModal from './DeleteStudentModal';
import DuplicateStudentModal from './DuplicateStudentModal';
import StudentInputs from './StudentInputs';
import { useStudentDetails } from './useStudentDetails';
import { useStudentForm } from './useStudentForm';

// Edit Student and the Student Detail screen that opened it.
const STUDENT_SCREEN_COUNT = 2;

export default function EditStudentScreen({
  navigation,
  route,
}: ScreenProps<'EditStudent'>): JSX.Element {
  const { student, classGroup, counts } = useStudentDetails(
    route.params.studentId,
  );
  const classTitle = useClassTitle(classGroup);
  const { form, duplicatePrompt, submitForm } = useStudentForm(
    student.classId,
    student,
  );
  const savedHasLeft = !isEnrolled(student);
  const [hasLeft, setHasLeft] = useState(savedHasLeft);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { discardPrompt, commitAndExit } = useUnsavedChanges(
    form.hasChanges || hasLeft !== savedHasLeft,
  );

  function handleSave(): void {
    submitForm(fields =>
      commitAndExit(updateStudent(student.id, { ...fields, hasLeft })),
    );
  }

  function handleDelete(): void {
    commitAndExit(deleteStudent(student.id), () => {
      navigation.pop(STUDENT_SCREEN_COUNT);
      showToast({ message: `Deleted ${student.name}` });
    });
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Edit student" subtitle={classTitle} />
      <ScreenScrollView gap={SPACING.lg}>
        <StudentInputs form={form} onSubmit={handleSave} />
        <Card>
          <SwitchRow
            label="Has left this class"
            description="Keeps their record and leaves them off new days."
            isChecked={hasLeft}
            onChange={setHasLeft}
          />
        </Card>
        <TextButton
          label="Delete student"
          color="dangerText"
          onPress={() => setIsDeleteOpen(true)}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <PillButton label="Save" onPress={handleSave} />
      </ScreenFooter>
      {isDeleteOpen && (
        <DeleteStudentModal
          student={student}
          markedCount={counts.marked}
          onConfirm={handleDelete}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
      {duplicatePrompt && (
        <DuplicateStudentModal
          {...duplicatePrompt}
          confirmLabel="Save anyway"
        />
      )}
      {discardPrompt && <DiscardModal {...discardPrompt} />}
    </ScreenContainer>
  );
}
