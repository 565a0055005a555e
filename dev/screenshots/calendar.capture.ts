import { getControl, openClass, pressButton } from '../browser/page-actions';
import { test } from './capture-test';

const SAMPLE_MONTH_COUNT = 3;

test('class calendar @tablet', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await openClass(page, 'Physics 11B');
  await pressButton(page, 'Calendar');
  await captureScreen('calendar');
  for (let index = 0; index < SAMPLE_MONTH_COUNT; index += 1) {
    await pressButton(page, 'Previous month');
  }
  await captureScreen('calendar-empty-month');
});

test('day cards', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await openClass(page, 'Evening Tuition');
  await pressButton(page, 'Calendar');
  await getControl(page, 'button', /^1 March/).scrollIntoViewIfNeeded();
  await captureScreen('calendar-day-cards');
});

test('calendar of an archived class', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await getControl(page, 'radio', 'Archived').click();
  await openClass(page, 'Physics 10A');
  await pressButton(page, 'Calendar');
  await captureScreen('calendar-archived');
});
