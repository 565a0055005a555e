import type { Register } from '../../types/entities';
import { replaceRegister } from '../actions';
import type { StoreThunk } from '../types';
import { createCommitThunk } from './thunk-utils';

/** Replaces every record and deletes every draft. `register` must be validated. */
export function restoreRegister(register: Register): StoreThunk {
  return createCommitThunk(() => replaceRegister(register));
}
