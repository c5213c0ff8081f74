import { quarantineAndLoad } from '@/store/persistence/thunks';

import { buildEvent } from '../builders';
import { readStoredRow } from '../readStoredRow';
import { startDevice, waitUntilSettled } from './Device';

/** The load failed on the events row, which is readable again. */
async function failOneLoad() {
  const device = await startDevice({
    events: [buildEvent()],
    now: '2027-01-12T06:00',
    settings: { dailyReminderOn: true },
  });
  const { clock, storage } = device.services;
  clock.setLocalTime('2027-01-12T06:30');
  await waitUntilSettled();
  storage.unreadableKeys.add('daykeep/rows/events');
  device.restart();
  await waitUntilSettled();
  storage.unreadableKeys.clear();
  return device;
}

test('an all-clear press after a failed load loads again and logs the call', async () => {
  const { services } = await failOneLoad();
  await services.notifier.press('daily-06:30', 'allClearPressed');
  expect(Object.keys(readStoredRow(services, 'calls').byDate)).toEqual([
    '2027-01-12',
  ]);
});

test('a headless task after a failed load loads again and refills the reminders', async () => {
  const { runtime, services } = await failOneLoad();
  services.notifier.triggers.clear();
  await runtime.synchronize();
  expect(services.notifier.triggers.has('event-event-1-1d')).toBe(true);
});

test('quarantine leaves a row that has become readable', async () => {
  const device = await failOneLoad();
  await device.dispatch(quarantineAndLoad(['events']));
  expect(device.state.events.items).toEqual([buildEvent()]);
});
