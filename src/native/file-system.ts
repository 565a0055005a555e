import { Platform } from 'react-native';
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  read,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import type { FileSystem } from '../types/adapters';

// On Android, each call holds several copies of its data on the Java heap, which
// a whole backup can exhaust. 3 bytes are 4 base64 characters, so chunks concatenate.
const CHUNK_BYTE_COUNT = 3 * 1024 * 1024;
const CHUNK_CHARACTER_COUNT = 4 * 1024 * 1024;

async function getFileSize(path: string): Promise<number> {
  return (await stat(path)).size;
}

async function readChunks(path: string): Promise<string> {
  const byteCount = await getFileSize(path);
  const chunks: string[] = [];
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    chunks.push(await read(path, CHUNK_BYTE_COUNT, offset, 'base64'));
  }
  return chunks.join('');
}

export const fileSystem: FileSystem = {
  cacheDirectory: CachesDirectoryPath,
  getFileSize,
  createDirectory: path => mkdir(path),

  // The iOS `read` declares NSInteger pointer arguments, which React Native cannot pass.
  readBase64: path =>
    Platform.OS === 'ios' ? readFile(path, 'base64') : readChunks(path),

  async writeBase64(path, base64) {
    await writeFile(path, '', 'base64');
    for (
      let offset = 0;
      offset < base64.length;
      offset += CHUNK_CHARACTER_COUNT
    ) {
      await appendFile(
        path,
        base64.slice(offset, offset + CHUNK_CHARACTER_COUNT),
        'base64',
      );
    }
  },

  async deletePath(path) {
    // unlink rejects a missing path.
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
