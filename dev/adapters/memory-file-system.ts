import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { FileSystem, PickedFile } from '../../src/types/adapters';

const CACHE_DIRECTORY = '/cache';

export interface MemoryFileSystem extends FileSystem {
  files: Map<string, Uint8Array>;
  readBytes(path: string): Uint8Array;
  /** Stores a cached copy, as the native file picker does. */
  storePickedFile(name: string, bytes: Uint8Array): PickedFile;
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const files = new Map<string, Uint8Array>();

  function readBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`No file exists at path=${path}`);
    }
    return bytes;
  }

  return {
    files,
    readBytes,
    cacheDirectory: CACHE_DIRECTORY,
    getFileSize: async path => readBytes(path).length,
    readBase64: async path => toBase64(readBytes(path)),
    async writeBase64(path, base64) {
      files.set(path, fromBase64(base64));
    },
    async createDirectory() {
      // Directories are implicit in the file paths.
    },
    async deletePath(path) {
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          files.delete(filePath);
        }
      }
    },
    storePickedFile(name, bytes) {
      const directory = `${CACHE_DIRECTORY}/picked`;
      const path = `${directory}/copy`;
      files.set(path, bytes);
      return { name, path, directory };
    },
  };
}
