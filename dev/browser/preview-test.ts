import { test as baseTest, expect } from '@playwright/test';

const START_TIME = '2027-03-25T10:00';

/** Starts the clock at START_TIME, and fails on any uncaught page error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await page.clock.setSystemTime(new Date(START_TIME));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});
