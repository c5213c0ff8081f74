// `npm run screenshots` writes every state of the catalog to build/screenshots.
// `npm run screenshots -- -g paywall` writes the sequences that match.
import type { Page } from '@playwright/test';

import { CATALOG } from './catalog/catalog';
import { formatTitle, visitStates } from './catalog/stateSequence';
import {
  COLOR_SCHEMES,
  DEFAULT_DISPLAY,
  DESKTOP,
  LARGE_TEXT,
  setColorScheme,
  setDisplay,
  SMALL_DISPLAY,
  type Display,
} from './display/display';
import { test } from './fixtures';

const MAX_FULL_HEIGHT = 2800;

/** The height that the longest scroll view on the screen hides. */
function measureOverflow(): number {
  const overflows = [...document.querySelectorAll('main div')]
    .filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden="true"]'),
    )
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

function getPath(
  { fontScale, height, width }: Display,
  variant: string,
  name: string,
): string {
  return `build/screenshots/${width}x${height}-text${fontScale * 100}/${variant}/${name}.png`;
}

/** Captures both themes, then the whole scroll length in the last theme. */
async function captureDisplay(
  page: Page,
  display: Display,
  name: string,
): Promise<void> {
  await setDisplay(page, display);
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({ path: getPath(display, colorScheme, name) });
  }
  const fullHeight = display.height + (await page.evaluate(measureOverflow));
  await setDisplay(page, {
    ...display,
    height: Math.min(fullHeight, MAX_FULL_HEIGHT),
  });
  await page.screenshot({ path: getPath(display, 'full-length', name) });
}

test.use({
  actionTimeout: 30_000,
  contextOptions: { reducedMotion: 'reduce' },
});

for (const sequence of CATALOG) {
  test(formatTitle(sequence), async ({ daykeep, page }) => {
    const displays = sequence.isWide
      ? [DESKTOP]
      : [DEFAULT_DISPLAY, SMALL_DISPLAY, LARGE_TEXT];
    await visitStates(daykeep, sequence, async (name) => {
      for (const display of displays) {
        await captureDisplay(page, display, name);
      }
      await setDisplay(page, DEFAULT_DISPLAY);
    });
  });
}
