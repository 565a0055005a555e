import { Platform } from 'react-native';
import { nativeFiles, nativeModules } from '../../fakes/fake-native-modules';
import { fileSystem } from '../../../src/native/file-system';

const PATH = '/cache/file';
const NON_UTF8_BYTES = Buffer.from([0xff, 0xfe, 0x00, 0x80]);

test('writeBase64 writes the decoded bytes', async () => {
  await fileSystem.writeBase64(PATH, NON_UTF8_BYTES.toString('base64'));
  expect(nativeFiles.get(PATH)).toEqual(NON_UTF8_BYTES);
});

test('readBase64 reads bytes that are not UTF-8', async () => {
  nativeFiles.set(PATH, NON_UTF8_BYTES);
  expect(await fileSystem.readBase64(PATH)).toBe('//4AgA==');
});

test('getFileSize returns the byte count', async () => {
  nativeFiles.set(PATH, NON_UTF8_BYTES);
  expect(await fileSystem.getFileSize(PATH)).toBe(4);
});

test('deletePath deletes an existing path', async () => {
  nativeFiles.set(PATH, NON_UTF8_BYTES);
  await fileSystem.deletePath(PATH);
  expect(nativeFiles.has(PATH)).toBe(false);
});

test('deletePath accepts a missing path', async () => {
  await expect(fileSystem.deletePath(PATH)).resolves.toBeUndefined();
});

describe('a 7 MB file', () => {
  const bytes = Buffer.alloc(7_000_000, 'abcdefg');

  test('is written in chunks that replace the previous content', async () => {
    nativeFiles.set(PATH, NON_UTF8_BYTES);
    await fileSystem.writeBase64(PATH, bytes.toString('base64'));
    expect(nativeModules.RNFSManager.appendFile.mock.calls.length).toBe(3);
    expect(nativeFiles.get(PATH).equals(bytes)).toBe(true);
  });

  test('is read whole on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    nativeFiles.set(PATH, bytes);
    const base64 = await fileSystem.readBase64(PATH);
    expect(Buffer.from(base64, 'base64').equals(bytes)).toBe(true);
  });
});
