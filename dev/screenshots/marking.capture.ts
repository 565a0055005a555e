import {
  enterText,
  getControl,
  getStudentToggle,
  longPressControl,
  pressButton,
} from '../browser/page-actions';
import { test } from './capture-test';

test('new day @tablet', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Mark Physics 11B');
  await captureScreen('marking-new');
  await pressButton(page, 'All present');
  await getStudentToggle(page, 3).click();
  await longPressControl(getStudentToggle(page, 4));
  await captureScreen('marking-undo');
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
