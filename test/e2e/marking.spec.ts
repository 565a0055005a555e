import { expect } from '@playwright/test';
import {
  createClass,
  getVisibleText,
  openClass,
} from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';

test('a created class is stored across a reload', async ({ page }) => {
  await page.goto('/');
  await createClass(page, 'Physics 11B');
  await page.reload();
  await openClass(page, 'Physics 11B');
  await expect(getVisibleText(page, 'No students yet')).toBeVisible();
});
