import { createMemoryFileSystem } from '../../../dev/adapters/memory-file-system';
import { BYTES_PER_MEGABYTE } from '../../../src/constants/limits';
import {
  deleteOutputFiles,
  prepareOutputFile,
} from '../../../src/services/files/output-file-service';
import {
  FileSizeError,
  readPickedFile,
} from '../../../src/services/files/picked-file-service';

let fileSystem;
beforeEach(() => {
  fileSystem = createMemoryFileSystem();
});

function storeFile(byteCount) {
  return fileSystem.storePickedFile('file', new Uint8Array(byteCount));
}

test('readPickedFile reads a file of exactly maxMegabytes', async () => {
  const bytes = await readPickedFile(
    fileSystem,
    storeFile(BYTES_PER_MEGABYTE),
    1,
  );
  expect(bytes).toHaveLength(BYTES_PER_MEGABYTE);
});

test('readPickedFile rejects a larger file without reading it', async () => {
  const readBase64 = jest.spyOn(fileSystem, 'readBase64');
  const file = storeFile(BYTES_PER_MEGABYTE + 1);
  await expect(readPickedFile(fileSystem, file, 1)).rejects.toThrow(
    FileSizeError,
  );
  expect(readBase64).not.toHaveBeenCalled();
});

test.each([1, BYTES_PER_MEGABYTE + 1])(
  'readPickedFile deletes a cached copy with byteCount=%i',
  async byteCount => {
    await Promise.allSettled([
      readPickedFile(fileSystem, storeFile(byteCount), 1),
    ]);
    expect(fileSystem.files.size).toBe(0);
  },
);

test('readPickedFile returns the bytes when the cleanup fails', async () => {
  jest.spyOn(fileSystem, 'deletePath').mockRejectedValue(new Error('EBUSY'));
  expect(await readPickedFile(fileSystem, storeFile(3), 1)).toHaveLength(3);
});

test('deleteOutputFiles deletes only the output files', async () => {
  const pickedFile = storeFile(1);
  const { path } = await prepareOutputFile(fileSystem, 'a.txt', 'text/plain');
  await fileSystem.writeBase64(path, 'YQ==');
  await deleteOutputFiles(fileSystem);
  expect([...fileSystem.files.keys()]).toEqual([pickedFile.path]);
});
