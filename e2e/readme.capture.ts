// Updates the README's image:
// npm run screenshots -- -g readme && cp build/screenshots/screens.png docs/images/
import { mkdir } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { PRO_QUERY } from './catalog/stateSequence';
import { DEFAULT_DISPLAY, setColorScheme } from './display/display';
import { test } from './fixtures';

const OUTPUT_DIRECTORY = 'build/screenshots';
const PIXEL_RATIO = 1.5;
const WIDTH = DEFAULT_DISPLAY.width * PIXEL_RATIO;
const HEIGHT = DEFAULT_DISPLAY.height * PIXEL_RATIO;
const GAP = 30;

function createOutline(paint: string): Buffer {
  return Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="32" ${paint}/></svg>`,
  );
}

async function captureScreen(
  page: Page,
  colorScheme: 'dark' | 'light',
): Promise<Buffer> {
  await setColorScheme(page, colorScheme);
  return sharp(await page.screenshot())
    .composite([
      { blend: 'dest-in', input: createOutline('fill="black"') },
      { input: createOutline('fill="none" stroke="#7C879B" stroke-width="2"') },
    ])
    .toBuffer();
}

test.use({
  contextOptions: { reducedMotion: 'reduce' },
  deviceScaleFactor: PIXEL_RATIO,
});

test('readme: four screens in one image', async ({ daykeep, page }) => {
  await daykeep.open(PRO_QUERY);
  await daykeep.waitForText('Not logged');
  const today = await captureScreen(page, 'dark');

  await daykeep.openTab('Timeline');
  await daykeep.waitForText('January 2027');
  const timeline = await captureScreen(page, 'light');

  await daykeep.openTab('Progress');
  await daykeep.waitForText('Check-ins in a row');
  const dashboard = await captureScreen(page, 'dark');

  await daykeep.chooseOption('Calendar');
  await daykeep.pressButton('Previous month');
  await daykeep.waitForText('In December 2026');
  const calendar = await captureScreen(page, 'light');

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp([today, timeline, dashboard, calendar], {
    join: { across: 4, background: { alpha: 0, b: 0, g: 0, r: 0 }, shim: GAP },
  })
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/screens.png`);
});
