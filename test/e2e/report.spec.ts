import { expect } from '@playwright/test';
import {
  getControl,
  openClass,
  pressButton,
  shareReport,
} from '../../dev/browser/page-actions';
import { test } from '../../dev/browser/preview-test';
import {
  createReportRequest,
  maximizeTextLengths,
  NAMES_BY_SCRIPT,
} from '../../dev/data/report-requests';
import { buildReport } from '../../src/services/reports/report-data-service';
import { renderReportHtml } from '../../src/services/reports/report-html-service';
import { PAGE } from '../../src/themes/report-metrics';

// WebKit prints 1.25 px per point, and Chromium 96 / 72.
const WEBKIT_PRINT_SCALE = 96 / 72 / 1.25;

/** Runs in the page. Returns the text of each element that overflows. */
function findOverflows(pageHeight) {
  const pages = [...document.querySelectorAll('.page')];
  const boxes = [
    ...document.querySelectorAll('.page, header, footer, h1, p, th, td'),
  ];
  return [
    ...pages.filter(page => page.offsetHeight > pageHeight),
    ...boxes.filter(box => box.scrollWidth > box.clientWidth),
    ...[...document.querySelectorAll('tbody tr')].filter(
      row => row.offsetHeight > parseInt(row.style.height, 10),
    ),
  ].map(element => `${element.tagName}: ${element.textContent.slice(0, 60)}`);
}

async function loadReport(page, request) {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(renderReportHtml(buildReport(request)));
}

/** The size of each printed page, in points. */
async function printPageSizes(page, scale = 1) {
  const pdf = await page.pdf({ preferCSSPageSize: true, scale });
  return Array.from(
    pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g),
    ([, width, height]) => `${Math.round(width)}x${Math.round(height)}`,
  );
}

async function expectPrintToFit(page) {
  expect(await page.evaluate(findOverflows, PAGE.height)).toEqual([]);
  const pageCount = await page.locator('.page').count();
  expect(await printPageSizes(page)).toEqual(Array(pageCount).fill('842x595'));
}

test('Share PDF opens the report in a new tab', async ({ page }) => {
  await page.goto('/?sample');
  await openClass(page, 'Physics 11B');
  await pressButton(page, 'Export PDF');
  const reportTab = await shareReport(page);
  await expect(getControl(reportTab, 'heading', 'March 2027')).toHaveCount(2);
});

test.describe('printed report', () => {
  test.use({
    isMobile: false,
    viewport: { width: PAGE.width, height: PAGE.height },
  });

  for (const [studentCount, pageCount] of [
    [30, 1],
    [120, 4],
    [500, 17],
  ]) {
    test(`${studentCount} students by 31 days have a page count of ${pageCount}`, async ({
      page,
    }) => {
      await loadReport(page, createReportRequest(studentCount, 31));
      await expect(page.locator('.page')).toHaveCount(pageCount);
      await expectPrintToFit(page);
    });

    test(`${studentCount} students with maximum-length text fit`, async ({
      page,
    }) => {
      await loadReport(
        page,
        maximizeTextLengths(createReportRequest(studentCount, 31)),
      );
      await expect(page.locator('tbody tr')).toHaveCount(studentCount);
      await expectPrintToFit(page);
    });
  }

  const names = { ...NAMES_BY_SCRIPT, widestLetter: 'W', emoji: '😀' };
  for (const [script, name] of Object.entries(names)) {
    test(`${script} names of every length fit`, async ({ page }) => {
      const request = maximizeTextLengths(createReportRequest(50, 31), [name]);
      const roster = request.roster.map((student, index) => ({
        ...student,
        name: student.name.slice(0, 2 * (index + 1)),
        rollNo: String(index + 1),
      }));
      await loadReport(page, { ...request, roster });
      await expectPrintToFit(page);
    });
  }

  test("a student's year is one page", async ({ page }) => {
    const request = createReportRequest(2, 365);
    await loadReport(page, { ...request, student: request.roster[0] });
    expect(await printPageSizes(page)).toHaveLength(1);
  });

  test("a student's three years with maximum-length text fit", async ({
    page,
  }) => {
    const request = maximizeTextLengths(createReportRequest(2, 3 * 365));
    await loadReport(page, { ...request, student: request.roster[0] });
    await expectPrintToFit(page);
  });

  test("the page count is unchanged at WebKit's print scale", async ({
    page,
  }) => {
    await loadReport(page, createReportRequest(120, 31));
    expect(await printPageSizes(page, WEBKIT_PRINT_SCALE)).toHaveLength(4);
  });
});
