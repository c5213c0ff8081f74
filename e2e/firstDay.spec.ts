import { expect } from '@playwright/test';

import { test } from './fixtures';

test('a first day’s records are all there after a reload', async ({
  daykeep,
}) => {
  await daykeep.open('now=2027-01-12T06:42');
  await daykeep.pressButton('Get started');
  await daykeep.chooseOption('Probation');
  await daykeep.fillFields({
    'End date': '1/12/2028',
    'Required service hours': '100',
    'Start date': '1/12/2026',
  });
  await daykeep.pressButton('Finish');

  await daykeep.pressButton('Log call');
  await daykeep.chooseOption('Tested');
  await daykeep.saveForm();

  await daykeep.openNewEditor('Event');
  await daykeep.chooseOption('Court date');
  await daykeep.fillFields({
    Date: '1/22/2027',
    Time: '2:00',
    Title: 'Review hearing',
  });
  await daykeep.chooseOption('PM');
  await daykeep.saveForm();

  await daykeep.openNewEditor('Service hours');
  await daykeep.fillFields({ Hours: '2,5', Organization: 'Food bank' });
  await daykeep.saveForm();

  await daykeep.openNewEditor('Payment');
  await daykeep.fillFields({ Amount: '$12.50' });
  await daykeep.saveForm();

  await daykeep.page.reload();

  await expect(daykeep.getHeading('Tested')).toBeVisible();
  await expect(
    daykeep.getButton('Review hearing, Fri, Jan 22 · 2:00 PM'),
  ).toBeVisible();
  await daykeep.openTab('Timeline');
  await expect(daykeep.getText('2.5 hours · $12.50 paid')).toBeVisible();
  await daykeep.openTab('Progress');
  await expect(daykeep.getText('50%')).toBeVisible();
  await expect(daykeep.getText('2.5 / 100')).toBeVisible();
});

test('the large scenario renders only the timeline rows near the viewport', async ({
  daykeep,
}) => {
  await daykeep.open('scenario=large&now=2027-01-12T06:42');
  await daykeep.openTab('Timeline');
  await daykeep.getHeading('January 2027').hover();
  await daykeep.page.mouse.wheel(0, 150_000);

  await expect(daykeep.getHeading(/ 201\d$/).first()).toBeAttached();
  expect(await daykeep.app.getByRole('button').count()).toBeLessThan(100);
});
