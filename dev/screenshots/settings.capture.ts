import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import {
  getControl,
  getVisibleText,
  pickFile,
  pressButton,
} from '../browser/page-actions';
import { test } from './capture-test';

const BACKUP_JSON = readFileSync(
  require.resolve('../../test/fixtures/version-1/backup.json'),
  'utf8',
);

/** Backup and restore wait for a frame, so without frames they stay busy. */
function suspendFrames(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });
}

test('settings @tablet', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Settings');
  await captureScreen('settings');
  await pressButton(page, 'Back up data');
  await captureScreen('backup-menu');
  await pressButton(page, 'Save to a file');
  await getVisibleText(page, 'Backup saved').waitFor();
  await captureScreen('backup-saved');
  await getVisibleText(page, 'Backup saved').waitFor({ state: 'hidden' });
  await pressButton(page, 'About');
  await captureScreen('about');
  await pressButton(page, 'Open-source licences');
  await captureScreen('licenses');
  await pressButton(page, /^@exodus\/bytes/);
  await captureScreen('licenses-expanded');
});

test('restore', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Settings');
  await pickFile(page, 'Restore data', 'backup.json', BACKUP_JSON.slice(0, -9));
  await getControl(page, 'button', 'OK').waitFor();
  await captureScreen('restore-invalid');
  await pressButton(page, 'OK');
  await pickFile(page, 'Restore data', 'backup.json', BACKUP_JSON);
  await getControl(page, 'button', 'Replace').waitFor();
  await captureScreen('restore-confirmation');
  await suspendFrames(page);
  await pressButton(page, 'Replace');
  await captureScreen('restore-busy');
});

test('settings without classes', async ({ page, captureScreen }) => {
  await page.goto('/');
  await pressButton(page, 'Settings');
  await captureScreen('settings-empty');
  await pressButton(page, 'Back');
  await suspendFrames(page);
  await pickFile(page, 'Restore from a backup', 'backup.json', BACKUP_JSON);
  await captureScreen('restore-opening');
});

test('recovery', async ({ page, captureScreen }) => {
  await page.addInitScript(() =>
    localStorage.setItem('rolltick.manifest', '{'),
  );
  await page.goto('/');
  await getControl(page, 'button', 'Try again').waitFor();
  await captureScreen('recovery');
  await pressButton(page, 'Start again with no data');
  await captureScreen('recovery-erase');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Try again');
  await captureScreen('recovery-failed');
});
