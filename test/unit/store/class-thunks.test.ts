import {
  createClass,
  deleteClass,
  restoreRegister,
  saveDraft,
  selectClassById,
  updateClass,
  updateSettings,
} from '../../../src/redux';
import {
  buildClass,
  buildRegister,
  buildTimestamp,
  CLASS_ID,
  TODAY,
} from '../../support/builders';
import { launchStore, OTHER_CLASS_ID, TODAY_FIELDS } from './store-fixture';

let store;
let storage;

beforeEach(async () => {
  ({ store, storage } = await launchStore());
  await store.dispatch(saveDraft(TODAY_FIELDS));
});

test('createClass resolves to the id of a new active class', async () => {
  const classId = await store.dispatch(
    createClass({ name: 'Art', note: null }),
  );
  expect(selectClassById(store.getState(), classId)).toMatchObject({
    name: 'Art',
    archived: false,
  });
});

test('updateClass changes only the given fields and updatedAt', async () => {
  await store.dispatch(updateClass(CLASS_ID, { archived: true }));
  expect(selectClassById(store.getState(), CLASS_ID)).toEqual(
    buildClass({ archived: true, updatedAt: buildTimestamp(TODAY, '10:00') }),
  );
});

test('deleteClass leaves only the records of other classes', async () => {
  await store.dispatch(deleteClass(CLASS_ID));
  expect(store.getState()).toMatchObject({
    classes: [{ id: OTHER_CLASS_ID }],
    students: [{ classId: OTHER_CLASS_ID }],
    sessions: [{ classId: OTHER_CLASS_ID }],
    drafts: [],
  });
});

test('no storage key retains data of a deleted class', async () => {
  await store.dispatch(deleteClass(CLASS_ID));
  expect([...storage.values.values()].join()).not.toMatch(/Physics|Asha|Ben/);
});

test('restoreRegister replaces records, deletes drafts and keeps settings', async () => {
  await store.dispatch(updateSettings({ appearance: 'dark' }));
  await store.dispatch(restoreRegister(buildRegister()));
  expect(store.getState()).toMatchObject({
    ...buildRegister(),
    drafts: [],
    settings: { appearance: 'dark' },
  });
});
