import {
  convertToImportError,
  parseClassList,
} from '../../src/services/import/import-service';
import { classifyCandidates } from '../../src/services/import/rows/import-row-service';

export function parseContent(content) {
  return parseClassList(Uint8Array.from(Buffer.from(content)));
}

export function previewRows(content, roster = []) {
  return classifyCandidates(parseContent(content).candidates, roster);
}

/** The students added by default, each as "name" or "name #rollNo". */
export function listAddedStudents(content) {
  return previewRows(content)
    .filter(row => row.isSelected)
    .map(({ name, rollNo }) => (rollNo ? `${name} #${rollNo}` : name));
}

export function getImportError(content) {
  try {
    parseContent(content);
    return null;
  } catch (error) {
    return convertToImportError(error);
  }
}
