import {
  createClass,
  enterText,
  getControl,
  openClass,
  pressButton,
} from '../browser/page-actions';
import { test } from './capture-test';

const SEARCH_BUTTON = 'Search classes and students';
const SEARCH_FIELD = 'Class, name or roll no.';

test('search results @tablet', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await pressButton(page, SEARCH_BUTTON);
  await captureScreen('search-empty');
  for (const [name, query] of Object.entries({
    results: 'che',
    'name-and-class': 'an 11b',
    'roll-number': '26ch01',
    'no-matches': 'zzzz',
    'archived-better': 'sofia shah',
    'archived-only': 'physics 10a',
  })) {
    await enterText(page, SEARCH_FIELD, query);
    await captureScreen(`search-${name}`);
  }
  await getControl(page, 'checkbox', 'Include archived').click();
  await enterText(page, SEARCH_FIELD, 'phisics 10');
  await captureScreen('search-archived');
});

test('search in a class', async ({ page, captureScreen }) => {
  await page.goto('/?sample');
  await openClass(page, 'Evening Tuition');
  await enterText(page, 'Search this class', 'a');
  await captureScreen('search-in-class');
});

test('search in several scripts', async ({ page, captureScreen }) => {
  await page.goto('/');
  await createClass(page, 'الرياضيات');
  await pressButton(page, 'Add student');
  for (const [name, rollNo] of [
    ['أَحْمَد إبراهيم', '1'],
    ['प्रिया त्रिपाठी', '2'],
    [
      'Nguyễn Đức Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Santísima Trinidad O’Brien',
      '2027/CS/EVENING/0041',
    ],
  ]) {
    await enterText(page, 'Name', name);
    await enterText(page, /^Roll number/, rollNo);
    await pressButton(page, 'Save and add another');
    await page.getByText(`Added ${name}`).waitFor();
  }
  await page.reload();
  await pressButton(page, SEARCH_BUTTON);
  for (const [name, query] of Object.entries({
    arabic: 'احم',
    devanagari: 'त्रि',
    'long-name': 'nguyen duc 41',
  })) {
    await enterText(page, SEARCH_FIELD, query);
    await captureScreen(`search-${name}`);
  }
});
