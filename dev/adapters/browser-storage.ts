import type { KeyValueStorage } from '../../src/types/adapters';

const KEY_PREFIX = 'rolltick.';

export const browserStorage: KeyValueStorage = {
  getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
  setString: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeKey: key => localStorage.removeItem(KEY_PREFIX + key),
};
