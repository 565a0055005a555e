import Trash from 'lucide-react-native/icons/trash';
import { useState, type JSX } from 'react';
import {
  Card,
  ConfirmModal,
  DiscardModal,
  PillButton,
  ScreenContainer,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  SwitchRow,
  TextButton,
} from '../../components';
import { useClassGroup, useStudent } from '../../hooks/useRecord';
import { useStoreSelector } from '../../hooks/useStore';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import {
  deleteStudent,
  selectCountsByStudentId,
  updateStudent,
} from '../../redux';
import { getStudentCounts } from '../../services/sessions/statistics-service';
import { isEnrolled } from '../../services/students/roster-service';
import { SPACING } from '../../themes';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text-utils';
import { showToast } from '../../utils/toast-utils';
import DuplicateStudentModal from './DuplicateStudentModal';
import StudentInputs from './StudentInputs';
import { useStudentForm } from './useStudentForm';

// Edit Student and the Student Detail screen that opened it.
const STUDENT_SCREEN_COUNT = 2;

export default function EditStudentScreen({
  navigation,
  route,
}: ScreenProps<'EditStudent'>): JSX.Element {
  const student = useStudent(route.params.studentId);
  const classGroup = useClassGroup(student.classId);
  const { marked } = useStoreSelector(state =>
    getStudentCounts(
      selectCountsByStudentId(state, student.classId),
      student.id,
    ),
  );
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
      <ScreenHeader title="Edit student" subtitle={classGroup.name} />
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
        <ConfirmModal
          isDestructive
          icon={Trash}
          title={`Delete ${student.name}?`}
          message={`This removes the student and their marks for ${formatCount(marked, 'day')}. It can't be undone.`}
          confirmLabel="Delete"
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
