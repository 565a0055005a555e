import {
  createClass,
  enterText,
  getControl,
  getStudentToggle,
  longPressControl,
  openClass,
  pickFile,
  pressButton,
} from '../browser/page-actions';
import { test } from './capture-test';

const LONG_NAME_LIST = [
  'Roll,Name',
  '7,عبد الرحمن بن خالد الهاشمي',
  '8,श्रीनिधि कृष्णमूर्ति त्रिपाठी',
  `2027/ENG/CSE/A/00041,${'Venkata Sai Lakshmi '.repeat(5)}`,
].join('\n');

test('new day @tablet', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Mark Physics 11B');
  await captureScreen('marking-new');
  await pressButton(page, 'All present');
  await captureScreen('marking-all-present');
  await getStudentToggle(page, 3).click();
  await longPressControl(getStudentToggle(page, 4));
  await captureScreen('marking-not-counted');
  await getStudentToggle(page, 4).click();
  await getStudentToggle(page, 6).click();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen('marking-list');
  await pressButton(page, 'Show as grid');
  await getStudentToggle(page, 14).click();
  await captureScreen('marking-grid');
  await getControl(page, 'checkbox', 'Absent 3').click();
  await longPressControl(getStudentToggle(page, 6));
  await captureScreen('marking-absent-filter');
});

test('filters without results', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Mark Physics 11B');
  await enterText(page, 'Name or roll no.', 'zzzz');
  await captureScreen('marking-no-matches');
  await pressButton(page, 'All present');
  await getControl(page, 'checkbox', 'Absent 0').click();
  await captureScreen('marking-nobody-absent');
});

test('saved day with long roll numbers', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await pressButton(page, /^Edit today in Chemistry 12A/);
  await captureScreen('marking-editing');
  await pressButton(page, 'Show as grid');
  await captureScreen('marking-editing-grid');
  await pressButton(page, 'Delete this day');
  await captureScreen('marking-delete');
});

test('dialogs, without roll numbers', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Mark Evening Tuition');
  await pressButton(page, /^Change date/);
  await captureScreen('marking-date-picker');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Save');
  await captureScreen('marking-nobody-present');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Show as grid');
  await getControl(page, 'checkbox', /, Absent$/)
    .first()
    .click();
  await captureScreen('marking-grid-names');
  await pressButton(page, 'Back');
  await captureScreen('marking-discard');
});

test('archived day', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await getControl(page, 'radio', 'Archived').click();
  await openClass(page, 'Physics 10A');
  await pressButton(page, /Roll 2 ·/);
  await pressButton(page, /^Monday 14 December/);
  await captureScreen('marking-read-only');
});

test('long names, a draft and a failed save', async ({
  page,
  captureScreen,
}) => {
  await page.goto('/');
  await createClass(page, 'Advanced Structural Engineering and Design Studio');
  await pressButton(page, 'Import');
  await pickFile(page, 'Choose file', 'list.csv', LONG_NAME_LIST);
  await pressButton(page, 'Add 3 students');
  await pressButton(page, 'Mark attendance');
  await getStudentToggle(page, 7).click();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen('marking-long-names');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.reload();
  await getControl(page, 'button', /^Continue/).waitFor();
  await captureScreen('classes-draft');

  await pressButton(page, /^Continue/);
  await pressButton(page, 'Show as grid');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('localStorage is disabled for this capture');
    };
  });
  await pressButton(page, 'Save');
  await captureScreen('marking-save-error');
});
