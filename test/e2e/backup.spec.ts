import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import {
  getControl,
  getVisibleText,
  openClass,
  pickFile,
  pressButton,
  saveBackup,
} from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';

test('a saved backup restores into empty storage with the same percentages', async ({
  page,
}) => {
  const firstStudentRow = getControl(page, 'button', /Roll 1\b.*%/);
  await page.goto('/?sample');
  await openClass(page, 'Physics 11B');
  const expectedText = await firstStudentRow.textContent();
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  const { fileName, content } = await saveBackup(page);

  await page.goto('/');
  await pickFile(page, 'Restore from a backup', fileName, content);
  await pressButton(page, 'Replace');
  await expect(getVisibleText(page, 'Backup restored')).toBeVisible();
  await page.reload();
  await openClass(page, 'Physics 11B');
  await expect(firstStudentRow).toHaveText(expectedText);
});

test('a restore from the recovery screen is confirmed on Classes', async ({
  page,
}) => {
  await page.addInitScript(() => {
    localStorage.setItem('rolltick.manifest', '{');
  });
  await page.goto('/');
  await pickFile(
    page,
    'Restore from a backup',
    'backup.json',
    readFileSync(require.resolve('../fixtures/version-1/backup.json')),
  );
  await expect(
    getVisibleText(page, "Data that couldn't be opened"),
  ).toBeVisible();
  await pressButton(page, 'Replace');
  await expect(getVisibleText(page, 'Physics 11B')).toBeVisible();
  await expect(getVisibleText(page, 'Backup restored')).toBeInViewport();
});
