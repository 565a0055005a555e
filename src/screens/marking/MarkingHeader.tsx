import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type JSX } from 'react';
import { ConfirmModal, ScreenHeader } from '../../components';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useMutation } from '../../hooks/useMutation';
import { useStoreSelector } from '../../hooks/useStore';
import { selectSettings, updateSettings } from '../../redux';
import type { ClassGroup } from '../../types/entities';
import { formatDate } from '../../utils/date-utils';
import type { MarkingDay } from './useMarkingDay';

const LAYOUT_SWITCHES = {
  list: { icon: LayoutGrid, label: 'Show as grid', markingLayout: 'grid' },
  grid: { icon: List, label: 'Show as list', markingLayout: 'list' },
} as const;

interface MarkingHeaderProps {
  day: MarkingDay;
  classGroup: ClassGroup;
  onDelete(): void;
}

function getTitle({ isReadOnly, isSaved }: MarkingDay): string {
  if (isReadOnly) {
    return 'Attendance';
  }
  return isSaved ? 'Editing' : 'Mark attendance';
}

export default function MarkingHeader({
  day,
  classGroup,
  onDelete,
}: MarkingHeaderProps): JSX.Element {
  const classTitle = useClassTitle(classGroup);
  const runMutation = useMutation();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { icon, label, markingLayout } = useStoreSelector(
    state => LAYOUT_SWITCHES[selectSettings(state).markingLayout],
  );
  const layoutAction = {
    icon,
    label,
    onPress: () => runMutation(updateSettings({ markingLayout })),
  };
  const deleteAction = {
    icon: Trash,
    label: 'Delete this day',
    onPress: () => setIsDeleteOpen(true),
  };

  return (
    <>
      <ScreenHeader
        title={getTitle(day)}
        subtitle={classTitle}
        actions={
          day.isSaved && !day.isReadOnly
            ? [deleteAction, layoutAction]
            : [layoutAction]
        }
      />
      {isDeleteOpen && (
        <ConfirmModal
          isDestructive
          icon={Trash}
          title="Delete this day?"
          message={`This removes every mark for ${formatDate(day.sessionKey.date, 'fullDate')}. It can't be undone.`}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClose={() => setIsDeleteOpen(false)}
        />
      )}
    </>
  );
}
