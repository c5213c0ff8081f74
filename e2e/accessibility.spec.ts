import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { CATALOG } from './catalog/catalog';
import { formatTitle, visitStates } from './catalog/stateSequence';
import {
  COLOR_SCHEMES,
  DEFAULT_DISPLAY,
  DESKTOP,
  LARGE_TEXT,
  setColorScheme,
  setDisplay,
} from './display/display';
import { findTextProblems } from './display/findTextProblems';
import { test } from './fixtures';

async function findAxeProblems(page: Page): Promise<string[]> {
  // The preview has no frames, so axe can skip the extra page that merges them.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A browser needs a tab stop to scroll by keyboard. A phone's screen reader scrolls by gesture.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'critical' || impact === 'serious')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ failureSummary, html }) => `${id}: ${html} ${failureSummary}`,
      ),
    );
}

test.describe.configure({ mode: 'parallel' });
test.use({
  actionTimeout: 30_000,
  contextOptions: { reducedMotion: 'reduce' },
});

for (const sequence of CATALOG) {
  test(`axe and 200% text find no problem in ${formatTitle(sequence)}`, async ({
    daykeep,
    page,
  }) => {
    await visitStates(daykeep, sequence, async (name) => {
      for (const display of [
        LARGE_TEXT,
        { ...DEFAULT_DISPLAY, fontScale: 2 },
      ]) {
        await setDisplay(page, display);
        expect
          .soft(
            await page.evaluate(findTextProblems),
            `${name}, 200% text at width ${display.width}`,
          )
          .toEqual([]);
      }

      await setDisplay(page, sequence.isWide ? DESKTOP : DEFAULT_DISPLAY);
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(page, colorScheme);
        expect
          .soft(await findAxeProblems(page), `${name}, ${colorScheme} theme`)
          .toEqual([]);
      }
    });
  });
}
