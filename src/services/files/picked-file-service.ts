import { fromBase64 } from '@exodus/bytes/base64.js';
import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import type { FileSystem, PickedFile } from '../../types/adapters';

export class FileSizeError extends Error {}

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
    const byteCount = await fileSystem.getFileSize(file.path);
    if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
      throw new FileSizeError(
        `byteCount=${byteCount} exceeds maxMegabytes=${maxMegabytes}`,
      );
    }
    return fromBase64(await fileSystem.readBase64(file.path));
  } finally {
    await fileSystem.deletePath(file.directory);
  }
}
