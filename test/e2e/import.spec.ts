import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import {
  createClass,
  enterText,
  getControl,
  getVisibleText,
  openClass,
  pickFile,
  pressButton,
} from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';
import {
  generateClassGrid,
  writeWorkbook,
} from '../../dev/data/class-list-generator';

async function previewFile(page, fileName, content) {
  await pressButton(page, 'Import');
  await pickFile(page, 'Choose file', fileName, content);
}

async function scrollToText(page, text, stepHeight) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, stepHeight);
    await expect(getVisibleText(page, text)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createClass(page, 'Physics 11B');
});

test('a CSV of 5 rows with 1 existing student adds 4 and skips 1', async ({
  page,
}) => {
  await pressButton(page, 'Add student');
  await enterText(page, 'Name', 'Ben');
  await pressButton(page, 'Save');

  await previewFile(page, 'list.csv', 'Name\nAna\nBen\nCara\nDev\nElla');
  await expect(getVisibleText(page, 'Duplicate')).toHaveCount(1);
  await pressButton(page, 'Add 4 students');

  await expect(getVisibleText(page, 'Added 4, skipped 1')).toBeVisible();
});

test('all 30 names in the first sheet of an .xlsx are stored', async ({
  page,
}) => {
  const grid = Array.from({ length: 30 }, (_item, index) => [
    `Student ${index + 1}`,
  ]);
  await previewFile(page, 'list.xlsx', writeWorkbook({ List: grid }));
  await pressButton(page, 'Add 30 students');
  await expect(getVisibleText(page, 'Added 30, skipped 0')).toBeVisible();

  await page.reload();
  await openClass(page, 'Physics 11B');

  await expect(getControl(page, 'radio', 'All 30')).toBeVisible();
  await scrollToText(page, 'Student 30', 3000);
});

test('a preview of 2,000 rows mounts only those near the viewport', async ({
  page,
}) => {
  await previewFile(
    page,
    'list.xlsx',
    writeWorkbook({ List: generateClassGrid(2000, 1) }),
  );
  await scrollToText(page, '2001', 200_000);
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
});

// Vite, like Metro and unlike Jest, selects the SheetJS build without codepages.
test('an Excel 95 file is decoded with its codepage', async ({ page }) => {
  const path = join(__dirname, '../fixtures/import/biff5_cyrillic.xls');
  await previewFile(page, 'list.xls', readFileSync(path));
  await expect(getVisibleText(page, 'Ярослава Зимина')).toBeVisible();
});
