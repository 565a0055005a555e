import { useSyncExternalStore } from 'react';
import { selectSettings, type AppStore } from '../redux';
import type { AppearanceSetting } from '../types/entities';

const subscribeNoop = () => () => {};

/** Works outside the Redux Provider, because no store exists after a failed load. */
export function useAppearance(store: AppStore | null): AppearanceSetting {
  return useSyncExternalStore(store?.subscribe ?? subscribeNoop, () =>
    store ? selectSettings(store.getState()).appearance : 'system',
  );
}
