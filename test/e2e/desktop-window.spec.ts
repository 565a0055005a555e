import { expect } from '@playwright/test';
import { getControl, pressButton } from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';

const COLUMN = { x: 445, width: 390 };

test.use({
  viewport: { width: 1280, height: 900 },
  hasTouch: false,
  isMobile: false,
});

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Mark Physics 11B');
});

test('the app is a centred phone-width column', async ({ page }) => {
  expect(await page.locator('#root').boundingBox()).toMatchObject(COLUMN);
});

test('a dialog backdrop covers only the column', async ({ page }) => {
  await pressButton(page, 'Save');
  expect(await getControl(page, 'button', 'Close').boundingBox()).toMatchObject(
    COLUMN,
  );
});

test('a toast is inside the column', async ({ page }) => {
  await pressButton(page, 'All present');
  const { x, width } = await page.getByRole('alert').boundingBox();
  expect(x).toBeGreaterThan(COLUMN.x);
  expect(x + width).toBeLessThan(COLUMN.x + COLUMN.width);
});
