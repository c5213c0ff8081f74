import { screen } from '@testing-library/react-native';

import { buildCall, buildProfile } from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  chooseOption,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { openSettingsRow } from '../../../../test/userFlows';

async function openSetup() {
  const services = await renderApp({ isFreshInstall: true });
  await pressButton('Get started');
  return services;
}

test('a fresh install opens on the boundary notice', async () => {
  await renderApp({ isFreshInstall: true });
  expect(screen.getByText('Not official, not legal advice')).toBeVisible();
});

test('Skip for now leads to Today', async () => {
  await renderApp({ isFreshInstall: true });
  await pressButton('Skip for now');
  expect(screen.getByRole('heading', { name: 'January 12' })).toBeVisible();
});

test('setup finishes with every field empty', async () => {
  const services = await openSetup();
  await pressButton('Finish');
  expect(readStoredRow(services, 'profile')).toEqual(
    buildProfile({ createdAt: '2027-01-12T06:42' }),
  );
});

test('setup stores every profile field', async () => {
  const services = await openSetup();
  await chooseOption('Parole');
  await typeText('Start date', '9/2/25');
  await typeText('End date', '09022027');
  await typeText('Required service hours', '1,000');
  await typeText('Your color', ' Blue ');
  await typeText('Phone number', '555-010-0199');
  await typeText('Test line note', 'Call before 9');
  await pressButton('Finish');
  expect(readStoredRow(services, 'profile')).toMatchObject({
    colorAssigned: 'Blue',
    endDate: '2027-09-02',
    requiredServiceHours: 1000,
    startDate: '2025-09-02',
    testLineNote: 'Call before 9',
    testLinePhone: '555-010-0199',
    type: 'parole',
  });
});

test('setup stores one condition a pasted line', async () => {
  const services = await openSetup();
  await typeText('Conditions', '1. No alcohol\n2. Curfew at 10');
  await pressButton('Finish');
  expect(readStoredRow(services, 'conditions').items).toMatchObject([
    { text: 'No alcohol' },
    { text: 'Curfew at 10' },
  ]);
});

test('setup offers the daily reminder', async () => {
  const services = await openSetup();
  await pressControl('switch', 'Daily call reminder');
  await typeText('Reminder time', '715');
  await pressButton('Finish');
  expect(readStoredRow(services, 'settings')).toMatchObject({
    dailyReminderOn: true,
    dailyReminderTime: '07:15',
  });
});

test('a start date that is not before the end date disables Finish with the cause', async () => {
  await openSetup();
  await typeText('End date', '1/5/2027');
  await typeText('Start date', '1/5/2027');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The end date must be after the start date.',
  );
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('a stored profile reopens and saves unchanged', async () => {
  const profile = {
    endDate: '2027-09-02',
    requiredServiceHours: 37.5,
    startDate: '2025-09-02',
    type: 'probation',
  };
  const services = await renderApp({ profile });
  await openSettingsRow('Profile');
  await pressButton('Save');
  expect(readStoredRow(services, 'profile')).toEqual(buildProfile(profile));
});

test('a change of call days is stored with its effective date', async () => {
  const services = await renderApp({ calls: [buildCall()] });
  await openSettingsRow('Profile');
  await pressControl('checkbox', 'Sunday');
  await pressButton('Save');
  expect(readStoredRow(services, 'profile').callWeekdaysChanges).toEqual([
    { effectiveDate: '2027-01-12', weekdays: [1, 2, 3, 4, 5, 6] },
  ]);
});

test('turning the test line off before any call also covers earlier days', async () => {
  const services = await renderApp();
  await openSettingsRow('Profile');
  await pressControl('switch', 'I call a test line');
  await pressButton('Save');
  expect(readStoredRow(services, 'profile').callWeekdaysChanges).toEqual([
    { effectiveDate: '1970-01-01', weekdays: [] },
  ]);
});

test('turning the test line off and on keeps the chosen days', async () => {
  await openSetup();
  await pressControl('checkbox', 'Sunday');
  await pressControl('switch', 'I call a test line');
  await pressControl('switch', 'I call a test line');
  expect(screen.getByRole('checkbox', { name: 'Sunday' })).not.toBeChecked();
});
