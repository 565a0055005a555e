import { expect } from '@playwright/test';
import {
  getClassCard,
  getControl,
  getStudentToggle,
  getVisibleText,
  pressButton,
} from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';

/** Resolves once `control` can receive input, so earlier events have been handled. */
function waitForInteractive(control) {
  return control.click({ trial: true });
}

test.beforeEach(({ page }) => page.goto('/?sample'));

test('a tap on a class card opens only Class Detail', async ({ page }) => {
  await getClassCard(page, 'Chemistry 12A').tap();
  await waitForInteractive(getControl(page, 'button', 'Back'));
  await expect(getControl(page, 'heading', 'Chemistry 12A')).toBeVisible();
});

test('the class menu stays open when a long press is released', async ({
  page,
  context,
}) => {
  const card = getClassCard(page, 'Chemistry 12A');
  await waitForInteractive(card);
  const { x, y } = await card.boundingBox();
  const session = await context.newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 50, y: y + 30 }],
  });
  await getControl(page, 'button', 'Rename').waitFor();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await pressButton(page, 'Rename');
  await expect(getControl(page, 'heading', 'Edit class')).toBeVisible();
});

test('a double tap on Mark changes no mark', async ({ page }) => {
  await getControl(page, 'button', 'Mark Physics 11B').dblclick();
  await waitForInteractive(getStudentToggle(page, 1));
  await expect(getVisibleText(page, 'Absent 40')).toBeVisible();
});

test('a double tap on Stay changes no mark', async ({ page }) => {
  await pressButton(page, 'Mark Physics 11B');
  await getStudentToggle(page, 1).tap();
  await pressButton(page, 'Back');
  await getControl(page, 'button', 'Stay').dblclick();
  await waitForInteractive(getStudentToggle(page, 1));
  await expect(getVisibleText(page, 'Absent 39')).toBeVisible();
});
