import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState, type JSX } from 'react';
import type { TextInput } from 'react-native';
import {
  Banner,
  DiscardModal,
  PillButton,
  ScreenContainer,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  StatusMessage,
} from '../../components';
import {
  CLASS_FULL_MESSAGE,
  MAX_STUDENTS_PER_CLASS,
} from '../../constants/limits';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useMutation } from '../../hooks/useMutation';
import { useClassGroup } from '../../hooks/useRecord';
import { useStoreSelector } from '../../hooks/useStore';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { createStudents, selectEnrolledCount, selectRoster } from '../../redux';
import { incrementRollNumber } from '../../services/students/roster-service';
import { SPACING } from '../../themes';
import type { StudentFields } from '../../types/entities';
import type { ScreenProps } from '../../types/routes';
import { waitForPaint } from '../../utils/frame-utils';
import { formatCount } from '../../utils/text-utils';
import { showToast } from '../../utils/toast-utils';
import DuplicateStudentModal from './DuplicateStudentModal';
import StudentInputs from './StudentInputs';
import { useStudentForm } from './useStudentForm';

export default function AddStudentScreen({
  navigation,
  route,
}: ScreenProps<'AddStudent'>): JSX.Element {
  const { classId } = route.params;
  const classGroup = useClassGroup(classId);
  const studentCount = useStoreSelector(state =>
    selectEnrolledCount(state, classId),
  );
  const isFull = useStoreSelector(
    state => selectRoster(state, classId).length >= MAX_STUDENTS_PER_CLASS,
  );
  const { form, duplicatePrompt, submitForm } = useStudentForm(classId);
  const { discardPrompt, commitAndExit } = useUnsavedChanges(form.hasChanges);
  const { runTask } = useExclusiveTask();
  const runMutation = useMutation();
  const [lastAddedName, setLastAddedName] = useState<string | null>(null);
  const nameInput = useRef<TextInput>(null);

  function saveAndContinue(fields: StudentFields): void {
    runTask(async () => {
      await runMutation(createStudents(classId, [fields]), () => {
        form.resetForm({
          name: '',
          rollNo: incrementRollNumber(fields.rollNo) ?? '',
        });
        setLastAddedName(fields.name);
        nameInput.current?.focus();
      });
      // Until the reset renders, a second tap would submit the same fields.
      await waitForPaint();
    });
  }

  function saveAndExit(fields: StudentFields): void {
    commitAndExit(createStudents(classId, [fields]), () => {
      navigation.goBack();
      showToast({ message: `Added ${fields.name}` });
    });
  }

  function handleSave(): void {
    const isEverythingSaved = lastAddedName !== null && !form.hasChanges;
    if (isEverythingSaved) {
      navigation.goBack();
    } else {
      submitForm(saveAndExit);
    }
  }

  return (
    <ScreenContainer>
      <ScreenHeader title="Add student" subtitle={classGroup.name} />
      <ScreenScrollView gap={SPACING.lg}>
        {isFull ? (
          <Banner
            icon={Users}
            tone="warning"
            message={`${CLASS_FULL_MESSAGE}. Delete a student or create another class.`}
          />
        ) : (
          <StudentInputs
            autoFocus
            form={form}
            nameInputRef={nameInput}
            onSubmit={() => submitForm(saveAndContinue)}
          />
        )}
        {lastAddedName !== null && (
          <StatusMessage
            icon={CircleCheck}
            tone="success"
            message={`Added ${lastAddedName} · ${formatCount(studentCount, 'student')} in this class`}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <PillButton
          variant="secondary"
          label="Save and add another"
          isDisabled={isFull}
          onPress={() => submitForm(saveAndContinue)}
        />
        <PillButton label="Save" isDisabled={isFull} onPress={handleSave} />
      </ScreenFooter>
      {duplicatePrompt && (
        <DuplicateStudentModal {...duplicatePrompt} confirmLabel="Add anyway" />
      )}
      {discardPrompt && <DiscardModal {...discardPrompt} />}
    </ScreenContainer>
  );
}
