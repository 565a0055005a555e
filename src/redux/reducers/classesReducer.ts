import type { UnknownAction } from '@reduxjs/toolkit';
import type { ClassGroup } from '../../types/entities';
import { removeClass, upsertClass } from '../actions';

export default function classesReducer(
  classes: ClassGroup[] = [],
  action: UnknownAction,
): ClassGroup[] {
  if (upsertClass.match(action)) {
    const otherClasses = classes.filter(({ id }) => id !== action.payload.id);
    return [...otherClasses, action.payload];
  }
  if (removeClass.match(action)) {
    return classes.filter(({ id }) => id !== action.payload);
  }
  return classes;
}
