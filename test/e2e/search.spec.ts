import { expect } from '@playwright/test';
import {
  enterText,
  getControl,
  getVisibleText,
  pressButton,
} from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';

const SEARCH_FIELD = 'Class, name or roll no.';

test('the field has the focus when Search opens', async ({ page }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Search classes and students');
  await expect(getControl(page, 'textbox', SEARCH_FIELD)).toBeFocused();
});

test('going back from a result keeps the query', async ({ page }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Search classes and students');
  await enterText(page, SEARCH_FIELD, 'muller jsoe');
  await pressButton(page, /^José Müller, Chemistry 12A/);
  await expect(getControl(page, 'button', 'Edit student')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getControl(page, 'textbox', SEARCH_FIELD)).toHaveValue(
    'muller jsoe',
  );
});

test('the field keeps the focus after it is cleared', async ({ page }) => {
  await page.goto('/?sample');
  await pressButton(page, 'Search classes and students');
  await page.keyboard.type('che');
  await pressButton(page, 'Clear search');
  await expect(getControl(page, 'textbox', SEARCH_FIELD)).toBeFocused();
});

test('a keystroke scrolls a long result list to the top', async ({ page }) => {
  await page.goto('/?sample=typical');
  await pressButton(page, 'Search classes and students');
  await page.keyboard.type('a');
  const heading = getVisibleText(page, /^Students · \d+$/);
  await heading.hover();
  await page.mouse.wheel(0, 5000);
  await expect(heading).not.toBeInViewport();
  await enterText(page, SEARCH_FIELD, 'an');
  await expect(heading).toBeInViewport();
});
