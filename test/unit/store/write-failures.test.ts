import {
  createAppStore,
  createClass,
  createStudents,
  deleteClass,
  deleteDraft,
  deleteSession,
  deleteStudent,
  restoreRegister,
  saveDraft,
  saveSession,
  updateClass,
  updateSettings,
  updateStudent,
} from '../../../src/redux';
import { createFakeStorage } from '../../fakes/fake-storage';
import {
  buildRegister,
  buildSession,
  buildStudent,
  CLASS_ID,
  TODAY,
  YESTERDAY,
} from '../../support/builders';
import {
  expectRejection,
  getSnapshot,
  launchStore,
  readSnapshot,
  TODAY_FIELDS,
} from './store-fixture';

const FAILURE_MESSAGE = 'Injected write failure';
const CLASS_FIELDS = { name: 'Biology', note: 'Lab' };
const STUDENT_FIELDS = { name: 'Chen', rollNo: '3' };
const BACKUP = buildRegister({
  students: [buildStudent('Zara')],
  sessions: [buildSession(TODAY, { absent: ['Zara'] })],
});

const MUTATIONS = {
  'creating a class': createClass(CLASS_FIELDS),
  'renaming a class': updateClass(CLASS_ID, CLASS_FIELDS),
  'archiving a class': updateClass(CLASS_ID, { archived: true }),
  'deleting a class': deleteClass(CLASS_ID),
  'adding students': createStudents(CLASS_ID, [STUDENT_FIELDS]),
  'editing a student': updateStudent('Ben', {
    ...STUDENT_FIELDS,
    hasLeft: true,
  }),
  'deleting a student': deleteStudent('Ben'),
  'saving a session': saveSession(TODAY_FIELDS),
  'correcting a session': saveSession({ ...TODAY_FIELDS, date: YESTERDAY }),
  'deleting a session': deleteSession({ classId: CLASS_ID, date: YESTERDAY }),
  'saving a draft': saveDraft({ ...TODAY_FIELDS, presentIds: [] }),
  'deleting a draft': deleteDraft(TODAY_FIELDS),
  'changing a setting': updateSettings({ markingLayout: 'grid' }),
  'restoring a backup': restoreRegister(BACKUP),
};

async function launchStoreWithDraft() {
  const fixture = await launchStore();
  await fixture.store.dispatch(saveDraft(TODAY_FIELDS));
  return fixture;
}

/** One fixture for each write of `thunk`, with a failure injected at that write. */
async function launchFailingStores(thunk) {
  const { store, storage } = await launchStoreWithDraft();
  const initialWriteCount = storage.writeCount;
  await store.dispatch(thunk);
  const writeCount = storage.writeCount - initialWriteCount;
  expect(writeCount).toBeGreaterThanOrEqual(2);

  return Promise.all(
    Array.from({ length: writeCount }, async (_item, writeIndex) => {
      const fixture = await launchStoreWithDraft();
      fixture.storage.injectWriteFailure(writeIndex);
      return fixture;
    }),
  );
}

describe.each(Object.entries(MUTATIONS))('%s', (_title, thunk) => {
  test('is in storage when it resolves', async () => {
    const { store, storage } = await launchStoreWithDraft();
    const previousSnapshot = getSnapshot(store);
    await store.dispatch(thunk);
    expect(getSnapshot(store)).not.toEqual(previousSnapshot);
    expect(await readSnapshot(storage)).toEqual(getSnapshot(store));
  });

  test('changes nothing when any one write fails', async () => {
    for (const fixture of await launchFailingStores(thunk)) {
      await expectRejection(fixture, thunk, FAILURE_MESSAGE);
    }
  });

  test('is not stored by the mutation after a failure', async () => {
    for (const { store, storage } of await launchFailingStores(thunk)) {
      const { settings, ...otherSlices } = getSnapshot(store);
      await expect(store.dispatch(thunk)).rejects.toThrow(FAILURE_MESSAGE);
      await store.dispatch(updateSettings({ appearance: 'dark' }));
      expect(await readSnapshot(storage)).toEqual({
        ...otherSlices,
        settings: { ...settings, appearance: 'dark' },
      });
    }
  });

  test('is stored by a retry after a failure', async () => {
    for (const { store, storage } of await launchFailingStores(thunk)) {
      await expect(store.dispatch(thunk)).rejects.toThrow(FAILURE_MESSAGE);
      await store.dispatch(thunk);
      expect(await readSnapshot(storage)).toEqual(getSnapshot(store));
    }
  });
});

test.each([0, 1, 2])(
  'a new installation stays empty and readable when writeIndex=%d fails',
  async writeIndex => {
    const storage = createFakeStorage();
    const store = await createAppStore(storage);
    storage.injectWriteFailure(writeIndex);
    await expectRejection(
      { store, storage },
      createClass(CLASS_FIELDS),
      FAILURE_MESSAGE,
    );
  },
);

test('the rollback succeeds when every write fails', async () => {
  const fixture = await launchStore();
  jest.spyOn(fixture.storage, 'setString').mockImplementation(() => {
    throw new Error('Disk is full');
  });
  await expectRejection(fixture, deleteClass(CLASS_ID), 'Disk is full');
});
