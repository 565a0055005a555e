import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type JSX } from 'react';
import { MenuModal } from '../../components';
import { useStoreSelector } from '../../hooks/useStore';
import {
  selectClassSessions,
  selectEnrolledCount,
  type RootState,
} from '../../redux';
import type { ClassGroup } from '../../types/entities';
import { formatCount, joinDetails } from '../../utils/text-utils';
import DeleteClassModal from './DeleteClassModal';
import { useClassArchiving } from './useClassArchiving';

interface ClassMenuProps {
  /** The menu is closed while this is null. */
  classGroup: ClassGroup | null;
  onClose(): void;
}

function selectSubtitle(state: RootState, classId: string): string {
  return joinDetails(
    formatCount(selectEnrolledCount(state, classId), 'student'),
    `${formatCount(selectClassSessions(state, classId).length, 'day')} marked`,
  );
}

export default function ClassMenu({
  classGroup,
  onClose,
}: ClassMenuProps): JSX.Element | null {
  const navigation = useNavigation();
  const toggleArchived = useClassArchiving();
  const [classToDelete, setClassToDelete] = useState<ClassGroup | null>(null);
  const subtitle = useStoreSelector(state =>
    classGroup ? selectSubtitle(state, classGroup.id) : undefined,
  );

  if (classToDelete) {
    return (
      <DeleteClassModal
        classGroup={classToDelete}
        onClose={() => setClassToDelete(null)}
      />
    );
  }
  if (!classGroup) {
    return null;
  }
  return (
    <MenuModal
      title={classGroup.name}
      subtitle={subtitle}
      onClose={onClose}
      items={[
        {
          icon: Pencil,
          label: 'Rename',
          onSelect: () =>
            navigation.navigate('ClassForm', { classId: classGroup.id }),
        },
        {
          icon: classGroup.archived ? ArchiveRestore : Archive,
          label: classGroup.archived ? 'Unarchive' : 'Archive',
          onSelect: () => toggleArchived(classGroup),
        },
        {
          icon: Trash,
          label: 'Delete',
          color: 'dangerText',
          onSelect: () => setClassToDelete(classGroup),
        },
      ]}
    />
  );
}
