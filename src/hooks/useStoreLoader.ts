import { useCallback, useEffect, useState } from 'react';
import { createAppStore, type AppStore } from '../redux';
import type { KeyValueStorage } from '../types/adapters';
import { logError } from '../utils/log-utils';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'loaded'; store: AppStore };

interface StoreLoader {
  loadState: LoadState;
  /** Reads storage again. Resolves to whether the store was loaded. */
  loadStore(): Promise<boolean>;
}

export function useStoreLoader(storage: KeyValueStorage): StoreLoader {
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });

  const loadStore = useCallback(async () => {
    try {
      setLoadState({ status: 'loaded', store: await createAppStore(storage) });
      return true;
    } catch (error) {
      logError(error);
      setLoadState({ status: 'failed' });
      return false;
    }
  }, [storage]);

  useEffect(() => {
    loadStore();
  }, [loadStore]);

  return { loadState, loadStore };
}
