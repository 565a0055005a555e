import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { ConfirmModal } from '../../components';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useMutation } from '../../hooks/useMutation';
import { useStoreSelector } from '../../hooks/useStore';
import { deleteClass, selectClassSessions, selectRoster } from '../../redux';
import type { ClassGroup } from '../../types/entities';
import { formatCount } from '../../utils/text-utils';
import { showToast } from '../../utils/toast-utils';

interface DeleteClassModalProps {
  classGroup: ClassGroup;
  onClose(): void;
}

export default function DeleteClassModal({
  classGroup,
  onClose,
}: DeleteClassModalProps): JSX.Element {
  const { id } = classGroup;
  const classTitle = useClassTitle(classGroup);
  const navigation = useNavigation();
  const runMutation = useMutation();
  const roster = useStoreSelector(state => selectRoster(state, id));
  const sessions = useStoreSelector(state => selectClassSessions(state, id));
  const studentsText = formatCount(roster.length, 'student');
  const daysText = formatCount(sessions.length, 'day');

  function handleConfirm(): void {
    runMutation(deleteClass(id), () => {
      navigation.dispatch(StackActions.popTo('Classes'));
      showToast({ message: `Deleted ${classTitle}` });
    });
  }

  return (
    <ConfirmModal
      isDestructive
      icon={Trash}
      title={`Delete ${classTitle}?`}
      message={`This removes ${studentsText} and ${daysText} of attendance. It can't be undone.`}
      confirmLabel="Delete"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
