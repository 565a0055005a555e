import { useRef, type JSX, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../components';
import type { Form } from '../../hooks/useFormFields';
import type { StudentFields } from '../../types/entities';

interface StudentInputsProps {
  form: Form<StudentFields>;
  nameInputRef?: Ref<TextInput>;
  autoFocus?: boolean;
  onSubmit(): void;
}

export default function StudentInputs({
  form,
  nameInputRef,
  autoFocus,
  onSubmit,
}: StudentInputsProps): JSX.Element {
  const rollNumberInput = useRef<TextInput>(null);
  return (
    <>
      <TextField
        {...form.getFieldProps('name')}
        ref={nameInputRef}
        autoFocus={autoFocus}
        label="Name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => rollNumberInput.current?.focus()}
      />
      <TextField
        {...form.getFieldProps('rollNo')}
        ref={rollNumberInput}
        label="Roll number (optional)"
        autoCapitalize="characters"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
