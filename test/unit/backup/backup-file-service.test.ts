import fc from 'fast-check';
import { createMemoryFileSystem } from '../../../dev/adapters/memory-file-system';
import { createAppStore, overwriteStorage } from '../../../src/redux';
import {
  readBackupFile,
  writeBackupFile,
} from '../../../src/services/backup/backup-file-service';
import { FileSizeError } from '../../../src/services/files/picked-file-service';
import { addDays } from '../../../src/utils/date-utils';
import { createFakeStorage } from '../../fakes/fake-storage';
import {
  buildBackup,
  buildMarkedRegister,
} from '../../support/backup-builders';
import {
  buildClass,
  buildRegister,
  buildSession,
  buildStudent,
  buildTimestamp,
  TODAY,
} from '../../support/builders';

const EXPORTED_AT = buildTimestamp(TODAY);

let fileSystem;
beforeEach(() => {
  fileSystem = createMemoryFileSystem();
});

function readContent(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return readBackupFile(
    fileSystem,
    fileSystem.storePickedFile('a.json', bytes),
  );
}

describe('writeBackupFile', () => {
  test.each(['00:05', '23:55'])(
    'names the file by the local date at %s',
    async time => {
      const file = await writeBackupFile(
        fileSystem,
        buildRegister(),
        buildTimestamp(TODAY, time),
      );
      expect(file).toMatchObject({
        name: 'Rolltick backup 2027-03-25.json',
        mimeType: 'application/json',
      });
    },
  );

  test('writes exactly the version 1 fields, archived classes included', async () => {
    const { path } = await writeBackupFile(
      fileSystem,
      buildMarkedRegister(),
      EXPORTED_AT,
    );
    expect(Buffer.from(fileSystem.readBytes(path)).toString()).toBe(
      JSON.stringify(buildBackup({ exportedAt: EXPORTED_AT })),
    );
  });

  test('writes no file over 100 MB', async () => {
    const classes = [buildClass({ note: 'x'.repeat(100 * 1024 * 1024) })];
    await expect(
      writeBackupFile(fileSystem, buildRegister({ classes }), EXPORTED_AT),
    ).rejects.toThrow(FileSizeError);
    expect(fileSystem.files.size).toBe(0);
  });

  test('writes no file that fails validation', async () => {
    const students = [buildStudent('Asha', { classId: 'none' })];
    await expect(
      writeBackupFile(fileSystem, buildRegister({ students }), EXPORTED_AT),
    ).rejects.toThrow('Asha belongs to a class');
    expect(fileSystem.files.size).toBe(0);
  });
});

describe('readBackupFile', () => {
  const backup = buildBackup({
    students: [buildStudent('Chloé')],
    sessions: [],
  });
  const json = JSON.stringify(backup);

  test.each([
    [
      'indentation and CRLF',
      JSON.stringify(backup, null, 4).replaceAll('\n', '\r\n'),
    ],
    [
      'reversed keys',
      JSON.stringify(Object.fromEntries(Object.entries(backup).reverse())),
    ],
    ['leading whitespace', `\n  ${json}`],
    ['a UTF-8 BOM', `\uFEFF${json}`],
    ['a UTF-16LE BOM', Buffer.from(`\uFEFF${json}`, 'utf16le')],
    ['a UTF-16BE BOM', Buffer.from(`\uFEFF${json}`, 'utf16le').swap16()],
  ])('reads a file with %s', async (_description, content) => {
    expect(await readContent(content)).toStrictEqual(backup);
  });

  test('decodes characters that span two chunks', async () => {
    const note = 'é😀अ'.repeat(80000);
    const content = JSON.stringify({
      ...backup,
      classes: [buildClass({ note })],
    });
    expect((await readContent(content)).classes[0].note).toBe(note);
  });

  test.each([
    ['an empty file', '', 'This file is empty'],
    ['a truncated backup', json.slice(0, -20), 'incomplete or damaged'],
    [
      'a backup truncated before its format key',
      '{"classes":[',
      'incomplete or damaged',
    ],
    ['a Latin-1 backup', Buffer.from(json, 'latin1'), 'UTF-8'],
    ['a CSV file', 'Name,Roll\nAsha,1', 'Look for one named'],
    ['a PNG file', [0x89, 0x50, 0x4e, 0x47], 'Look for one named'],
    ['an RTF file', '{\\rtf1 Asha}', 'Look for one named'],
  ])('rejects %s', async (_description, content, expected) => {
    await expect(readContent(content)).rejects.toThrow(expected);
  });
});

describe('round trip', () => {
  const MAX_STUDENT_COUNT = 6;
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 10 }),
    fc.constantFrom('__proto__', '"\\', '\uD83D', '\uFEFF'),
  );
  const studentArbitrary = fc.record(
    {
      name: textArbitrary,
      rollNo: fc.option(textArbitrary),
      order: fc.integer(),
      withdrawalDate: fc.constant(TODAY),
    },
    { requiredKeys: ['name', 'rollNo', 'order'] },
  );
  const marksArbitrary = fc.array(
    fc.constantFrom('present', 'absent', 'notCounted'),
    {
      minLength: MAX_STUDENT_COUNT,
      maxLength: MAX_STUDENT_COUNT,
    },
  );
  const classArbitrary = fc.record({
    id: textArbitrary,
    name: textArbitrary,
    note: fc.option(textArbitrary),
    archived: fc.boolean(),
    roster: fc.array(studentArbitrary, { maxLength: MAX_STUDENT_COUNT }),
    dailyMarks: fc.array(marksArbitrary),
  });

  function buildSessions({ id: classId, roster, dailyMarks }) {
    const ids = roster.map((_fields, index) => `${classId}/${index}`);
    return dailyMarks
      .map((marks, dayIndex) => ({
        ...buildSession(addDays(TODAY, -dayIndex), { classId }),
        presentIds: ids.filter((_id, index) => marks[index] === 'present'),
        markedIds: ids.filter((_id, index) => marks[index] !== 'notCounted'),
      }))
      .filter(({ markedIds }) => markedIds.length > 0);
  }

  const registerArbitrary = fc
    .uniqueArray(classArbitrary, { selector: ({ id }) => id, maxLength: 4 })
    .map(classes => ({
      classes: classes.map(({ id, name, note, archived }) =>
        buildClass({ id, name, note, archived }),
      ),
      students: classes.flatMap(({ id: classId, roster }) =>
        roster.map((fields, index) =>
          buildStudent(`${classId}/${index}`, { classId, ...fields }),
        ),
      ),
      sessions: classes.flatMap(buildSessions),
    }));

  test('backup, restore and restart give equal data', async () => {
    await fc.assert(
      fc.asyncProperty(registerArbitrary, async register => {
        const { path } = await writeBackupFile(
          fileSystem,
          register,
          EXPORTED_AT,
        );
        const storage = createFakeStorage();
        await overwriteStorage(
          storage,
          await readContent(fileSystem.readBytes(path)),
        );
        const { classes, students, sessions } = (
          await createAppStore(storage)
        ).getState();
        expect({ classes, students, sessions }).toStrictEqual(register);
      }),
      { seed: 7, numRuns: 150 },
    );
  });
});
