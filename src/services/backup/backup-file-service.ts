import { toBase64 } from '@exodus/bytes/base64.js';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { MAX_BACKUP_FILE_MEGABYTES } from '../../constants/limits';
import type { FileSystem, OutputFile, PickedFile } from '../../types/adapters';
import type { Register, Timestamp } from '../../types/entities';
import { getLocalDate } from '../../utils/date-utils';
import { prepareOutputFile } from '../files/output-file-service';
import { assertFileSize, readPickedFile } from '../files/picked-file-service';
import { InvalidBackupError } from './backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupFile,
} from './backup-schemas';
import { validateBackup } from './backup-validation-service';
import { WRONG_FORMAT_MESSAGE } from './schema-issue-service';

// On Hermes the decoder percent-encodes its input, which can triple the length.
// For a whole file, that could exceed the engine's limit of 2^28 characters.
const DECODE_CHUNK_BYTE_COUNT = 64 * 1024;

function getEncoding(bytes: Uint8Array): string {
  return getBOMEncoding(bytes) ?? 'utf-8';
}

/** Refuses other kinds of file first, so that a later failure means a damaged backup. */
function assertJsonObjectStart(bytes: Uint8Array): void {
  if (bytes.length === 0) {
    throw new InvalidBackupError('This file is empty.');
  }
  const firstChunk = new TextDecoder(getEncoding(bytes)).decode(
    bytes.subarray(0, DECODE_CHUNK_BYTE_COUNT),
  );
  if (!/^\s*\{\s*"/.test(firstChunk)) {
    throw new InvalidBackupError(WRONG_FORMAT_MESSAGE);
  }
}

function decodeJsonText(bytes: Uint8Array): string {
  assertJsonObjectStart(bytes);
  const decoder = new TextDecoder(getEncoding(bytes), { fatal: true });
  const chunks: string[] = [];
  try {
    for (
      let start = 0;
      start < bytes.length;
      start += DECODE_CHUNK_BYTE_COUNT
    ) {
      const end = start + DECODE_CHUNK_BYTE_COUNT;
      const stream = end < bytes.length;
      chunks.push(decoder.decode(bytes.subarray(start, end), { stream }));
    }
  } catch {
    throw new InvalidBackupError(
      'The text in this file is damaged or no longer saved as UTF-8. Try the original backup.',
    );
  }
  return chunks.join('');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError(
      'This file is incomplete or damaged. Try copying it to this phone again.',
    );
  }
}

/** Throws FileSizeError or InvalidBackupError for a file that cannot be restored. */
export function readBackupFile(
  fileSystem: FileSystem,
  file: PickedFile,
): Promise<BackupFile> {
  // A chain, so that the input of each step can be garbage-collected after it.
  return readPickedFile(fileSystem, file, MAX_BACKUP_FILE_MEGABYTES)
    .then(decodeJsonText)
    .then(parseJson)
    .then(validateBackup);
}

/** Throws the error that readBackupFile would throw, instead of writing such a file. */
export async function writeBackupFile(
  fileSystem: FileSystem,
  register: Register,
  exportedAt: Timestamp,
): Promise<OutputFile> {
  const backup = validateBackup({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    ...register,
  });
  const bytes = utf8fromString(JSON.stringify(backup));
  assertFileSize(bytes.length, MAX_BACKUP_FILE_MEGABYTES);

  const name = `Rolltick backup ${getLocalDate(exportedAt)}.json`;
  const file = await prepareOutputFile(fileSystem, name, 'application/json');
  await fileSystem.writeBase64(file.path, toBase64(bytes));
  return file;
}
