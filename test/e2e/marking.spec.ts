import { expect } from '@playwright/test';
import {
  createClass,
  enterText,
  getClassCard,
  getControl,
  getStudentToggle,
  getVisibleText,
  longPressControl,
  openClass,
  pressButton,
} from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';

test('a class, its students and its marks are stored across a reload', async ({
  page,
}) => {
  await page.goto('/');
  await createClass(page, 'Physics 11B');
  await pressButton(page, 'Add student');
  await enterText(page, 'Name', 'Asha');
  await enterText(page, 'Roll number (optional)', '1');
  await pressButton(page, 'Save and add another');
  await enterText(page, 'Name', 'Ben');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark attendance');
  await getStudentToggle(page, 1).click();
  await pressButton(page, 'Save');

  await page.reload();
  await openClass(page, 'Physics 11B');

  await expect(
    getControl(page, 'button', 'Asha, Roll 1 · 1/1, 100%'),
  ).toBeVisible();
  await expect(
    getControl(page, 'button', 'Ben, Roll 2 · 0/1, 0%'),
  ).toBeVisible();
});

test('a long press on a class card does not open the class', async ({
  page,
}) => {
  await page.goto('/?sample');
  await longPressControl(getClassCard(page, 'Chemistry 12A'));
  await expect(getControl(page, 'button', 'Rename')).toBeVisible();
  await expect(getVisibleText(page, 'Classes')).toBeVisible();
});

test.describe('Mark attendance', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/?sample');
    await pressButton(page, 'Mark Physics 11B');
  });

  test('the date picker does not accept tomorrow', async ({ page }) => {
    await pressButton(page, /^Change date/);
    await page.getByLabel('Date', { exact: true }).fill('2027-03-26');
    await expect(getControl(page, 'button', 'Done')).toBeDisabled();
  });

  test('the grid shows 40 students without scrolling', async ({ page }) => {
    await pressButton(page, 'Show as grid');
    await expect(getStudentToggle(page, 40)).toBeInViewport({ ratio: 0.99 });
  });

  test('the Undo toast is above the first student', async ({ page }) => {
    await pressButton(page, 'All present');
    await getControl(page, 'button', 'Undo').click({ trial: true });
    const toast = await page.getByRole('alert').boundingBox();
    const firstRow = await getStudentToggle(page, 1).boundingBox();
    expect(toast.y + toast.height).toBeLessThan(firstRow.y);
  });
});

test.describe('the toggle transition', () => {
  const getTransitionCount = page =>
    page.evaluate(() => globalThis.transitionCount);

  test.beforeEach(async ({ page }) => {
    await page.goto('/?sample');
    await pressButton(page, /^Edit today in Maths 10C/);
    await getStudentToggle(page, 1).hover();
    await page.evaluate(() => {
      globalThis.transitionCount = 0;
      globalThis.addEventListener('transitionrun', ({ propertyName }) => {
        globalThis.transitionCount += Number(
          propertyName === 'background-color',
        );
      });
    });
  });

  test('runs once for a tap', async ({ page }) => {
    await getStudentToggle(page, 1).click();
    await expect.poll(() => getTransitionCount(page)).toBe(1);
  });

  test('does not run while rows are recycled', async ({ page }) => {
    await page.mouse.wheel(0, 5000);
    await expect(getStudentToggle(page, 45)).toBeInViewport();
    expect(await getTransitionCount(page)).toBe(0);
  });
});
