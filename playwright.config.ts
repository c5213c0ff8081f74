import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './dev/chromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8099);
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  expect: { timeout: 15_000 },
  forbidOnly: true,
  outputDir: 'build/e2e',
  reporter: 'list',
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  timeout: 240_000,
  use: {
    baseURL: BASE_URL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    viewport: { height: 844, width: 390 },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    // A server on PREVIEW_PORT is one that the developer chose to test.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 300_000,
    url: `${BASE_URL}/dev/index.bundle?platform=web&dev=true`,
  },
  workers: 2,
});
