import { buildCall, buildEvent } from '../../../../test/builders';
import type { TestDevice } from '../../../../test/createTestServices';
import { saveCall } from '../../slices/calls';
import { saveEvents } from '../../slices/events';
import { getPendingInstants, startDevice } from './startDevice';

const DAILY = { now: '2027-01-12T06:00', settings: { dailyReminderOn: true } };
const COURT = { events: [buildEvent()], now: '2027-01-22T07:00' };

/** The OS holds back every notification that is due by `now`. */
async function startLateDevice(device: TestDevice, now: string) {
  const process = await startDevice(device);
  process.notifier.deliversOnTime = false;
  process.clock.setLocalTime(now);
  process.lifecycle.setState('active');
  return process;
}

test('a late reminder is displayed instead of being lost', async () => {
  const { notifier, synchronize } = await startLateDevice(
    COURT,
    '2027-01-22T08:20',
  );
  await synchronize();
  expect([...notifier.displayed.keys()]).toEqual(['event-event-1-morning']);
});

test('a late daily reminder is displayed and its trigger moves to tomorrow', async () => {
  const { notifier, services, synchronize } = await startLateDevice(
    DAILY,
    '2027-01-12T06:50',
  );
  await synchronize();
  expect([...notifier.displayed.keys()]).toEqual(['daily-06:30']);
  expect(getPendingInstants(services)).toEqual(['2027-01-13T12:30']);
});

test('a late daily reminder is dropped once the call is logged', async () => {
  const { notifier, store, synchronize } = await startLateDevice(
    DAILY,
    '2027-01-12T06:50',
  );
  store.dispatch(saveCall(buildCall()));
  await synchronize();
  expect(notifier.displayed.size).toBe(0);
});

test('a late reminder of a cancelled event is dropped', async () => {
  const { notifier, store, synchronize } = await startLateDevice(
    COURT,
    '2027-01-22T08:20',
  );
  store.dispatch(saveEvents([buildEvent({ status: 'cancelled' })]));
  await synchronize();
  expect(notifier.displayed.size).toBe(0);
});

test('a late reminder from an earlier day is dropped', async () => {
  const { notifier, synchronize } = await startLateDevice(
    COURT,
    '2027-01-23T08:20',
  );
  await synchronize();
  expect(notifier.displayed.size).toBe(0);
});

test('a reminder whose time a zone change skips is displayed', async () => {
  const { clock, notifier, synchronize } = await startDevice({
    ...COURT,
    now: '2027-01-22T07:30',
  });
  clock.setTimeZone('America/New_York');
  await synchronize();
  expect([...notifier.displayed.keys()]).toEqual(['event-event-1-morning']);
});
