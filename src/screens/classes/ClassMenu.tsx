import { useState, type JSX } from 'react';
import type { ClassGroup } from '../../types/entities';
import ClassMenuModal from './ClassMenuModal';
import DeleteClassModal from './DeleteClassModal';

interface ClassMenuProps {
  /** The menu is closed while this is null. */
  classGroup: ClassGroup | null;
  onClose(): void;
}

/** The menu of a class, and the confirmation that follows its Delete item. */
export default function ClassMenu({
  classGroup,
  onClose,
}: ClassMenuProps): JSX.Element {
  const [classToDelete, setClassToDelete] = useState<ClassGroup | null>(null);
  return (
    <>
      {classGroup && (
        <ClassMenuModal
          classGroup={classGroup}
          onDelete={() => setClassToDelete(classGroup)}
          onClose={onClose}
        />
      )}
      {classToDelete && (
        <DeleteClassModal
          classGroup={classToDelete}
          onClose={() => setClassToDelete(null)}
        />
      )}
    </>
  );
}
