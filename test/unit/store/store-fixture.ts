import { createAppStore, overwriteStorage } from '../../../src/redux';
import { createFakeStorage } from '../../fakes/fake-storage';
import {
  buildClass,
  buildSession,
  buildStudent,
  CLASS_ID,
  TODAY,
  YESTERDAY,
} from '../../support/builders';

export const OTHER_CLASS_ID = 'class-2';

export const REGISTER = {
  classes: [buildClass(), buildClass({ id: OTHER_CLASS_ID, name: 'Maths' })],
  students: [
    buildStudent('Asha'),
    buildStudent('Ben', { order: 1 }),
    buildStudent('Omar', { classId: OTHER_CLASS_ID }),
  ],
  sessions: [
    buildSession(YESTERDAY, { present: ['Asha'], absent: ['Ben'] }),
    buildSession(YESTERDAY, { present: ['Omar'], classId: OTHER_CLASS_ID }),
  ],
};

export const TODAY_FIELDS = {
  classId: CLASS_ID,
  date: TODAY,
  presentIds: ['Ben'],
  markedIds: ['Asha', 'Ben'],
};

export async function launchStore(register = REGISTER) {
  const storage = createFakeStorage();
  await overwriteStorage(storage, register);
  return { storage, store: await createAppStore(storage) };
}

/** Sorts the sessions, because storage does not keep their order across classes. */
export function getSnapshot(store) {
  const state = store.getState();
  const sessions = [...state.sessions].sort((first, second) =>
    first.id.localeCompare(second.id),
  );
  return { ...state, sessions };
}

/** The snapshot after a restart. */
export async function readSnapshot(storage) {
  return getSnapshot(await createAppStore(storage));
}

/** Asserts that `thunk` rejects, and changes neither Redux nor storage. */
export async function expectRejection({ store, storage }, thunk, message) {
  const previousSnapshot = getSnapshot(store);
  await expect(store.dispatch(thunk)).rejects.toThrow(message);
  // redux-persist also writes from a timer.
  await jest.runAllTimersAsync();
  expect(getSnapshot(store)).toEqual(previousSnapshot);
  expect(await readSnapshot(storage)).toEqual(previousSnapshot);
}
