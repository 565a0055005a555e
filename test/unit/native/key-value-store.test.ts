import { nativeModules } from '../../fakes/fake-native-modules';
import { createMMKV } from 'react-native-mmkv';
import { createStorage } from '../../../src/native/key-value-store';

// Under Jest, createMMKV returns the library's own in-memory instance.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

const { mkdir } = nativeModules.RNFSManager;

test('returns a stored value', () => {
  const storage = createStorage();
  storage.setString('key', 'value');
  expect(storage.getString('key')).toBe('value');
});

test('returns undefined for a removed key', () => {
  const storage = createStorage();
  storage.setString('key', 'value');
  storage.removeKey('key');
  expect(storage.getString('key')).toBeUndefined();
});

test('opens the instance of release 1.0, with recovery enabled', () => {
  createStorage().getString('key');
  expect(createMMKV).toHaveBeenCalledWith({
    id: 'rolltick',
    path: '/documents/mmkv',
    recoveryStrategy: 'recover-on-error',
  });
});

test('excludes the storage directory from iCloud backup', () => {
  createStorage().getString('key');
  expect(mkdir).toHaveBeenCalledWith(createMMKV.mock.lastCall[0].path, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('retries a failed open on the next access', () => {
  createMMKV.mockImplementationOnce(() => {
    throw new Error('Failed to create MMKV instance!');
  });
  const storage = createStorage();
  expect(() => storage.getString('key')).toThrow('Failed to create');
  expect(storage.getString('key')).toBeUndefined();
});
