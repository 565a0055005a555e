import { fromBase64 } from '@exodus/bytes/base64.js';
import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import type { FileSystem, PickedFile } from '../../types/adapters';

export class FileSizeError extends Error {}

export function assertFileSize(byteCount: number, maxMegabytes: number): void {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new FileSizeError(
      `byteCount=${byteCount} exceeds maxMegabytes=${maxMegabytes}`,
    );
  }
}

/**
 * Reads the cached copy of `file` and then deletes it. Throws FileSizeError,
 * without reading, when the copy exceeds `maxMegabytes`.
 */
export async function readPickedFile(
  fileSystem: FileSystem,
  file: PickedFile,
  maxMegabytes: number,
): Promise<Uint8Array> {
  try {
    assertFileSize(await fileSystem.getFileSize(file.path), maxMegabytes);
    return fromBase64(await fileSystem.readBase64(file.path));
  } finally {
    await fileSystem.deletePath(file.directory).catch(() => {
      // A failed cleanup must not replace the result or the error of the read.
    });
  }
}
