import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Every test fails on a console error or on a request beyond the dev server. */
export const test = baseTest.extend<{ daykeep: AppPage }>({
  daykeep: async ({ baseURL, page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    page.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await runTest(new AppPage(page));
    expect(problems).toEqual([]);
  },
});
