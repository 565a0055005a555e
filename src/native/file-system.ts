import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import type { FileSystem } from '../types/adapters';

export const fileSystem: FileSystem = {
  cacheDirectory: CachesDirectoryPath,
  getFileSize: async path => (await stat(path)).size,
  readBase64: path => readFile(path, 'base64'),
  writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
  createDirectory: path => mkdir(path),

  async deletePath(path) {
    // unlink rejects a missing path.
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
