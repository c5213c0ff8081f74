import { screen } from '@testing-library/react-native';

import type { FakeNotifier } from '../../../../dev/FakeNotifier';
import { buildEvent } from '../../../../test/builders';
import {
  createTestServices,
  type TestDevice,
} from '../../../../test/createTestServices';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
  typeText,
} from '../../../../test/renderApp';

async function launchWith(
  notifier: Partial<FakeNotifier>,
  device: TestDevice = { events: [buildEvent()] },
) {
  const services = createTestServices(device);
  Object.assign(services.notifier, notifier);
  await launchApp(services);
  return services;
}

test('Today has no notice while no reminder is expected', async () => {
  await launchWith({ permission: 'denied' }, {});
  expect(screen.queryByText('Notifications off')).toBeNull();
});

test('the notice on Today links to the system settings', async () => {
  const { linkOpener } = await launchWith({ permission: 'denied' });
  await pressButton('Open phone settings');
  expect(linkOpener.openedUrls).toEqual(['app-settings:']);
});

test('a permission granted in the system settings takes effect on foreground', async () => {
  const { lifecycle, notifier } = await launchWith({ permission: 'denied' });
  notifier.permission = 'granted';
  await runAndSettle(() => lifecycle.setState('active'));
  expect(screen.queryByText('Notifications off')).toBeNull();
  expect(await notifier.pendingCount()).toBe(5);
});

test('records restored to a new phone offer the permission prompt', async () => {
  const { notifier } = await launchWith({ permission: 'undetermined' });
  await pressButton('Allow notifications');
  expect(await notifier.pendingCount()).toBe(5);
});

test('turning on the daily reminder asks for permission', async () => {
  const { notifier } = await launchWith({ permission: 'undetermined' }, {});
  await openTab('Settings');
  await pressControl('switch', 'Daily call reminder');
  expect(notifier.getPending()).toMatchObject([{ repeat: 'daily' }]);
});

test('saving the first event asks for permission', async () => {
  const { notifier } = await launchWith({ permission: 'undetermined' }, {});
  await pressButton('Add an event');
  await typeText('Date', '1/22/2027');
  await typeText('Time', '14:00');
  await pressButton('Save');
  expect(await notifier.pendingCount()).toBe(5);
});

test('the event editor shows the notice in place of the reminder count', async () => {
  await launchWith({ permission: 'denied' });
  await pressButton(/^Next deadline/);
  expect(screen.getByText('Notifications off')).toBeOnTheScreen();
  expect(screen.queryByText(/5 reminders/)).toBeNull();
});

test('a pending test promises no reminder without permission', async () => {
  const pendingTests = [
    {
      callDate: '2027-01-12',
      createdAt: '2027-01-12T06:10',
      dueAt: '2027-01-12T17:00',
    },
  ];
  await launchWith({ permission: 'denied' }, { pendingTests });
  expect(
    screen.getByText('No reminders, because notifications are off.'),
  ).toBeOnTheScreen();
});

test('the inexact alarm notice opens the alarm setting', async () => {
  const openExactAlarmSettings = jest.fn();
  await launchWith({ allowsExactAlarms: false, openExactAlarmSettings });
  expect(screen.getByText('Reminders may be late')).toBeOnTheScreen();
  await pressButton('Allow alarms');
  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test('Try again clears the failure notice once scheduling works', async () => {
  const { notifier } = await launchWith({ failsToSchedule: true });
  notifier.failsToSchedule = false;
  await pressButton('Try again');
  expect(screen.queryByText('Some reminders are not set')).toBeNull();
});
