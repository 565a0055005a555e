import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { EmptyState, IconCircle, PillButton } from '../../components';
import { CLASS_FULL_MESSAGE } from '../../constants/limits';

interface ClassFullStateProps {
  onClose(): void;
}

export default function ClassFullState({
  onClose,
}: ClassFullStateProps): JSX.Element {
  return (
    <EmptyState
      illustration={<IconCircle icon={Users} tone="warning" />}
      title={CLASS_FULL_MESSAGE}
      message="Students who have left count too. Delete a student or create another class."
    >
      <PillButton label="Back to class" onPress={onClose} />
    </EmptyState>
  );
}
