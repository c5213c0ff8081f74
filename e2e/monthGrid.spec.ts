import { expect } from '@playwright/test';

import { test } from './fixtures';

test('the month title and its days change in the same commit', async ({
  daykeep,
}) => {
  await daykeep.open('scenario=typical&now=2027-01-12T06:42');
  await daykeep.openNewEditor('Event');
  await daykeep.pressButton('Pick date');

  const firstDayAtTitleChange = await daykeep.getButton('Next month').evaluate(
    (button: HTMLElement) =>
      new Promise((resolve) => {
        const dialog = button.closest('[role="dialog"]');
        new MutationObserver(() => {
          if (dialog.textContent.includes('February 2027')) {
            resolve(dialog.querySelector('[role="radio"]').ariaLabel);
          }
        }).observe(dialog, {
          characterData: true,
          childList: true,
          subtree: true,
        });
        button.click();
      }),
  );
  expect(firstDayAtTitleChange).toBe('Monday, February 1');
});
