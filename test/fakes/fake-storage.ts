import { createMemoryStorage } from '../../dev/adapters/memory-storage';

export function createFakeStorage(entries?: Iterable<[string, string]>) {
  const memoryStorage = createMemoryStorage(entries);
  const failingReadKeys = new Set();
  let failingWriteNumber = 0;

  const storage = {
    ...memoryStorage,
    writeCount: 0,

    getString(key) {
      if (failingReadKeys.delete(key)) {
        throw new Error(`Injected read failure for key=${key}`);
      }
      return memoryStorage.getString(key);
    },

    setString(key, value) {
      storage.writeCount += 1;
      if (storage.writeCount === failingWriteNumber) {
        throw new Error(`Injected write failure for key=${key}`);
      }
      memoryStorage.setString(key, value);
    },

    /** Makes the next read of `key` throw. */
    injectReadFailure(key) {
      failingReadKeys.add(key);
    },

    /** Makes one write throw. `writeIndex` 0 is the next write. */
    injectWriteFailure(writeIndex = 0) {
      failingWriteNumber = storage.writeCount + writeIndex + 1;
    },
  };
  return storage;
}
