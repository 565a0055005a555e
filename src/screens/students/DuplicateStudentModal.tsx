import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { ConfirmModal } from '../../components';
import type { DuplicatePrompt } from './useStudentForm';

interface DuplicateStudentModalProps extends DuplicatePrompt {
  confirmLabel: string;
}

export default function DuplicateStudentModal({
  classmate,
  ...modalProps
}: DuplicateStudentModalProps): JSX.Element {
  const rollText = classmate.rollNo
    ? ` with roll number ${classmate.rollNo}`
    : '';
  const leftText = classmate.withdrawalDate ? ', listed under Left' : '';
  return (
    <ConfirmModal
      {...modalProps}
      icon={Users}
      title="Already in this class"
      message={`This class already has ${classmate.name}${rollText}${leftText}.`}
    />
  );
}
