import {
  MAX_IMPORT_FILE_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from '../../constants/limits';
import type { FileSystem, PickedFile } from '../../types/adapters';
import { FileSizeError, readPickedFile } from '../files/picked-file-service';
import { detectLayout } from './detection/layout-service';
import { ImportError } from './import-error';
import type { Candidate, Table, TableLayout } from './import-types';
import { readTable } from './reading/table-service';
import { extractCandidates } from './rows/candidate-service';
import { LABEL_REASON } from './rows/non-student-service';

export interface ClassList {
  table: Table;
  layout: TableLayout;
  candidates: Candidate[];
}

/** Parsers and the file system throw untyped errors, which become `parseError`. */
export function convertToImportError(error: unknown): ImportError {
  if (error instanceof ImportError) {
    return error;
  }
  const code =
    error instanceof FileSizeError ? 'fileSizeExceeded' : 'parseError';
  return new ImportError(code, String(error));
}

export function createClassList(table: Table, layout: TableLayout): ClassList {
  return { table, layout, candidates: extractCandidates(table.rows, layout) };
}

/** Parses `bytes` with the detected layout. Pass an error to convertToImportError. */
export function parseClassList(bytes: Uint8Array): ClassList {
  const table = readTable(bytes);
  if (table.rows.length === 0) {
    throw new ImportError('noDataRows', 'Every row is blank');
  }

  const classList = createClassList(table, detectLayout(table.rows));
  const dataRows = classList.candidates.filter(
    ({ nonStudentReason }) => nonStudentReason !== LABEL_REASON,
  );
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    throw new ImportError(
      'rowLimitExceeded',
      `rowCount=${dataRows.length} exceeds ${MAX_IMPORT_ROW_COUNT}`,
    );
  }
  if (!dataRows.some(({ name }) => name)) {
    throw new ImportError('noDataRows', 'No data row has a name');
  }
  return classList;
}

/** Parses the cached copy of `file`, and deletes it. */
export async function loadClassList(
  fileSystem: FileSystem,
  file: PickedFile,
): Promise<ClassList> {
  return parseClassList(
    await readPickedFile(fileSystem, file, MAX_IMPORT_FILE_MEGABYTES),
  );
}
