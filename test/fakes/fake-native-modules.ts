import { NativeModules } from 'react-native';

// Import this file before src/native. Each library's own JavaScript then runs on
// these fakes, which follow its Android and iOS source, whichever is stricter.

/** The content of each file by path. A directory has the value null. */
export const nativeFiles = new Map<string, Buffer | null>();

function assertExists(path) {
  if (!nativeFiles.has(path)) {
    throw new Error(`ENOENT: path=${path}`);
  }
}

export const nativeModules = {
  HtmlToPdf: { convert: jest.fn() },
  RNBootSplash: { hide: jest.fn().mockResolvedValue(true) },
  RNDocumentPicker: {
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    writeDocuments: jest.fn(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  },
  RNFSManager: {
    RNFSCachesDirectoryPath: '/cache',
    RNFSDocumentDirectoryPath: '/documents',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    exists: async path => nativeFiles.has(path),
    mkdir: jest.fn(async path => nativeFiles.set(path, null)),
    async stat(path) {
      assertExists(path);
      return { size: nativeFiles.get(path).length };
    },
    async readFile(path) {
      assertExists(path);
      return nativeFiles.get(path).toString('base64');
    },
    async writeFile(path, base64) {
      nativeFiles.set(path, Buffer.from(base64, 'base64'));
    },
    async read(path, length, position) {
      assertExists(path);
      return nativeFiles
        .get(path)
        .toString('base64', position, position + length);
    },
    appendFile: jest.fn(async (path, base64) => {
      assertExists(path);
      nativeFiles.set(
        path,
        Buffer.concat([nativeFiles.get(path), Buffer.from(base64, 'base64')]),
      );
    }),
    async moveFile(sourcePath, destinationPath) {
      assertExists(sourcePath);
      if (nativeFiles.has(destinationPath)) {
        throw new Error(`EEXIST: destinationPath=${destinationPath}`);
      }
      nativeFiles.set(destinationPath, nativeFiles.get(sourcePath));
      nativeFiles.delete(sourcePath);
    },
    async unlink(path) {
      assertExists(path);
      nativeFiles.delete(path);
    },
  },
};

Object.assign(NativeModules, nativeModules);

// MMKV imports Nitro but does not call it under Jest.
jest.mock('react-native-nitro-modules', () => ({}));

afterEach(() => {
  nativeFiles.clear();
  jest.clearAllMocks();
});
