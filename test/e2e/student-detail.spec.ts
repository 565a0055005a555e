import { expect } from '@playwright/test';
import {
  enterText,
  getControl,
  openClass,
  pressButton,
} from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';

test('a day opens scrolled to the student', async ({ page }) => {
  await page.goto('/?sample');
  await openClass(page, 'Maths 10C');
  await pressButton(page, 'Add student');
  await enterText(page, 'Name', 'Zygmunt Quist');
  await pressButton(page, 'Save');
  await enterText(page, 'Search this class', 'Zygmunt');
  await pressButton(page, /^Zygmunt Quist,/);
  await pressButton(page, /^Tuesday 23 March,/);
  await expect(getControl(page, 'checkbox', /^Zygmunt/)).toBeInViewport();
});

test('the ring draws the percentage after an edit', async ({ page }) => {
  await page.goto('/?sample');
  await openClass(page, 'Physics 11B');
  await getControl(page, 'radio', 'Below 75%').click();
  const row = getControl(page, 'button', /%$/).first();
  const expectedPercent = parseFloat(await row.getByText('%').innerText());
  await row.click();
  await pressButton(page, 'Edit student');
  await pressButton(page, 'Save');

  const readArcPercent = () =>
    page.locator('circle[stroke-dasharray]:visible').evaluate(arc => {
      const { strokeDasharray, strokeDashoffset } =
        window.getComputedStyle(arc);
      const gapRatio =
        parseFloat(strokeDashoffset) / parseFloat(strokeDasharray);
      return (1 - gapRatio) * 100;
    });
  await expect.poll(readArcPercent).toBeCloseTo(expectedPercent, 1);
});
