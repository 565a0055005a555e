// The fixtures are what release 1.0 wrote. Never edit or regenerate them.
import { readFileSync } from 'node:fs';
import { createMemoryFileSystem } from '../../../dev/adapters/memory-file-system';
import { createAppStore } from '../../../src/redux';
import { readBackupFile } from '../../../src/services/backup/backup-file-service';
import {
  formatFraction,
  formatPercent,
} from '../../../src/services/sessions/statistics-format-service';
import {
  countAttendanceByStudent,
  getStudentCounts,
} from '../../../src/services/sessions/statistics-service';
import { createFakeStorage } from '../../fakes/fake-storage';
import storedKeys from '../../fixtures/version-1/stored-keys.json';

function loadBackup() {
  const fileSystem = createMemoryFileSystem();
  const bytes = new Uint8Array(
    readFileSync(require.resolve('../../fixtures/version-1/backup.json')),
  );
  return readBackupFile(
    fileSystem,
    fileSystem.storePickedFile('backup.json', bytes),
  );
}

async function loadStoredKeys() {
  const store = await createAppStore(
    createFakeStorage(Object.entries(storedKeys)),
  );
  return store.getState();
}

describe.each([
  ['backup', loadBackup],
  ['storage', loadStoredKeys],
])('version 1 %s', (_description, loadRegister) => {
  test('opens with the same percentages', async () => {
    const { students, sessions } = await loadRegister();
    const countsByStudentId = countAttendanceByStudent(sessions);
    const rows = students.map(({ id, name }) => {
      const counts = getStudentCounts(countsByStudentId, id);
      return [name, formatPercent(counts), formatFraction(counts)];
    });
    expect(rows).toEqual([
      ['Aarav Mehta', '100%', '3/3'],
      ['Chloé O’Brien', '66.7%', '2/3'],
      ['ليلى حداد', '50%', '1/2'],
      ['अनन्या अय्यर', '100%', '1/1'],
      ['Chen Wei', '0%', '0/1'],
    ]);
  });

  test('keeps the archived class and the withdrawal date', async () => {
    const { classes, students } = await loadRegister();
    expect(classes[1]).toMatchObject({ name: 'Chemistry 10A', archived: true });
    expect(students[2].withdrawalDate).toBe('2026-11-04');
  });
});

test('version 1 storage keeps its settings and its draft', async () => {
  expect(await loadStoredKeys()).toMatchObject({
    settings: {
      appearance: 'dark',
      markingLayout: 'grid',
      lastBackupAt: '2026-11-05T09:00:00.000Z',
    },
    drafts: [{ date: '2026-11-05' }],
  });
});
