import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';
import { test } from './fixtures';

const CALLED_DAY = 9;
const FORGOTTEN_DAY = 13;
/** Treatment is on Thursdays and court on the 2nd and 16th. Each is answered the next morning. */
const ATTENDED_ANSWER_DAYS = [3, 5, 12, 19, 26];
const RESCHEDULED_ANSWER_DAY = 17;

async function setUpProfile(daykeep: AppPage) {
  await daykeep.open('now=2027-02-01T06:10&entitlement=lifetime');
  await daykeep.pressButton('Get started');
  await daykeep.fillFields({
    'End date': '2/1/2028',
    'Start date': '2/1/2027',
    'Your color': 'Blue',
  });
  await daykeep.pressButton('Finish');
  await daykeep.openSettingsRow('Amounts owed');
  await daykeep.fillFields({ Restitution: '600' });
  await daykeep.saveForm();
}

async function addSeries(
  daykeep: AppPage,
  kind: string,
  frequency: string,
  fields: Record<string, string>,
) {
  await daykeep.openNewEditor('Event');
  await daykeep.chooseOption(kind);
  await daykeep.fillFields(fields);
  await daykeep.pressButton(/^Repeat,/);
  await daykeep.chooseOption(frequency);
  await daykeep.saveForm();
}

async function takeCalledTest(daykeep: AppPage) {
  await daykeep.pressButton('I have to test');
  await daykeep.fillFields({ 'Test by': '5 pm' });
  await daykeep.saveForm();
  await expect(daykeep.getHeading('Test by 5:00 PM')).toBeVisible();
  await daykeep.setLocalTime('2027-02-09T14:00');
  await daykeep.pressButton('I tested');
}

async function playDay(daykeep: AppPage, day: number) {
  await daykeep.setLocalTime(`2027-02-${String(day).padStart(2, '0')}T06:10`);
  await expect(daykeep.getHeading(`February ${day}`)).toBeVisible();
  if (day === CALLED_DAY) {
    await takeCalledTest(daykeep);
  } else if (day !== FORGOTTEN_DAY) {
    await daykeep.pressButton('Not called');
  }
  if (day === FORGOTTEN_DAY + 1) {
    await daykeep.pressButton('Saturday, February 13, Not logged');
    await daykeep.chooseOption('Not called');
    await daykeep.saveForm();
  }
  if (ATTENDED_ANSWER_DAYS.includes(day)) {
    await daykeep.pressButton('Attended');
  }
  if (day === RESCHEDULED_ANSWER_DAY) {
    await daykeep.pressButton('Rescheduled');
    await daykeep.fillFields({ 'New date': '3/1/2027', 'New time': '1:30 pm' });
    await daykeep.saveForm();
  }
}

test('a month of drug court adds up', async ({ daykeep }) => {
  await setUpProfile(daykeep);
  await addSeries(daykeep, 'Treatment', 'Weekly', {
    Date: '2/4/2027',
    Time: '6 pm',
    Title: 'Group',
  });
  await addSeries(daykeep, 'Court date', 'Every 2 weeks', {
    Date: '2/2/2027',
    Time: '9 am',
    Title: 'Hearing',
  });
  await daykeep.openTab('Today');
  for (let day = 1; day <= 28; day += 1) {
    await playDay(daykeep, day);
  }
  await daykeep.pressButton(/^Log a payment/);
  await daykeep.fillFields({ Amount: '50' });
  await daykeep.saveForm();

  await expect(daykeep.getHeading('Did you go?')).toBeHidden();
  await expect(
    daykeep.getButton('Next deadline, Tomorrow, Hearing, Tomorrow · 1:30 PM'),
  ).toBeVisible();
  await daykeep.openTab('Timeline');
  await expect(daykeep.getButton(/^Group, .*Attended$/)).toHaveCount(4);
  await expect(
    daykeep.getButton('Hearing, Tue, Feb 16 · 9:00 AM, Rescheduled'),
  ).toBeVisible();
  await daykeep.openTab('Progress');
  await expect(daykeep.getText('$550.00')).toBeVisible();
  await expect(
    daykeep.app.getByLabel(/Tested-on-time streak/).first(),
  ).toContainText('28');
});
