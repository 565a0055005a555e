import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, useState, type JSX } from 'react';
import type { TextInput } from 'react-native';
import {
  DiscardModal,
  PillButton,
  ScreenContainer,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  StatusMessage,
} from '../../components';
import { MAX_STUDENTS_PER_CLASS } from '../../constants/limits';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useMutation } from '../../hooks/useMutation';
import { useClassGroup } from '../../hooks/useRecord';
import { useStoreSelector } from '../../hooks/useStore';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { createStudents, selectEnrolledCount, selectRoster } from '../../redux';
import { incrementRollNumber } from '../../services/students/roster-service';
import { SPACING } from '../../themes';
import type { StudentFields } from '../../types/entities';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text-utils';
import { showToast } from '../../utils/toast-utils';
import ClassFullState from './ClassFullState';
import DuplicateStudentModal from './DuplicateStudentModal';
import StudentInputs from './StudentInputs';
import { useStudentForm } from './useStudentForm';

export default function AddStudentScreen({
  navigation,
  route,
}: ScreenProps<'AddStudent'>): JSX.Element {
  const { classId } = route.params;
  const classGroup = useClassGroup(classId);
  const classTitle = useClassTitle(classGroup);
  const studentCount = useStoreSelector(state =>
    selectEnrolledCount(state, classId),
  );
  const isAtLimit = useStoreSelector(
    state => selectRoster(state, classId).length >= MAX_STUDENTS_PER_CLASS,
  );
  const { form, duplicatePrompt, submitForm } = useStudentForm(classId);
  const { discardPrompt, commitAndExit } = useUnsavedChanges(form.hasChanges);
  const runMutation = useMutation();
  const [addedMessage, setAddedMessage] = useState<string | null>(null);
  const nameInput = useRef<TextInput>(null);
  const isEverythingSaved = addedMessage !== null && !form.hasChanges;
  // The roster includes a pending write, and the form must stay mounted if it fails.
  const isFull = isAtLimit && !form.hasChanges;

  function saveAndContinue(fields: StudentFields): Promise<boolean> {
    return runMutation(createStudents(classId, [fields]), () => {
      form.resetForm({
        name: '',
        rollNo: incrementRollNumber(fields.rollNo) ?? '',
      });
      setAddedMessage(
        `Added ${fields.name} · ${formatCount(studentCount + 1, 'student')} in this class`,
      );
      nameInput.current?.focus();
    });
  }

  function saveAndExit(fields: StudentFields): Promise<void> {
    return commitAndExit(createStudents(classId, [fields]), () => {
      navigation.goBack();
      showToast({ message: `Added ${fields.name}` });
    });
  }

  function handleAddAnother(): void {
    if (isEverythingSaved) {
      nameInput.current?.focus();
    } else {
      submitForm(saveAndContinue);
    }
  }

  function handleSave(): void {
    if (isEverythingSaved) {
      navigation.goBack();
    } else {
      submitForm(saveAndExit);
    }
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Add student" subtitle={classTitle} />
      <ScreenScrollView gap={SPACING.lg}>
        {!isFull && (
          <StudentInputs
            autoFocus
            form={form}
            nameInputRef={nameInput}
            onSubmit={handleAddAnother}
          />
        )}
        {addedMessage !== null && (
          <StatusMessage
            icon={CircleCheck}
            tone="success"
            message={addedMessage}
          />
        )}
        {isFull && <ClassFullState onClose={() => navigation.goBack()} />}
      </ScreenScrollView>
      {!isFull && (
        <ScreenFooter>
          <PillButton
            variant="secondary"
            label="Save and add another"
            onPress={handleAddAnother}
          />
          <PillButton label="Save" onPress={handleSave} />
        </ScreenFooter>
      )}
      {duplicatePrompt && (
        <DuplicateStudentModal {...duplicatePrompt} confirmLabel="Add anyway" />
      )}
      {discardPrompt && <DiscardModal {...discardPrompt} />}
    </ScreenContainer>
  );
}
