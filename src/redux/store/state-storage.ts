import type { KeyValueStorage } from '../../types/adapters';
import { EMPTY_STATE } from '../reducers/rootReducer';
import type { RootState, SliceName } from '../types';
import { createSliceCodecs } from './slice-codecs';
import { readSlices, SLICE_NAMES, writeSlices } from './slot-storage';

/** The redux-persist storage engine. It has one item, so `key` is ignored. */
export interface StateStorage {
  getItem(key: string): Promise<RootState>;
  setItem(key: string, state: RootState): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export function createStateStorage(storage: KeyValueStorage): StateStorage {
  const codecs = createSliceCodecs();
  let storedState: Partial<RootState> = {};

  function encodeSlice<Name extends SliceName>(
    state: RootState,
    sliceName: Name,
  ): [Name, string] {
    return [sliceName, codecs[sliceName].encodeSlice(state[sliceName])];
  }

  async function getItem(): Promise<RootState> {
    const entries = Array.from(readSlices(storage), ([sliceName, json]) => [
      sliceName,
      codecs[sliceName].decodeSlice(json),
    ]);
    const state: RootState = { ...EMPTY_STATE, ...Object.fromEntries(entries) };
    storedState = state;
    return state;
  }

  async function setItem(_key: string, state: RootState): Promise<void> {
    const changedSlices = SLICE_NAMES.filter(
      sliceName => state[sliceName] !== storedState[sliceName],
    ).map(sliceName => encodeSlice(state, sliceName));

    if (changedSlices.length > 0) {
      writeSlices(storage, new Map(changedSlices));
      // Copied because redux-persist mutates `state` between calls.
      storedState = { ...state };
    }
  }

  return { getItem, setItem, removeItem: key => setItem(key, EMPTY_STATE) };
}
