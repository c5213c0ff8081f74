import fc from 'fast-check';

import { buildEvent } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  buildWeeklyClasses,
  scheduleInputArbitrary,
  sortEvents,
} from '../../../../test/reminderBuilders';
import { getBaseRowKey } from '../../persistence/rowKeys';
import { saveEvents } from '../../slices/events';
import {
  getPendingInstants,
  restartProcess,
  startDevice,
  startProcess,
} from './startDevice';

const COURT = { events: [buildEvent()] };
const COURT_AT_TIME = { ...COURT, settings: { offsets: ['atTime' as const] } };

test('a year of weekly classes and a court date on day 100 all have a reminder under a cap of 64', async () => {
  const events = sortEvents([
    ...buildWeeklyClasses('2027-01-13T18:00', 53),
    buildEvent({ startsAt: '2027-04-22T09:00' }),
  ]);
  const { notifier } = await startDevice({
    events,
    settings: { dailyReminderOn: true },
  });
  const eventIds = notifier.getPending().map(({ eventId }) => eventId);
  expect(eventIds).toHaveLength(63);
  expect(new Set(eventIds)).toEqual(
    new Set([null, ...events.map(({ id }) => id)]),
  );
});

test('the stored row holds the platform ids', async () => {
  const { services } = await startDevice(COURT_AT_TIME);
  expect(readStoredRow(services, 'scheduledNotifications').items).toEqual([
    {
      eventId: 'event-1',
      fireAt: '2027-01-22T14:00',
      id: 'event-event-1-atTime',
      kind: 'deadline',
      platformId: 'event-event-1-atTime',
    },
  ]);
});

test('a launch refills notifications that the OS dropped, without duplicates', async () => {
  const { notifier, services } = await startDevice(COURT);
  await notifier.cancelAll();
  await restartProcess(services);
  expect(await notifier.pendingCount()).toBe(5);
});

test('a launch schedules listed notifications again, as a force stop requires', async () => {
  const { notifier, services } = await startDevice(COURT);
  const schedule = jest.spyOn(notifier, 'schedule');
  await restartProcess(services);
  expect(schedule).toHaveBeenCalledTimes(5);
});

test('granting exact alarms schedules every notification again', async () => {
  const services = createTestServices(COURT);
  services.notifier.allowsExactAlarms = false;
  const { lifecycle, notifier, synchronize } = await startProcess(services);
  const schedule = jest.spyOn(notifier, 'schedule');
  notifier.allowsExactAlarms = true;
  lifecycle.setState('active');
  await synchronize();
  expect(schedule).toHaveBeenCalledTimes(5);
});

test('unreadable records leave the pending notifications alone', async () => {
  const { notifier, services, storage } = await startDevice(COURT);
  storage.items.set(getBaseRowKey('events'), '{"vers');
  await restartProcess(services);
  expect(await notifier.pendingCount()).toBe(5);
});

test('the 7-day reminder before a DST change fires at the local time of the event', async () => {
  const { services } = await startDevice({
    events: [buildEvent({ startsAt: '2027-03-17T09:00' })],
    settings: { offsets: ['7d', 'atTime'] },
  });
  expect(getPendingInstants(services)).toEqual([
    '2027-03-10T15:00',
    '2027-03-17T14:00',
  ]);
});

test('a zone change keeps the wall-clock time', async () => {
  const { clock, services, synchronize } = await startDevice(COURT_AT_TIME);
  clock.setTimeZone('America/New_York');
  await synchronize();
  expect(getPendingInstants(services)).toEqual(['2027-01-22T19:00']);
});

test('setting the clock back within a day restores a reminder', async () => {
  const { clock, services, synchronize } = await startDevice({
    ...COURT_AT_TIME,
    now: '2027-01-22T15:00',
  });
  clock.setLocalTime('2027-01-22T10:00');
  await synchronize();
  expect(getPendingInstants(services)).toEqual(['2027-01-22T20:00']);
});

test('the daily reminder moves to the next day in the second hour of a DST overlap', async () => {
  const services = createTestServices({
    now: '2027-11-07T01:15',
    settings: { dailyReminderOn: true, dailyReminderTime: '01:30' },
  });
  services.clock.advance(3_600_000);
  await startProcess(services);
  expect(getPendingInstants(services)).toEqual(['2027-11-08T07:30']);
});

test('one rejected notification does not block the others', async () => {
  const services = createTestServices(COURT);
  const { schedule } = services.notifier;
  services.notifier.schedule = (request) =>
    request.id === 'event-event-1-7d'
      ? Promise.reject(new Error('Rejected.'))
      : schedule(request);
  await startProcess(services);
  expect(await services.notifier.pendingCount()).toBe(4);
});

test('a failed schedule is retried on the next clock tick', async () => {
  const services = createTestServices(COURT);
  services.notifier.failsToSchedule = true;
  const { clock, notifier, synchronize } = await startProcess(services);
  notifier.failsToSchedule = false;
  clock.advance(60_000);
  await synchronize();
  expect(await notifier.pendingCount()).toBe(5);
});

test('moving an event without permission cancels its outdated reminders', async () => {
  const { notifier, store, synchronize } = await startDevice(COURT);
  notifier.permission = 'denied';
  store.dispatch(saveEvents([buildEvent({ startsAt: '2027-01-29T14:00' })]));
  await synchronize();
  expect(notifier.getPending()).toEqual([]);
});

test('a second reconciliation changes nothing, for any records and time', async () => {
  await fc.assert(
    fc.asyncProperty(scheduleInputArbitrary, async (input) => {
      const { lifecycle, notifier, store, synchronize } = await startDevice({
        events: [...input.events],
        now: input.now,
        pendingTests: [...input.pendingTests],
        profile: { callWeekdaysChanges: [...input.callWeekdaysChanges] },
        settings: input.settings,
      });
      const schedule = jest.spyOn(notifier, 'schedule');
      const cancel = jest.spyOn(notifier, 'cancel');
      lifecycle.setState('active');
      await synchronize();
      expect([...schedule.mock.calls, ...cancel.mock.calls]).toEqual([]);
      expect(store.getState().reminderStatus.hasFailed).toBe(false);
    }),
    { numRuns: 30, seed: 4 },
  );
});
