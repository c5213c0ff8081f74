import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  fullyParallel: true,
  outputDir: '../build/screenshot-runs',
  testDir: '.',
  testMatch: '*.capture.ts',
});
