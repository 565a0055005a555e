import {
  createAppStore,
  overwriteStorage,
  saveSession,
} from '../../../src/redux';
import { createFakeStorage } from '../../fakes/fake-storage';
import { buildRegister } from '../../support/builders';
import {
  expectRejection,
  launchStore,
  readSnapshot,
  REGISTER,
  TODAY_FIELDS,
} from './store-fixture';

const STORED_KEYS = [
  'manifest',
  'classes.a',
  'students.a',
  'sessions.a',
  'drafts.a',
  'settings.a',
];

/** Asserts that the launch rejects and leaves every stored value as it was. */
async function expectFailedLaunch(storage) {
  const previousValues = new Map(storage.values);
  await expect(createAppStore(storage)).rejects.toThrow();
  await jest.runAllTimersAsync();
  expect(storage.values).toEqual(previousValues);
}

describe.each(STORED_KEYS)('key=%s', key => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await launchStore());
  });

  test.each([
    ['empty', () => ''],
    ['truncated', json => json.slice(0, -1)],
    ['null', () => 'null'],
    ['JSON of another shape', () => '[{"id":1}]'],
  ])('a value that is %s fails the launch', async (_title, corruptJson) => {
    storage.values.set(key, corruptJson(storage.values.get(key)));
    await expectFailedLaunch(storage);
  });

  test('a missing value fails the launch', async () => {
    storage.values.delete(key);
    await expectFailedLaunch(storage);
  });

  test('the launch after a failed read loads everything', async () => {
    storage.injectReadFailure(key);
    await expectFailedLaunch(storage);
    expect(await readSnapshot(storage)).toMatchObject(REGISTER);
  });

  test('overwriteStorage replaces a corrupt value', async () => {
    storage.values.set(key, '{');
    await overwriteStorage(storage, buildRegister());
    expect(await readSnapshot(storage)).toMatchObject(buildRegister());
  });

  test('a failed overwriteStorage does not make a partial state loadable', async () => {
    storage.values.set(key, '{');
    for (const writeIndex of STORED_KEYS.keys()) {
      storage.injectWriteFailure(writeIndex);
      await expect(overwriteStorage(storage)).rejects.toThrow('Injected');
      await expectFailedLaunch(storage);
    }
  });
});

test('a newer storage version fails the launch', async () => {
  const manifest = JSON.stringify({ version: 2, activeSlots: {} });
  await expectFailedLaunch(createFakeStorage([['manifest', manifest]]));
});

test.each([
  ['empty', async () => createFakeStorage()],
  [
    'populated',
    async () => createFakeStorage((await launchStore()).storage.values),
  ],
])('a launch on %s storage writes nothing', async (_title, createStorage) => {
  const storage = await createStorage();
  await createAppStore(storage);
  await jest.runAllTimersAsync();
  expect(storage.writeCount).toBe(0);
});

test('a failed manifest read during a save loses nothing', async () => {
  const fixture = await launchStore();
  fixture.storage.injectReadFailure('manifest');
  await expectRejection(fixture, saveSession(TODAY_FIELDS), 'Injected read');
});

test('a save with a corrupt manifest leaves every slot as it was', async () => {
  const { store, storage } = await launchStore();
  storage.values.set('manifest', '{');
  const previousValues = new Map(storage.values);
  await expect(store.dispatch(saveSession(TODAY_FIELDS))).rejects.toThrow();
  expect(storage.values).toEqual(previousValues);
});
