import type { Page } from '@playwright/test';
import {
  createClass,
  enterText,
  getControl,
  getVisibleText,
  openClass,
  pressButton,
} from '../browser/page-actions';
import { test } from './capture-test';

const NAME_CASES = {
  long: {
    name: 'Maria Fernanda de los Ángeles Wolfeschlegelsteinhausen Venkatanarasimharajuvaripeta Fernández-García',
    rollNo: '2027/ENG/CSE/A/00041',
  },
  arabic: { name: 'عبد الرحمن بن خالد الهاشمي', rollNo: '7' },
  devanagari: { name: 'श्रीनिधि कृष्णमूर्ति त्रिपाठी', rollNo: '' },
};

async function enterStudent(
  page: Page,
  name: string,
  rollNo: string,
): Promise<void> {
  await enterText(page, 'Name', name);
  await enterText(page, 'Roll number (optional)', rollNo);
}

function openFirstStudent(page: Page): Promise<void> {
  return getControl(page, 'button', /[%—]$/).first().click();
}

test('add student', async ({ page, captureScreen }) => {
  await page.goto('/');
  await createClass(page, 'Physics 11B');
  await pressButton(page, 'Add student');
  await pressButton(page, 'Save');
  await captureScreen('student-add-error');
  await enterStudent(page, 'Ananya Iyer', '3');
  await pressButton(page, 'Save and add another');
  await captureScreen('student-add');
  await enterStudent(page, 'Ananya Iyer', '3');
  await pressButton(page, 'Save');
  await captureScreen('student-add-duplicate');
});

test('full class', async ({ page, captureScreen }) => {
  await page.goto('/?sample=largeClass');
  await openClass(page, 'Class 1');
  await pressButton(page, 'Add student');
  await captureScreen('student-add-class-full');
});

test('student below the target @tablet', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await openClass(page, 'Physics 11B');
  await getControl(page, 'radio', 'Below 75%').click();
  await openFirstStudent(page);
  await captureScreen('student-detail');
  await getControl(page, 'button', 'Export PDF').scrollIntoViewIfNeeded();
  await captureScreen('student-detail-calendar');
  await pressButton(page, 'Edit student');
  await captureScreen('student-edit');
  await pressButton(page, 'Delete student');
  await captureScreen('student-delete');
});

test('student who leaves', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await openClass(page, 'Chemistry 12A');
  await openFirstStudent(page);
  await captureScreen('student-detail-on-target');
  await pressButton(page, 'Edit student');
  await getControl(page, 'switch', 'Has left this class').click();
  await pressButton(page, 'Save');
  await captureScreen('student-detail-left');
});

test('student of an archived class', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await getControl(page, 'radio', 'Archived').click();
  await openClass(page, 'Physics 10A');
  await openFirstStudent(page);
  await captureScreen('student-detail-archived');
});

for (const [caseName, { name, rollNo }] of Object.entries(NAME_CASES)) {
  test(`unmarked student, ${caseName} name`, async ({
    page,
    captureScreen,
  }) => {
    await page.goto('/');
    await createClass(page, 'Physics 11B');
    await pressButton(page, 'Add student');
    await enterStudent(page, name, rollNo);
    await pressButton(page, 'Save and add another');
    await getVisibleText(page, /^Added/).waitFor();
    await pressButton(page, 'Back');
    await openFirstStudent(page);
    await captureScreen(`student-detail-unmarked-${caseName}`);
  });
}
