import {
  createClass,
  createStudents,
  deleteSession,
  deleteStudent,
  restoreRegister,
  saveDraft,
  saveSession,
  updateClass,
  updateSettings,
  updateStudent,
} from '../../../src/redux';
import {
  buildClass,
  buildRegister,
  CLASS_ID,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../support/builders';
import { expectRejection, launchStore, TODAY_FIELDS } from './store-fixture';

const STUDENT_FIELDS = { name: 'Chen', rollNo: null, hasLeft: false };

test('saveSession rejects tomorrow at 23:55', async () => {
  jest.setSystemTime(new Date(`${TODAY}T23:55`));
  const thunk = saveSession({ ...TODAY_FIELDS, date: TOMORROW });
  await expectRejection(await launchStore(), thunk, 'is after today');
});

test.each([
  ['saveSession', saveSession(TODAY_FIELDS)],
  ['deleteSession', deleteSession({ classId: CLASS_ID, date: YESTERDAY })],
  ['saveDraft', saveDraft(TODAY_FIELDS)],
])('%s rejects an archived class', async (_name, thunk) => {
  const fixture = await launchStore();
  await fixture.store.dispatch(updateClass(CLASS_ID, { archived: true }));
  await expectRejection(fixture, thunk, 'is archived');
});

test.each([
  ['updateClass', updateClass('unknown', { archived: true })],
  ['createStudents', createStudents('unknown', [STUDENT_FIELDS])],
  ['updateStudent', updateStudent('unknown', STUDENT_FIELDS)],
  ['deleteStudent', deleteStudent('unknown')],
  ['saveSession', saveSession({ ...TODAY_FIELDS, classId: 'unknown' })],
])('%s rejects an unknown id', async (_name, thunk) => {
  await expectRejection(await launchStore(), thunk, 'Id=unknown');
});

test.each([
  ['createClass', 'name', createClass({ name: '', note: null })],
  ['updateClass', 'name', updateClass(CLASS_ID, { name: 'x'.repeat(81) })],
  ['createStudents', 'rollNo', createStudents(CLASS_ID, [{ name: 'Chen' }])],
  [
    'updateStudent',
    'name',
    updateStudent('Ben', { ...STUDENT_FIELDS, name: '' }),
  ],
  ['saveSession', 'date', saveSession({ ...TODAY_FIELDS, date: '2027-02-30' })],
  ['saveDraft', 'date', saveDraft({ ...TODAY_FIELDS, date: 'Invalid date' })],
  ['updateSettings', 'lastBackupAt', updateSettings({ lastBackupAt: TODAY })],
  [
    'restoreRegister',
    'id',
    restoreRegister(buildRegister({ classes: [buildClass({ id: '' })] })),
  ],
])(
  '%s rejects a value of %s that would fail the next launch',
  async (_name, field, thunk) => {
    await expectRejection(await launchStore(), thunk, `"${field}"`);
  },
);
