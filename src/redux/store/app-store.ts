import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { KeyValueStorage } from '../../types/adapters';
import type { Register } from '../../types/entities';
import { replaceRegister } from '../actions';
import rootReducer, { EMPTY_STATE } from '../reducers/rootReducer';
import type {
  ActionFactory,
  CommitAction,
  RootState,
  StoreDispatch,
} from '../types';
import { createCommitAction } from './commit-action';
import { createStateStorage } from './state-storage';

const PERSIST_KEY = 'root';

export type AppStore = { dispatch: StoreDispatch } & Store<RootState>;

/** Rejects, and writes nothing, when the stored state is unreadable or invalid. */
export async function createAppStore(
  storage: KeyValueStorage,
): Promise<AppStore> {
  const stateStorage = createStateStorage(storage);
  // Read before persistStore runs: after a failed read, redux-persist would
  // overwrite storage with the empty state.
  const storedState = await stateStorage.getItem(PERSIST_KEY);
  let writeError: Error | undefined;

  const store = configureStore({
    reducer: persistReducer<RootState>(
      {
        key: PERSIST_KEY,
        storage: stateStorage,
        serialize: false,
        timeout: 0,
        getStoredState: async () => ({
          ...storedState,
          _persist: { version: -1, rehydrated: false },
        }),
        writeFailHandler: error => {
          writeError = error;
        },
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: (createAction: ActionFactory) =>
            commitAction(createAction),
        },
        // Both checks traverse the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  const persistor = await new Promise<Persistor>(resolve => {
    const instance = persistStore(store, null, () => resolve(instance));
  });

  // persistor.flush() resolves even when the write fails.
  async function flushWrites(): Promise<void> {
    writeError = undefined;
    await persistor.flush();
    if (writeError) {
      throw writeError;
    }
  }

  const commitAction: CommitAction = createCommitAction(store, flushWrites);

  return store;
}

/** Replaces unreadable storage with `register`, in one committing write. */
export function overwriteStorage(
  storage: KeyValueStorage,
  register: Register = EMPTY_STATE,
): Promise<void> {
  const state = rootReducer(EMPTY_STATE, replaceRegister(register));
  return createStateStorage(storage).setItem(PERSIST_KEY, state);
}
