import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { MenuModal } from '../../components';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useStoreSelector } from '../../hooks/useStore';
import { selectClassSessions, selectEnrolledCount } from '../../redux';
import type { ClassGroup } from '../../types/entities';
import { formatCount, joinDetails } from '../../utils/text-utils';
import { useClassArchiving } from './useClassArchiving';

interface ClassMenuModalProps {
  classGroup: ClassGroup;
  onDelete(): void;
  onClose(): void;
}

export default function ClassMenuModal({
  classGroup,
  onDelete,
  onClose,
}: ClassMenuModalProps): JSX.Element {
  const { id: classId, archived } = classGroup;
  const navigation = useNavigation();
  const toggleArchived = useClassArchiving();
  const classTitle = useClassTitle(classGroup);
  const subtitle = useStoreSelector(state =>
    joinDetails(
      formatCount(selectEnrolledCount(state, classId), 'student'),
      `${formatCount(selectClassSessions(state, classId).length, 'day')} marked`,
    ),
  );

  return (
    <MenuModal
      title={classTitle}
      subtitle={subtitle}
      onClose={onClose}
      items={[
        {
          icon: Pencil,
          label: 'Rename',
          onSelect: () => navigation.navigate('ClassForm', { classId }),
        },
        {
          icon: archived ? ArchiveRestore : Archive,
          label: archived ? 'Unarchive' : 'Archive',
          onSelect: () => toggleArchived(classGroup),
        },
        {
          icon: Trash,
          label: 'Delete',
          color: 'dangerText',
          onSelect: onDelete,
        },
      ]}
    />
  );
}
