import {
  createStudents,
  deleteClass,
  saveDraft,
  saveSession,
  selectClassSessions,
  selectRoster,
  updateClass,
} from '../../../src/redux';
import {
  buildRegister,
  buildStudents,
  CLASS_ID,
  TODAY,
  YESTERDAY,
} from '../../support/builders';
import {
  getSnapshot,
  launchStore,
  readSnapshot,
  TODAY_FIELDS,
} from './store-fixture';

const addStudent = name => createStudents(CLASS_ID, [{ name, rollNo: null }]);

/** Dispatches `thunks` in one tick, and resolves to their promise statuses. */
async function dispatchConcurrently(store, thunks) {
  const results = await Promise.allSettled(
    thunks.map(thunk => store.dispatch(thunk)),
  );
  return results.map(({ status }) => status);
}

test('a rollback reverts neither the previous nor the next commit', async () => {
  const { store, storage } = await launchStore(buildRegister());
  // Each commit writes the students and the manifest.
  storage.injectWriteFailure(3);
  const statuses = await dispatchConcurrently(
    store,
    ['A', 'B', 'C'].map(addStudent),
  );
  expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(store.getState().students.map(({ name }) => name)).toEqual(['A', 'C']);
  expect(await readSnapshot(storage)).toEqual(getSnapshot(store));
});

test('two updates of one class both apply', async () => {
  const { store } = await launchStore(buildRegister());
  await dispatchConcurrently(store, [
    updateClass(CLASS_ID, { name: 'Biology', note: null }),
    updateClass(CLASS_ID, { archived: true }),
  ]);
  expect(store.getState().classes).toMatchObject([
    { name: 'Biology', archived: true },
  ]);
});

test('two saves of one date create one session', async () => {
  const { store } = await launchStore();
  const thunk = saveSession(TODAY_FIELDS);
  await dispatchConcurrently(store, [thunk, thunk]);
  const sessions = selectClassSessions(store.getState(), CLASS_ID);
  expect(sessions.map(({ date }) => date)).toEqual([YESTERDAY, TODAY]);
});

test('two additions cannot exceed the class limit together', async () => {
  const { store } = await launchStore(
    buildRegister({ students: buildStudents(499) }),
  );
  const statuses = await dispatchConcurrently(
    store,
    ['A', 'B'].map(addStudent),
  );
  expect(statuses).toEqual(['fulfilled', 'rejected']);
  expect(selectRoster(store.getState(), CLASS_ID)).toHaveLength(500);
});

test('commits queued after the deletion of their class reject', async () => {
  const { store } = await launchStore();
  const statuses = await dispatchConcurrently(store, [
    deleteClass(CLASS_ID),
    addStudent('Chen'),
    saveSession(TODAY_FIELDS),
    saveDraft(TODAY_FIELDS),
  ]);
  expect(statuses).toEqual(['fulfilled', 'rejected', 'rejected', 'rejected']);
});
