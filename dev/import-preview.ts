import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import {
  convertToImportError,
  loadClassList,
} from '../src/services/import/import-service';
import {
  applySelection,
  classifyCandidates,
} from '../src/services/import/rows/import-row-service';
import { createMemoryFileSystem } from './adapters/memory-file-system';

async function printPreview(path: string): Promise<void> {
  const fileSystem = createMemoryFileSystem();
  try {
    // npm runs scripts in the package root, and INIT_CWD is the caller's directory.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '', path));
    const file = fileSystem.storePickedFile(path, bytes);
    const { candidates } = await loadClassList(fileSystem, file);
    const rows = applySelection(classifyCandidates(candidates, []), 0).map(
      ({ name, rollNo, status }) => ({ name, rollNo, status }),
    );
    console.log(JSON.stringify({ rows }));
  } catch (error) {
    const { code, message } = convertToImportError(error);
    console.log(JSON.stringify({ error: code }));
    console.error(`${path}: ${message}`);
    process.exitCode = 1;
  }
}

/** Prints one JSON line for each file, as imported into an empty class. */
async function printPreviews(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error('Usage: npm run -s import:preview -- FILE...');
    process.exitCode = 2;
  }
  for (const path of paths) {
    await printPreview(path);
  }
}

printPreviews(process.argv.slice(2));
