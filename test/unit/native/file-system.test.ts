import { nativeFiles } from '../../fakes/fake-native-modules';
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
