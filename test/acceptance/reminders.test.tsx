import { screen } from '@testing-library/react-native';

import type { FakeNotifier } from '../../dev/FakeNotifier';
import { buildEvent } from '../builders';
import { createTestServices } from '../createTestServices';
import { readStoredRow } from '../readStoredRow';
import {
  chooseOption,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../renderApp';

function getFireTimes(notifier: FakeNotifier) {
  return notifier.getPending().map(({ fireAt }) => fireAt);
}

test('acceptance check 3: a court date 10 days ahead has five pending notifications', async () => {
  const { notifier } = await renderApp();
  await openTab('Timeline');
  await pressButton('Add');
  await pressButton(/^Event/);
  await chooseOption('Court date');
  await typeText('Date', '1/22/2027');
  await typeText('Time', '14:00');
  await pressButton('Save');

  expect(getFireTimes(notifier)).toEqual([
    '2027-01-15T14:00',
    '2027-01-19T14:00',
    '2027-01-21T14:00',
    '2027-01-22T08:00',
    '2027-01-22T14:00',
  ]);
});

test('acceptance check 4: moving it to 2 days ahead leaves three notifications', async () => {
  const { notifier } = await renderApp({ events: [buildEvent()] });
  await pressButton(/^Next deadline/);
  await typeText('Date', '1/14/2027');
  await pressButton('Save');

  expect(getFireTimes(notifier)).toEqual([
    '2027-01-13T14:00',
    '2027-01-14T08:00',
    '2027-01-14T14:00',
  ]);
});

test('acceptance check 5: with permission denied, the notice appears and a call can be logged', async () => {
  const services = createTestServices();
  services.notifier.permission = 'denied';
  await launchApp(services);
  await openTab('Settings');
  await pressControl('switch', 'Daily call reminder');
  expect(screen.getByText('Notifications off')).toBeOnTheScreen();

  await openTab('Today');
  await pressButton('Not called');
  expect(readStoredRow(services, 'calls').byDate).toMatchObject({
    '2027-01-12': { outcome: 'notCalled' },
  });
});

test('acceptance check 12: deleting all data returns to first run with no pending notifications', async () => {
  const { notifier } = await renderApp({
    events: [buildEvent()],
    settings: { dailyReminderOn: true },
  });
  expect(await notifier.pendingCount()).toBe(6);
  await openTab('Settings');
  await pressButton(/^Delete all data/);
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all data');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(await notifier.pendingCount()).toBe(0);
});
