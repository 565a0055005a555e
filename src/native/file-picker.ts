import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerOptions,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { assertFileSize } from '../services/files/picked-file-service';
import type { FileKind, FilePicker, PickedFile } from '../types/adapters';
import { fileSystem } from './file-system';
import { decodeFileUri, encodeFileUri } from './file-uri-utils';

// The original name can contain characters that react-native-fs parses as a URI.
const COPY_FILE_NAME = 'picked-file';

// No type filter: providers mislabel files, and the content selects the parser.
function getPickerOptions(kind: FileKind): DocumentPickerOptions {
  if (Platform.OS === 'ios') {
    // keepLocalCopy moves its source, which in open mode is the user's own file.
    return { mode: 'import', type: types.allFiles };
  }
  return {
    // Google Sheets are virtual files, which only open mode lists.
    mode: 'open',
    allowVirtualFiles: kind === 'spreadsheet',
    type: types.allFiles,
  };
}

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

/** keepLocalCopy crashes on Android when it cannot create its directory. */
async function assertCacheWritable(): Promise<void> {
  const probeDirectory = `${fileSystem.cacheDirectory}/write-probe`;
  await fileSystem.createDirectory(probeDirectory);
  await fileSystem.deletePath(probeDirectory);
}

async function copyToCache({
  uri,
  name,
  isVirtual,
}: DocumentPickerResponse): Promise<PickedFile> {
  await assertCacheWritable();
  const convertVirtualFileToType = isVirtual ? types.xlsx : undefined;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME, convertVirtualFileToType }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri=${uri}: ${copy.copyError}`);
  }
  const path = decodeFileUri(copy.localUri);
  return {
    name: name ?? 'Selected file',
    path,
    directory: path.slice(0, path.lastIndexOf('/')),
  };
}

export const filePicker: FilePicker = {
  async pickFile(kind, maxMegabytes) {
    const results = await pick(getPickerOptions(kind)).catch(
      ignoreCancellation,
    );
    if (!results) {
      return null;
    }
    // iOS has already made its copy, which readPickedFile measures and deletes.
    if (Platform.OS === 'android') {
      assertFileSize(results[0].size ?? 0, maxMegabytes);
    }
    return copyToCache(results[0]);
  },

  async saveFile({ name, path, mimeType }) {
    const results = await saveDocuments({
      sourceUris: [encodeFileUri(path)],
      fileName: name,
      mimeType,
      copy: true,
    }).catch(ignoreCancellation);
    const saveError = results?.[0].error;
    if (saveError) {
      throw new Error(`saveDocuments failed for path=${path}: ${saveError}`);
    }
    return results !== null;
  },
};
