import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import expectations from '../../fixtures/import/expected.json';
import { getImportError, previewRows } from '../../support/import-pipeline';

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../../fixtures/import', fileName));
}

function listValidRows(rows) {
  return rows
    .filter(({ status }) => status !== 'invalid')
    .map(({ name, rollNo, status }) => ({ name, rollNo, status }));
}

test.each(expectations.filter(({ rows }) => rows))(
  'reads $file',
  ({ file, rows }) => {
    expect(listValidRows(previewRows(readFixture(file)))).toEqual(
      listValidRows(rows),
    );
  },
);

test.each(expectations.filter(({ error }) => error))(
  'rejects $file with $error',
  ({ file, error }) => {
    expect(getImportError(readFixture(file)).code).toBe(error);
  },
);
