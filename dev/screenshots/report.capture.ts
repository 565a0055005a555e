import type { Page } from '@playwright/test';
import { PAGE } from '../../src/themes/report-metrics';
import {
  getControl,
  openClass,
  pressButton,
  shareReport,
} from '../browser/page-actions';
import { test } from './capture-test';

const A4_VIEWPORT = { width: PAGE.width, height: 793 };

async function openClassExport(page: Page, className: string): Promise<void> {
  await openClass(page, className);
  await pressButton(page, 'Export PDF');
}

/** Shares the report, and replaces the app in `page` with its first page. */
async function showReportPage(page: Page): Promise<void> {
  const reportTab = await shareReport(page);
  await reportTab.waitForLoadState();
  const html = await reportTab.content();
  await reportTab.close();
  await page.goto('about:blank');
  await page.setViewportSize(A4_VIEWPORT);
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
}

test.beforeEach(({ page }) => page.goto('/?sample'));

test('class report @tablet', async ({ page, captureScreen }) => {
  await openClassExport(page, 'Physics 11B');
  await getControl(page, 'radio', 'All months').click();
  await captureScreen('export');
  await pressButton(page, /^From/);
  await captureScreen('export-month-picker');
  await getControl(page, 'radio', /^March 2027/).click();
  await showReportPage(page);
  await captureScreen('report-page');
});

test('student report', async ({ page, captureScreen }) => {
  await openClass(page, 'Physics 11B');
  await pressButton(page, /Roll 3 ·/);
  await pressButton(page, 'Export PDF');
  await getControl(page, 'radio', 'All months').click();
  await captureScreen('export-student');
  await showReportPage(page);
  await captureScreen('report-student-page');
});

test('empty range', async ({ page, captureScreen }) => {
  await getControl(page, 'radio', 'Archived').click();
  await openClassExport(page, 'Physics 10A');
  await captureScreen('export-empty');
});

test('busy and failed export', async ({ page, captureScreen }) => {
  await openClassExport(page, 'Physics 11B');
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('window.open is disabled for this capture');
    };
  });
  await pressButton(page, 'Share PDF');
  await captureScreen('export-error');

  // The export waits for an animation frame, so it stays busy without one.
  await page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });
  await pressButton(page, 'Share PDF');
  await captureScreen('export-busy');
});
