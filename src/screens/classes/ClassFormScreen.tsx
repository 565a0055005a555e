import { useRef, type JSX } from 'react';
import type { TextInput } from 'react-native';
import {
  DiscardModal,
  PillButton,
  ScreenContainer,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  TextField,
} from '../../components';
import { useFormFields } from '../../hooks/useFormFields';
import { useStoreSelector } from '../../hooks/useStore';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import { createClass, selectClassById, updateClass } from '../../redux';
import { validateClassFields } from '../../services/validation/field-service';
import { SPACING } from '../../themes';
import type { ScreenProps } from '../../types/routes';

export default function ClassFormScreen({
  navigation,
  route,
}: ScreenProps<'ClassForm'>): JSX.Element {
  const { classId } = route.params;
  const classGroup = useStoreSelector(state => selectClassById(state, classId));
  const noteInput = useRef<TextInput>(null);
  const form = useFormFields(
    { name: classGroup?.name ?? '', note: classGroup?.note ?? '' },
    validateClassFields,
  );
  const { discardPrompt, commitAndExit } = useUnsavedChanges(form.hasChanges);

  // popTo replaces this screen when Class Detail is not in the stack.
  function openClass(savedClassId: string): void {
    navigation.popTo('ClassDetail', { classId: savedClassId });
  }

  function handleSave(): void {
    const fields = form.validateForm();
    if (!fields) {
      return;
    }
    if (classId) {
      commitAndExit(updateClass(classId, fields), () => openClass(classId));
    } else {
      commitAndExit(createClass(fields), openClass);
    }
  }

  return (
    <ScreenContainer>
      <ScreenHeader title={classId ? 'Edit class' : 'New class'} />
      <ScreenScrollView gap={SPACING.lg}>
        <TextField
          {...form.getFieldProps('name')}
          autoFocus
          label="Class name"
          placeholder="e.g. Physics 11B"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => noteInput.current?.focus()}
        />
        <TextField
          {...form.getFieldProps('note')}
          ref={noteInput}
          label="Subject or section (optional)"
          placeholder="e.g. Section B"
          enterKeyHint="done"
          onSubmitEditing={handleSave}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <PillButton label="Save" onPress={handleSave} />
      </ScreenFooter>
      {discardPrompt && <DiscardModal {...discardPrompt} />}
    </ScreenContainer>
  );
}
