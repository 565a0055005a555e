import type { Settings } from '../../types/entities';
import type { RootState } from '../types';

export const selectSettings = (state: RootState): Settings => state.settings;
