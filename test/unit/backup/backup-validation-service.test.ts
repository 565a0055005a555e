import { overwriteStorage, createAppStore } from '../../../src/redux';
import { validateBackup } from '../../../src/services/backup/backup-validation-service';
import { createFakeStorage } from '../../fakes/fake-storage';
import { buildBackup } from '../../support/backup-builders';
import {
  buildClass,
  buildSession,
  buildStudent,
  buildStudents,
  buildTimestamp,
  TODAY,
  TOMORROW,
} from '../../support/builders';

/** A valid backup, with `changes` applied to the first record of one array. */
function buildEditedBackup(arrayName, changes) {
  const backup = buildBackup();
  Object.assign(backup[arrayName][0], changes);
  return backup;
}

describe('accepted input', () => {
  test.each([
    ['an 80-character class name', 'classes', { name: 'x'.repeat(80) }],
    [
      'a note longer than the form allows',
      'classes',
      { note: 'x'.repeat(500) },
    ],
    ['a 100-character student name', 'students', { name: 'x'.repeat(100) }],
    ['a 20-character roll number', 'students', { rollNo: '9'.repeat(20) }],
    ['a session dated tomorrow', 'sessions', { date: TOMORROW }],
    ['a leap day', 'sessions', { date: '2024-02-29' }],
  ])('keeps %s', (_description, arrayName, changes) => {
    const backup = buildEditedBackup(arrayName, changes);
    expect(validateBackup(backup)).toStrictEqual(backup);
  });

  test('keeps a class of 500 students', () => {
    const backup = buildBackup({ students: buildStudents(500), sessions: [] });
    expect(validateBackup(backup)).toStrictEqual(backup);
  });

  test.each(['1', '__proto__'])(
    'a class, a student and a session can share id=%s',
    id => {
      const backup = buildBackup({
        classes: [buildClass({ id })],
        students: [buildStudent('Asha', { id, classId: id })],
        sessions: [
          { ...buildSession(TODAY, { present: [id], classId: id }), id },
        ],
      });
      expect(validateBackup(backup)).toStrictEqual(backup);
    },
  );

  test.each(['classes', 'students', 'sessions'])(
    'drops unknown keys of the file and of %s',
    arrayName => {
      const backup = buildEditedBackup(arrayName, { colour: 'red' });
      expect(validateBackup({ ...backup, settings: {} })).toStrictEqual(
        buildBackup(),
      );
    },
  );

  test('a null withdrawalDate is an enrolled student', () => {
    const backup = buildEditedBackup('students', { withdrawalDate: null });
    expect(validateBackup(backup)).toEqual(buildBackup());
  });

  test('drops a session with no marked student', () => {
    const backup = buildBackup({ sessions: [buildSession(TODAY, {})] });
    expect(validateBackup(backup).sessions).toEqual([]);
  });

  test('sorts presentIds into the order of markedIds', () => {
    const backup = buildEditedBackup('sessions', {
      presentIds: ['Ben', 'Asha'],
    });
    expect(validateBackup(backup).sessions[0].presentIds).toEqual([
      'Asha',
      'Ben',
    ]);
  });

  test.each([
    ['2027-01-04T09:30:00.123456+05:30', '2027-01-04T04:00:00.123Z'],
    ['2027-01-04T09:30:00+0530', '2027-01-04T04:00:00.000Z'],
    ['2027-01-04T09:30Z', '2027-01-04T09:30:00.000Z'],
    ['20270104T093000Z', '2027-01-04T09:30:00.000Z'],
    ['2027-01-04T09:30:00', buildTimestamp('2027-01-04', '09:30')],
    ['2027-01-04', buildTimestamp('2027-01-04', '00:00')],
  ])(
    'createdAt=%s is the same instant after a restart',
    async (createdAt, expected) => {
      const storage = createFakeStorage();
      await overwriteStorage(
        storage,
        validateBackup(buildEditedBackup('students', { createdAt })),
      );
      const { students } = (await createAppStore(storage)).getState();
      expect(new Date(students[0].createdAt).toISOString()).toBe(expected);
    },
  );
});

describe('rejected input', () => {
  test.each([[null], [42], ['text'], [[]], [{}], [{ version: 2 }]])(
    '%j is a different kind of file',
    content => {
      expect(() => validateBackup(content)).toThrow('a different kind of file');
    },
  );

  test.each([
    [{ format: 'other' }, 'a different kind of file'],
    [{ version: 2, classes: null }, 'a newer version of Rolltick'],
    [{ version: '1' }, "This backup's version is missing or not valid"],
    [{ version: 0 }, "This backup's version is missing or not valid"],
    [{ version: undefined }, "This backup's version is missing or not valid"],
    [{ exportedAt: 'March' }, "This backup's date is missing or not valid"],
    [{ students: undefined }, "This backup's list of students is missing"],
    [{ sessions: [null] }, 'The details of day 1 in this file are missing'],
  ])('a file with %j reports "%s"', (overrides, expected) => {
    expect(() => validateBackup(buildBackup(overrides))).toThrow(expected);
  });

  test.each([
    ['classes', { name: '' }, 'The name of class 1 in this file is missing'],
    ['classes', { name: 'x'.repeat(81) }, 'too long (max 80 characters)'],
    ['classes', { id: 'class-2' }, 'Two classes in this file have the same ID'],
    ['students', { name: 'x'.repeat(101) }, 'too long (max 100 characters)'],
    ['students', { rollNo: '9'.repeat(21) }, 'too long (max 20 characters)'],
    ['students', { createdAt: '2027-02-30T09:00:00Z' }, 'The creation date of'],
    ['students', { withdrawalDate: '2027-13-01' }, 'The leaving date of'],
    ['students', { id: 'Ben' }, 'Two students in this file have the same ID'],
    ['students', { classId: 'none' }, "Asha belongs to a class that isn't"],
    ['sessions', { date: '2027-02-29' }, 'The date of day 1 in this file'],
    ['sessions', { id: 'class-1/2027-03-02' }, 'Two days in this file'],
    ['sessions', { classId: 'none' }, 'Attendance on 1 March 2027 belongs to'],
    [
      'sessions',
      { date: '2027-03-02' },
      'Physics 11B on 2 March 2027 is in this file twice',
    ],
    ['sessions', { markedIds: ['Asha', 'Ben', 'Ben'] }, 'a student twice'],
    ['sessions', { markedIds: ['Asha', 'Ben', 'Chen'] }, "isn't in the class"],
    ['sessions', { markedIds: ['Asha', 'Ben', null] }, "isn't in the class"],
    ['sessions', { markedIds: [] }, 'present but not marked'],
    ['sessions', { presentIds: ['Asha', 'Asha'] }, 'a student twice'],
    ['sessions', { presentIds: ['Chen'] }, 'present but not marked'],
    ['sessions', { presentIds: [['Asha']] }, 'present but not marked'],
  ])('%s[0] with %j reports "%s"', (arrayName, changes, expected) => {
    expect(() => validateBackup(buildEditedBackup(arrayName, changes))).toThrow(
      expected,
    );
  });

  test('a class of 501 students is named', () => {
    const backup = buildBackup({ students: buildStudents(501), sessions: [] });
    expect(() => validateBackup(backup)).toThrow(
      'Physics 11B has too many students (max 500)',
    );
  });

  const requiredFields = ['classes', 'students', 'sessions'].flatMap(
    arrayName =>
      Object.keys(buildBackup()[arrayName][0]).map(key => [arrayName, key]),
  );

  test.each(requiredFields)(
    '%s[0] without %s reports a label for the field',
    (arrayName, key) => {
      const backup = buildEditedBackup(arrayName, { [key]: undefined });
      expect(() => validateBackup(backup)).toThrow(
        /The (?!undefined).+ is missing or not valid/,
      );
    },
  );
});
