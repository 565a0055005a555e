import { createSelector } from '@reduxjs/toolkit';
import type { ClassGroup } from '../../types/entities';
import { compareNaturalOrder } from '../../utils/text-utils';
import type { RootState } from '../types';

const selectClasses = (state: RootState): ClassGroup[] => state.classes;

export const selectSortedClasses = createSelector(selectClasses, classes =>
  [...classes].sort(
    (first, second) =>
      compareNaturalOrder(first.name, second.name) ||
      compareNaturalOrder(first.note ?? '', second.note ?? ''),
  ),
);

export function selectClassById(
  state: RootState,
  classId: string | undefined,
): ClassGroup | undefined {
  return state.classes.find(({ id }) => id === classId);
}
