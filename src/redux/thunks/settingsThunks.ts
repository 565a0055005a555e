import type { Settings } from '../../types/entities';
import { mergeSettings } from '../actions';
import type { StoreThunk } from '../types';
import { createCommitThunk } from './thunk-utils';

export function updateSettings(changes: Partial<Settings>): StoreThunk {
  return createCommitThunk(() => mergeSettings(changes));
}
