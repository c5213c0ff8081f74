import { screen } from '@testing-library/react-native';

import { ROW_NAMES, ROW_SLICES } from '@/store/persistence/rows';

import {
  buildCall,
  buildEvent,
  buildPayment,
  buildServiceEntry,
} from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from '../../../../test/renderApp';
import { deleteAllData, openSettingsRow } from '../../../../test/userFlows';

const DEVICE = {
  calls: [buildCall()],
  conditions: [{ id: 'condition', text: 'Curfew', tracked: true }],
  events: [buildEvent()],
  payments: [buildPayment()],
  profile: { colorAssigned: 'Blue', fullName: 'Sample Name' },
  serviceEntries: [buildServiceEntry()],
  settings: { dailyReminderOn: true, showDetails: true },
};

test('the button stays disabled until DELETE is typed', async () => {
  await renderApp(DEVICE);
  await openSettingsRow('Delete all data');
  await typeText('Type DELETE to confirm', 'DELET');
  expect(
    screen.getByRole('button', { name: 'Delete all data' }),
  ).toBeDisabled();
});

test('every row returns to its initial state', async () => {
  const services = await renderApp(DEVICE);
  await deleteAllData();
  const ignoreCheckTime = (row) => ({ ...row, entitlementCheckedAt: null });
  expect(
    ROW_NAMES.map((name) => ignoreCheckTime(readStoredRow(services, name))),
  ).toEqual(
    ROW_NAMES.map((name) =>
      ignoreCheckTime(ROW_SLICES[name].getInitialState()),
    ),
  );
});

test('no record returns after a later change and a restart', async () => {
  const services = await renderApp(DEVICE);
  await deleteAllData();
  await pressButton('Skip for now');
  await restartApp(services);
  expect([...services.storage.items.values()].join()).not.toMatch(
    /Review hearing|Food bank|Curfew|Blue/,
  );
});

test('quarantined bytes are deleted', async () => {
  const services = await renderApp(DEVICE);
  services.storage.items.set('daykeep/quarantine/events/1', '{"data":{"ite');
  await deleteAllData();
  expect(services.storage.items.has('daykeep/quarantine/events/1')).toBe(false);
});

test('a failed write is reported, not confirmed', async () => {
  const services = await renderApp(DEVICE);
  services.storage.failsWrites = true;
  await deleteAllData();
  expect(
    screen.getByText('Your data was not deleted. Try again.'),
  ).toBeVisible();
});
