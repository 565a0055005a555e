import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../fakes/fake-adapters';
import { createFakeStorage } from '../fakes/fake-storage';
import storedKeys from '../fixtures/version-1/stored-keys.json';
import {
  flushUpdates,
  launchApp,
  pressButton,
  pressControl,
  readStoredState,
  restartApp,
  startModalAction,
} from '../support/app-driver';
import { buildBackup, buildMarkedRegister } from '../support/backup-builders';
import { buildClass, buildRegister } from '../support/builders';

const OLD_REGISTER = buildRegister({
  classes: [buildClass({ id: 'old', name: 'History 9A' })],
});
const SAVE_ERROR = "Couldn't save, try again";
const RECOVERY_TITLE = "Couldn't open your data";

let adapters;

function pickBackup(buttonName, backup = buildBackup()) {
  adapters.filePicker.enqueueFile('backup.json', JSON.stringify(backup));
  return pressButton(buttonName);
}

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

async function expectRestoredBackup() {
  expectText('Backup restored');
  expectText('Physics 11B');
  expect(await readStoredState(adapters)).toMatchObject(buildMarkedRegister());
}

describe('from Settings', () => {
  beforeEach(async () => {
    adapters = await launchApp(OLD_REGISTER);
    await pressButton('Settings');
  });

  test('the confirmation shows the date and the counts on both sides', async () => {
    await pickBackup('Restore data');
    expectText('Replace all current data?');
    expectText('1 class · 0 students · 0 days');
    expectText('In the backup of 13 March 2027');
    expectText('2 classes · 3 students · 4 days');
  });

  test('Replace shows a busy state', async () => {
    await pickBackup('Restore data');
    startModalAction('Replace');
    expectText('Restoring…');
    await flushUpdates();
  });

  test('Replace returns to Classes with the backup stored', async () => {
    await pickBackup('Restore data');
    await pressButton('Replace');
    await expectRestoredBackup();
  });

  test('Replace keeps the settings', async () => {
    await pressControl('radio', 'Dark');
    await pickBackup('Restore data');
    await pressButton('Replace');
    expect((await readStoredState(adapters)).settings.appearance).toBe('dark');
  });

  test('Cancel changes nothing', async () => {
    await pickBackup('Restore data');
    await pressButton('Cancel');
    expect(await readStoredState(adapters)).toMatchObject(OLD_REGISTER);
  });

  // Four slices, then the manifest.
  test.each([0, 1, 2, 3, 4])(
    'a failure at writeIndex=%i keeps the old data',
    async writeIndex => {
      await pickBackup('Restore data');
      adapters.storage.injectWriteFailure(writeIndex);
      await pressButton('Replace');
      expectText(SAVE_ERROR);
      expect(screen.getByLabelText('Class: 1')).toBeOnTheScreen();
      expect(await readStoredState(adapters)).toMatchObject(OLD_REGISTER);
    },
  );

  test('a cancelled picker opens no dialog', async () => {
    await pressButton('Restore data');
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Restore data' })).toBeEnabled();
  });

  test('another version is refused with the cause', async () => {
    await pickBackup('Restore data', buildBackup({ version: 2 }));
    expectText('Not a valid backup');
    expectText(/a newer version of Rolltick/);
  });

  test('a file over 100 MB is refused with the limit', async () => {
    jest
      .spyOn(adapters.fileSystem, 'getFileSize')
      .mockResolvedValue(100 * 1024 * 1024 + 1);
    await pickBackup('Restore data');
    expectText('This file is too large (max 100 MB).');
  });

  test('a picker failure is not reported as an invalid backup', async () => {
    adapters.filePicker.pickFile.mockRejectedValue(new Error('EIO'));
    await pressButton('Restore data');
    expectText("Couldn't read this file");
  });
});

describe('from the empty home screen', () => {
  beforeEach(async () => {
    adapters = await launchApp();
  });

  test('the button is replaced by a busy state while the file is read', async () => {
    jest
      .spyOn(adapters.fileSystem, 'readBase64')
      .mockReturnValue(new Promise(() => {}));
    await pickBackup('Restore from a backup');
    expectText('Opening backup…');
    expect(screen.queryByText('Restore from a backup')).toBeNull();
  });

  test('Replace lists the restored classes', async () => {
    await pickBackup('Restore from a backup');
    await pressButton('Replace');
    await expectRestoredBackup();
  });

  test('a second attempt after a failed write succeeds', async () => {
    await pickBackup('Restore from a backup');
    adapters.storage.injectWriteFailure(2);
    await pressButton('Replace');
    expectText(SAVE_ERROR);
    await pickBackup('Restore from a backup');
    await pressButton('Replace');
    await expectRestoredBackup();
  });
});

describe('from the recovery screen', () => {
  const corruptKeys = { ...storedKeys, 'students.a': '[{"id":' };

  function getStoredKeys() {
    return Object.fromEntries(adapters.storage.values);
  }

  beforeEach(async () => {
    const storage = createFakeStorage(Object.entries(corruptKeys));
    adapters = await launchApp(undefined, createFakeAdapters(storage));
  });

  test('Try again reports a second failure and writes nothing', async () => {
    await pressButton('Try again');
    expectText(/^Still couldn't open your data/);
    expect(getStoredKeys()).toEqual(corruptKeys);
  });

  test('Try again opens the data once it is readable', async () => {
    adapters.storage.values.set('students.a', storedKeys['students.a']);
    await pressButton('Try again');
    expectText('Physics 11B');
  });

  test('Replace opens the app on the backup', async () => {
    await pickBackup('Restore from a backup');
    expectText("Data that couldn't be opened");
    await pressButton('Replace');
    await expectRestoredBackup();
  });

  // Five slices, then the manifest.
  test.each([0, 1, 2, 3, 4, 5])(
    'a failure at writeIndex=%i keeps every stored key',
    async writeIndex => {
      await pickBackup('Restore from a backup');
      adapters.storage.injectWriteFailure(writeIndex);
      await pressButton('Replace');
      expectText(SAVE_ERROR);
      expect(getStoredKeys()).toMatchObject(corruptKeys);
    },
  );

  test('starting again writes nothing until it is confirmed', async () => {
    await pressButton('Start again with no data');
    await pressButton('Cancel');
    expect(getStoredKeys()).toEqual(corruptKeys);
  });

  test('Erase opens the app with no data, also after a restart', async () => {
    await pressButton('Start again with no data');
    await pressButton('Erase');
    expectText('No classes yet');
    await restartApp(adapters);
    expectText('No classes yet');
  });

  test('a failed Erase is reported', async () => {
    adapters.storage.injectWriteFailure();
    await pressButton('Start again with no data');
    await pressButton('Erase');
    expectText(SAVE_ERROR);
    expectText(RECOVERY_TITLE);
  });
});
