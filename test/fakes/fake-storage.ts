import { createMemoryStorage } from '../../dev/adapters/memory-storage';

export function createFakeStorage(entries?: Iterable<[string, string]>) {
  const memoryStorage = createMemoryStorage(entries);
  let failingWriteNumber = 0;

  const storage = {
    ...memoryStorage,
    writeCount: 0,

    setString(key, value) {
      storage.writeCount += 1;
      if (storage.writeCount === failingWriteNumber) {
        throw new Error(`Injected write failure for key=${key}`);
      }
      memoryStorage.setString(key, value);
    },

    /** Makes one write throw. `writeIndex` 0 is the next write. */
    injectWriteFailure(writeIndex = 0) {
      failingWriteNumber = storage.writeCount + writeIndex + 1;
    },
  };
  return storage;
}
