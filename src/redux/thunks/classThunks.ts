import { v4 as createUuid } from 'uuid';
import type { ClassFields, ClassGroup } from '../../types/entities';
import { getCurrentTimestamp } from '../../utils/date-utils';
import { removeClass, upsertClass } from '../actions';
import type { StoreThunk } from '../types';
import { createCommitThunk, requireClass } from './thunk-utils';

/** Resolves to the id of the new class. */
export function createClass({ name, note }: ClassFields): StoreThunk<string> {
  return async (_dispatch, _getState, commitAction) => {
    const createdAt = getCurrentTimestamp();
    const classGroup: ClassGroup = {
      id: createUuid(),
      name,
      note,
      archived: false,
      createdAt,
      updatedAt: createdAt,
    };
    await commitAction(() => upsertClass(classGroup));
    return classGroup.id;
  };
}

export function updateClass(
  classId: string,
  changes: ClassFields | Pick<ClassGroup, 'archived'>,
): StoreThunk {
  return createCommitThunk(state =>
    upsertClass({
      ...requireClass(state, classId),
      ...changes,
      updatedAt: getCurrentTimestamp(),
    }),
  );
}

/** Also deletes the students, sessions and drafts of the class. */
export function deleteClass(classId: string): StoreThunk {
  return createCommitThunk(() => removeClass(classId));
}
