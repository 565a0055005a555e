import { DocumentDirectoryPath, mkdir } from 'react-native-fs';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '../types/adapters';
import { logError } from '../utils/log-utils';

// These locate every installed app's data. Changing either needs a migration.
const STORAGE_ID = 'rolltick';
const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;

function openInstance(): MMKV {
  // iOS copies Documents to iCloud by default. Android ignores this option.
  mkdir(STORAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true }).catch(
    logError,
  );
  return createMMKV({
    id: STORAGE_ID,
    path: STORAGE_DIRECTORY,
    // The default discards every key after a checksum failure.
    recoveryStrategy: 'recover-on-error',
  });
}

/** Opens MMKV on first use, so that a failure reaches the recovery screen. */
export function createStorage(): KeyValueStorage {
  let instance: MMKV | undefined;

  function getInstance(): MMKV {
    instance ??= openInstance();
    return instance;
  }

  return {
    getString: key => getInstance().getString(key),
    setString: (key, value) => getInstance().set(key, value),
    removeKey: key => getInstance().remove(key),
  };
}
