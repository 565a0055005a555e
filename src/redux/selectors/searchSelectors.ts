import { createSelector } from '@reduxjs/toolkit';
import { createRegisterSearch } from '../../services/search/register-search-service';
import { selectSortedClasses } from './classSelectors';
import { selectStudents } from './studentSelectors';

/** The function keeps its index until a class or a student changes. */
export const selectRegisterSearch = createSelector(
  [selectSortedClasses, selectStudents],
  createRegisterSearch,
);
