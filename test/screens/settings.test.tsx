import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { version } from '../../package.json';
import {
  flushUpdates,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  startModalAction,
} from '../support/app-driver';
import { buildMarkedRegister } from '../support/backup-builders';
import { buildRegister } from '../support/builders';

async function openSettings(register = buildMarkedRegister()) {
  const adapters = await launchApp(register);
  await pressButton('Settings');
  return adapters;
}

async function runBackup(menuLabel) {
  await pressButton('Back up data');
  await pressButton(menuLabel);
}

test('the counts include archived classes', async () => {
  await openSettings();
  expect(screen.getByLabelText('Classes: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Students: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Days marked: 4')).toBeOnTheScreen();
});

describe('backup', () => {
  test('a confirmed save is the last backup, also after a restart', async () => {
    const adapters = await openSettings();
    await runBackup('Save to a file');
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
    await restartApp(adapters);
    await pressButton('Settings');
    expect(screen.getByText('Last backup today')).toBeOnTheScreen();
  });

  test('a cancelled save does not count', async () => {
    const { filePicker } = await openSettings();
    filePicker.saveFile.mockResolvedValue(false);
    await runBackup('Save to a file');
    expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
  });

  test('a failed save is reported and does not count', async () => {
    const { filePicker } = await openSettings();
    filePicker.saveFile.mockRejectedValue(new Error('ENOSPC'));
    await runBackup('Save to a file');
    expect(screen.getByText("Couldn't back up")).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
  });

  test('a saved file is confirmed when storage cannot record its date', async () => {
    const { storage } = await openSettings();
    storage.injectWriteFailure();
    await runBackup('Save to a file');
    expect(screen.getByText(/^Backup saved, but/)).toBeOnTheScreen();
  });

  test('Share opens the share sheet and does not count', async () => {
    const { shareSheet } = await openSettings();
    await runBackup('Share');
    expect(shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Rolltick backup 2027-03-25.json' }),
    );
    expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
  });

  test('the row is busy, and restore disabled, before the file is built', async () => {
    const { fileSystem } = await openSettings();
    await pressButton('Back up data');
    startModalAction('Share');
    expect(screen.getByRole('button', { name: 'Back up data' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore data' })).toBeDisabled();
    expect(fileSystem.files.size).toBe(0);
    await flushUpdates();
  });

  test('the row is disabled, with the reason, when no class exists', async () => {
    await openSettings(buildRegister({ classes: [] }));
    expect(screen.getByRole('button', { name: 'Back up data' })).toBeDisabled();
    expect(screen.getByText('No classes to back up')).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test('Dark applies to the status bar and the native views', async () => {
    const { systemAppearance } = await openSettings();
    await pressControl('radio', 'Dark');
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'light-content',
    );
    expect(systemAppearance.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('the selection persists across a restart', async () => {
    const adapters = await openSettings();
    await pressControl('radio', 'Dark');
    await restartApp(adapters);
    await pressButton('Settings');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('a failed write reverts the selection', async () => {
    const { storage } = await openSettings();
    storage.injectWriteFailure();
    await pressControl('radio', 'Dark');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton('About');
  });

  test('states the version and that uninstalling erases the data', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(screen.getByText('Uninstalling erases your data')).toBeOnTheScreen();
  });

  test('a licence row toggles its text', async () => {
    await pressButton('Open-source licences');
    await pressButton('Noto Sans, OFL-1.1');
    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
    await pressButton('Noto Sans, OFL-1.1');
    expect(screen.queryByText(/SIL OPEN FONT LICENSE/)).toBeNull();
  });
});
