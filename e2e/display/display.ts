import path from 'node:path';
import type { Page } from '@playwright/test';

import { scaleText } from './scaleText';

export const COLOR_SCHEMES = ['dark', 'light'] as const;

export interface Display {
  fontScale: number;
  height: number;
  width: number;
}

export const DEFAULT_DISPLAY: Display = {
  fontScale: 1,
  height: 844,
  width: 390,
};
export const SMALL_DISPLAY: Display = { fontScale: 1, height: 568, width: 320 };
export const LARGE_TEXT: Display = { ...SMALL_DISPLAY, fontScale: 2 };
export const DESKTOP: Display = { fontScale: 1, height: 900, width: 1280 };

const FONT_SCALE_MODULE = path.relative(
  process.cwd(),
  require.resolve('./reportFontScale'),
);
/** Metro serves this one module, which runs on the modules that the app has loaded. */
const FONT_SCALE_SCRIPT_URL = `/${FONT_SCALE_MODULE}.bundle?platform=web&dev=true&modulesOnly=true&shallow=true`;

/** Waits for the fonts, for pending renders and for each finite animation. */
async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity)
        .map(({ finished }) => finished),
    );
  });
}

export async function setColorScheme(
  page: Page,
  colorScheme: (typeof COLOR_SCHEMES)[number],
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForPaint(page);
}

/** Changes the screen size and the system text size while the app runs. */
export async function setDisplay(
  page: Page,
  { fontScale, height, width }: Display,
): Promise<void> {
  if ((await page.locator('script[src*="reportFontScale"]').count()) === 0) {
    await page.addScriptTag({ url: FONT_SCALE_SCRIPT_URL });
  }
  await page.setViewportSize({ height, width });
  await page.evaluate((scale) => {
    document.body.dataset.fontScale = String(scale);
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
  await waitForPaint(page);
  await page.evaluate(scaleText, fontScale);
  await waitForPaint(page);
}
