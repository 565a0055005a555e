import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { ConfirmModal, ThemedText } from '../../components';
import { isEnrolled } from '../../services/students/roster-service';
import type { Student } from '../../types/entities';
import { formatCount } from '../../utils/text-utils';

interface DeleteStudentModalProps {
  student: Student;
  markedCount: number;
  onConfirm(): void;
  onClose(): void;
}

export default function DeleteStudentModal({
  student,
  markedCount,
  ...modalProps
}: DeleteStudentModalProps): JSX.Element {
  const hasMarks = markedCount > 0;
  const marksText = hasMarks
    ? ` and their marks for ${formatCount(markedCount, 'day')}`
    : '';
  return (
    <ConfirmModal
      {...modalProps}
      isDestructive
      icon={Trash}
      title={`Delete ${student.name}?`}
      message={`This removes the student${marksText}. It can't be undone.`}
      confirmLabel="Delete"
    >
      {hasMarks && isEnrolled(student) && (
        <ThemedText variant="caption" color="textSecondary" align="center">
          To keep their record, switch on “Has left this class” instead.
        </ThemedText>
      )}
    </ConfirmModal>
  );
}
