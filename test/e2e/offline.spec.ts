import { expect } from '@playwright/test';
import {
  createClass,
  enterText,
  getControl,
  getStudentToggle,
  getVisibleText,
  pickFile,
  pressButton,
  saveBackup,
  shareReport,
} from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';
import { writeWorkbook } from '../../dev/data/class-list-generator';

async function importFile(page, fileName, content) {
  await pressButton(page, 'Import');
  await pickFile(page, 'Choose file', fileName, content);
  await pressButton(page, 'Add 1 student');
}

async function buildRoster(page) {
  await pressButton(page, 'Add student');
  await enterText(page, 'Name', 'Asha');
  await pressButton(page, 'Save');
  await importFile(page, 'list.csv', 'Roll,Name\n1,Benjamin');
  await importFile(
    page,
    'list.xlsx',
    writeWorkbook({ List: [['Name'], ['Chen']] }),
  );
}

async function markAndCorrectToday(page) {
  await pressButton(page, 'Mark attendance');
  await pressButton(page, 'All present');
  await pressButton(page, 'Save');
  await pressButton(page, 'Calendar');
  await pressButton(page, /^Thursday 25 March/);
  await getStudentToggle(page, 1).click();
  await pressButton(page, 'Save');
  await getControl(page, 'heading', 'Calendar').waitFor();
  await pressButton(page, 'Back');
}

async function exportReport(page) {
  await pressButton(page, 'Export PDF');
  const reportTab = await shareReport(page);
  await getVisibleText(reportTab, 'Benjamin').waitFor();
  await reportTab.close();
  await pressButton(page, 'Back');
}

async function backUpAndRestore(page) {
  await pressButton(page, 'Settings');
  const { content } = await saveBackup(page);
  await pickFile(page, 'Restore data', 'other.json', '{}');
  await pressButton(page, 'OK');
  await pickFile(page, 'Restore data', 'backup.json', content);
  await pressButton(page, 'Replace');
}

async function searchArchive(page) {
  await pressButton(page, 'Search classes and students');
  await getControl(page, 'checkbox', 'Include archived').click();
  await enterText(page, /^Class, name/, 'benjmain');
  await pressButton(page, /^Benjamin/);
}

test('every flow works offline and makes no request', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await getControl(page, 'button', 'Create class').waitFor();
  await context.setOffline(true);
  const requestUrls = [];
  context.on('request', request => requestUrls.push(request.url()));

  await createClass(page, 'Physics 11B');
  await buildRoster(page);
  await markAndCorrectToday(page);
  await exportReport(page);
  await pressButton(page, 'Class options');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Back');
  await backUpAndRestore(page);
  await searchArchive(page);

  await expect(getVisibleText(page, '0/1 day')).toBeVisible();
  // A blob URL addresses the page's own memory.
  expect(requestUrls.filter(url => !url.startsWith('blob:'))).toEqual([]);
});
