import {
  enterText,
  getClassCard,
  getControl,
  longPressControl,
  openClass,
  pressButton,
} from '../browser/page-actions';
import { test } from './capture-test';

test('first class', async ({ page, captureScreen }) => {
  await page.goto('/');
  await getControl(page, 'button', 'Create class').waitFor();
  await captureScreen('classes-empty');
  await pressButton(page, 'Create class');
  await captureScreen('class-form');
  await pressButton(page, 'Save');
  await captureScreen('class-form-error');
  await enterText(page, 'Class name', 'Physics 11B');
  await pressButton(page, 'Save');
  await captureScreen('class-detail-empty');
  await pressButton(page, 'Class options');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Back');
  await captureScreen('classes-all-archived');
});

test('class list @tablet', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await getClassCard(page, 'Physics 11B').waitFor();
  await captureScreen('classes');
  await longPressControl(getClassCard(page, 'Chemistry 12A'));
  await captureScreen('class-menu');
  await pressButton(page, 'Delete');
  await getControl(page, 'button', 'Cancel').waitFor();
  await captureScreen('class-delete');
});

test('class detail @tablet', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await openClass(page, 'Physics 11B');
  await captureScreen('class-detail');
  await getControl(page, 'radio', 'Below 75%').click();
  await captureScreen('class-detail-below-target');
  await enterText(page, 'Search this class', 'an');
  await captureScreen('class-detail-search');
  await enterText(page, 'Search this class', 'zzzz');
  await captureScreen('class-detail-no-matches');
});

test('archived class', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await getControl(page, 'radio', 'Archived').click();
  await captureScreen('classes-archived');
  await openClass(page, 'Physics 10A');
  await captureScreen('class-detail-archived');
});

test('student who has left', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await openClass(page, 'Evening Tuition');
  await getControl(page, 'button', 'Calendar').hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen('class-detail-left');
});

test('render error', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await openClass(page, 'Physics 11B');
  await page.evaluate(() =>
    Reflect.deleteProperty(Date.prototype, 'toLocaleDateString'),
  );
  await pressButton(page, 'Calendar');
  await captureScreen('render-error');
});
