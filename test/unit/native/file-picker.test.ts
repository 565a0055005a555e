import { Platform } from 'react-native';
import { nativeFiles, nativeModules } from '../../fakes/fake-native-modules';
import { types } from '@react-native-documents/picker';
import { filePicker } from '../../../src/native/file-picker';
import { FileSizeError } from '../../../src/services/files/picked-file-service';

const { pick, keepLocalCopy, writeDocuments } = nativeModules.RNDocumentPicker;

const MAX_MEGABYTES = 5;
const DOCUMENT = {
  uri: 'content://provider/7',
  name: '10A #1.csv',
  isVirtual: false,
};
// On iOS the rejection is not an instance of Error.
const CANCELLATION = { code: 'OPERATION_CANCELED' };

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('pickFile', () => {
  beforeEach(() => {
    pick.mockResolvedValue([{ ...DOCUMENT }]);
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => [
      { status: 'success', localUri: `file:///app%20cache/uuid/${fileName}` },
    ]);
  });

  test('returns the original name and the decoded path of a copy', async () => {
    expect(await filePicker.pickFile('spreadsheet', MAX_MEGABYTES)).toEqual({
      name: '10A #1.csv',
      path: '/app cache/uuid/picked-file',
      directory: '/app cache/uuid',
    });
  });

  test('names a file whose provider returns no name', async () => {
    pick.mockResolvedValue([{ ...DOCUMENT, name: null }]);
    expect((await filePicker.pickFile('backup', MAX_MEGABYTES)).name).toBe(
      'Selected file',
    );
  });

  test('on iOS, imports a copy', async () => {
    await filePicker.pickFile('backup', MAX_MEGABYTES);
    expect(pick.mock.lastCall[0].mode).toBe('import');
  });

  test.each(['android', 'ios'])(
    'on %s, does not filter by type',
    async platform => {
      jest.replaceProperty(Platform, 'OS', platform);
      await filePicker.pickFile('backup', MAX_MEGABYTES);
      expect(pick.mock.lastCall[0].type).toEqual([types.allFiles]);
    },
  );

  test('converts a virtual file to a workbook', async () => {
    pick.mockResolvedValue([{ ...DOCUMENT, isVirtual: true }]);
    await filePicker.pickFile('spreadsheet', MAX_MEGABYTES);
    const [file] = keepLocalCopy.mock.lastCall[0].files;
    expect(file.convertVirtualFileToType).toBe(types.xlsx);
  });

  test('on Android, rejects an oversized file without copying it', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pick.mockResolvedValue([{ ...DOCUMENT, size: 2e9 }]);
    keepLocalCopy.mockClear();
    await expect(filePicker.pickFile('backup', MAX_MEGABYTES)).rejects.toThrow(
      FileSizeError,
    );
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('resolves to null on cancellation', async () => {
    pick.mockRejectedValue(CANCELLATION);
    expect(await filePicker.pickFile('backup', MAX_MEGABYTES)).toBeNull();
  });

  test('rejects on any other error code', async () => {
    const error = { code: 'ASYNC_OP_IN_PROGRESS' };
    pick.mockRejectedValue(error);
    await expect(filePicker.pickFile('backup', MAX_MEGABYTES)).rejects.toBe(
      error,
    );
  });

  test('rejects when the copy has an error status', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
    await expect(filePicker.pickFile('backup', MAX_MEGABYTES)).rejects.toThrow(
      'ENOSPC',
    );
  });

  test('rejects before copying when the cache is not writable', async () => {
    nativeModules.RNFSManager.mkdir.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(filePicker.pickFile('backup', MAX_MEGABYTES)).rejects.toThrow(
      'ENOSPC',
    );
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('deletes its probe directory', async () => {
    await filePicker.pickFile('backup', MAX_MEGABYTES);
    expect([...nativeFiles.keys()]).toEqual([]);
  });
});

describe('saveFile', () => {
  const FILE = {
    name: 'Rolltick backup.json',
    path: '/cache/Rolltick backup.json',
    mimeType: 'application/json',
  };

  beforeEach(() => {
    writeDocuments.mockResolvedValue([{ uri: DOCUMENT.uri, error: null }]);
  });

  test('exports a copy from an encoded file URI', async () => {
    await filePicker.saveFile(FILE);
    expect(writeDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///cache/Rolltick%20backup.json'],
      fileName: FILE.name,
      mimeType: FILE.mimeType,
      copy: true,
    });
  });

  test('resolves to true after a save', async () => {
    expect(await filePicker.saveFile(FILE)).toBe(true);
  });

  test('resolves to false on cancellation', async () => {
    writeDocuments.mockRejectedValue(CANCELLATION);
    expect(await filePicker.saveFile(FILE)).toBe(false);
  });

  test('rejects when the result has an error', async () => {
    writeDocuments.mockResolvedValue([{ error: 'No data was copied' }]);
    await expect(filePicker.saveFile(FILE)).rejects.toThrow(
      'No data was copied',
    );
  });
});
