import type { Page } from '@playwright/test';
import {
  createClass,
  getControl,
  pickFile,
  pressButton,
} from '../browser/page-actions';
import { generateClassGrid, writeWorkbook } from '../data/class-list-generator';
import { test } from './capture-test';

const SCHOOL_LIST = [
  ['Harbourside Academy, Class 11B'],
  [],
  ['S.No.', 'Roll No.', 'Student Name', "Father's Name"],
  [1, 1, 'Aarav Mehta', 'Rajesh Mehta'],
  [2, 2, 'Aisha Khan', 'Imran Khan'],
  [3, 2, 'AISHA KHAN', 'Imran Khan'],
  [4, 41, ''],
  [5, 1, 'Ben Carter', 'Owen Carter'],
  [6, 5, 'ليان عبد الرحيم'],
  [7, 6, 'आरुषि जोगळेकर'],
  [8, 'KIT/2026/CIVIL/00004', 'Venkata Sai Lakshmi Narasimha '.repeat(3)],
  [9, 'KIT/2026/CIVIL/00004', 'Venkata Sai Lakshmi Narasimha '.repeat(3)],
  ['', '', 'Signature of Class Teacher'],
];

const REJECTED_FILES = {
  unreadable: '%PDF-1.7',
  quote: 'Name\n"Aarav Mehta\nAisha Khan',
  'no-students': 'Roll No,Name',
  encoding: Buffer.from('Name\nRamón Ibáñez', 'latin1'),
  'row-limit': 'Aarav Mehta\n'.repeat(2001),
  'size-limit': Buffer.alloc(6_000_000),
};

async function openImport(page: Page): Promise<void> {
  await page.goto('/');
  await createClass(page, 'Physics 11B');
  await pressButton(page, 'Import');
}

test('import preview @tablet', async ({ page, captureScreen }) => {
  await openImport(page);
  await captureScreen('import-start');
  const workbook = writeWorkbook({ '11B': SCHOOL_LIST, '11C': [] });
  await pickFile(page, 'Choose file', '11B class list.xlsx', workbook);
  await getControl(page, 'button', 'Change').waitFor();
  await captureScreen('import-preview');
  await getControl(page, 'checkbox', /^Ben Carter/).click();
  await page.mouse.wheel(0, 2000);
  await captureScreen('import-preview-end');
  await pressButton(page, /^Roll number:/);
  await captureScreen('import-roll-chooser');
  await getControl(page, 'radio', 'None').click();
  await pressButton(page, /^Name:/);
  await getControl(page, 'checkbox', "Father's Name").click();
  await captureScreen('import-name-chooser');
});

test('import over the class limit', async ({ page, captureScreen }) => {
  const fileName =
    'All students of the academic year 2026-27 (final copy).xlsx';
  const workbook = writeWorkbook({ Students: generateClassGrid(2000, 1) });
  await openImport(page);
  await pickFile(page, 'Choose file', fileName, workbook);
  await getControl(page, 'radio', /^Invalid/).click();
  await captureScreen('import-class-full');
  await getControl(page, 'radio', /^Duplicate/).click();
  await captureScreen('import-empty-filter');
  await pressButton(page, 'Add 500 students');
  await captureScreen('import-summary');
  await pressButton(page, 'Import');
  await pickFile(page, 'Choose file', fileName, workbook);
  await getControl(page, 'button', 'No students to add').waitFor();
  await captureScreen('import-no-new-students');
});

test('import errors', async ({ page, captureScreen }) => {
  await openImport(page);
  for (const [errorName, content] of Object.entries(REJECTED_FILES)) {
    await pickFile(page, /^Choose/, '11B class list.csv', content);
    await captureScreen(`import-error-${errorName}`);
  }
});

test('import in progress', async ({ page, captureScreen }) => {
  await openImport(page);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  // Parsing waits for an animation frame, which a paused clock never delivers.
  await page.clock.pauseAt('2027-03-25T11:00');
  await (
    await fileChooser
  ).setFiles({
    name: '11B class list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Aarav Mehta'),
  });
  await captureScreen('import-loading');
});
