import { useMutation } from '../../hooks/useMutation';
import { updateClass } from '../../redux';
import type { ClassGroup } from '../../types/entities';
import { showToast } from '../../utils/toast-utils';

/** Returns a function that archives an active class, or unarchives an archived one. */
export function useClassArchiving(): (classGroup: ClassGroup) => void {
  const runMutation = useMutation();
  return ({ id, name, archived }) => {
    runMutation(updateClass(id, { archived: !archived }), () =>
      showToast({ message: `${archived ? 'Unarchived' : 'Archived'} ${name}` }),
    );
  };
}
