import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught exception in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
