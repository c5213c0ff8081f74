import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';
import { test } from './fixtures';

async function lockWithDraft(daykeep: AppPage) {
  await daykeep.open('scenario=large&now=2027-01-12T06:42');
  await daykeep.openTab('Settings');
  await daykeep.toggleSwitch('App lock');
  await expect(
    daykeep.app.getByRole('switch', { name: 'App lock' }),
  ).toBeChecked();
  await daykeep.openNewEditor('Payment');
  await daykeep.fillFields({ Amount: '12.50' });
  await daykeep.page.evaluate(() => {
    const { authenticator, clock, lifecycle } = window.previewServices;
    authenticator.result = 'cancelled';
    lifecycle.setState('background');
    clock.advance(120_000);
    lifecycle.setState('active');
  });
  await expect(daykeep.getButton('Unlock')).toBeEnabled();
}

test('the lock leaves no record text on the page', async ({ daykeep }) => {
  await lockWithDraft(daykeep);
  expect(await daykeep.app.innerText()).not.toMatch(
    /Restitution|Review hearing/,
  );
});

test('unlocking shows the draft again', async ({ daykeep }) => {
  await lockWithDraft(daykeep);
  await daykeep.page.evaluate(() => {
    window.previewServices.authenticator.result = 'success';
  });
  await daykeep.pressButton('Unlock');
  await expect(
    daykeep.app.getByRole('textbox', { name: 'Amount' }),
  ).toHaveValue('12.50');
});
