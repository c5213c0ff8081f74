import { buildCall } from '../../../../test/builders';
import type { TestDevice } from '../../../../test/createTestServices';
import { readStoredRow } from '../../../../test/readStoredRow';
import { buildWeeklyClasses } from '../../../../test/reminderBuilders';
import { resetAllData } from '../../actions';
import { getBaseRowKey } from '../../persistence/rowKeys';
import { getRuntime } from '../../runtime';
import { updateSettings } from '../../slices/settings';
import { startDevice } from './startDevice';

const DAILY_ID = 'daily-06:30';

/** The daily reminder has just fired, on 2027-01-12 at 06:30. */
async function deliverDailyReminder(device?: TestDevice) {
  const process = await startDevice({
    now: '2027-01-12T06:00',
    settings: { dailyReminderOn: true },
    ...device,
  });
  process.clock.setLocalTime('2027-01-12T06:30');
  await process.synchronize();
  return process;
}

test('a headless all-clear press is stored before the handler resolves', async () => {
  const { clock, notifier, services } = await deliverDailyReminder();
  getRuntime(services).stop();
  clock.setLocalTime('2027-01-12T06:35');
  await notifier.press(DAILY_ID, 'allClearPressed');
  expect(readStoredRow(services, 'calls').byDate).toEqual({
    '2027-01-12': buildCall({
      calledAt: '06:35',
      createdAt: '2027-01-12T06:35',
    }),
  });
});

test('an all-clear press after midnight logs the date on which the reminder fired', async () => {
  const { clock, notifier, services } = await deliverDailyReminder();
  clock.setLocalTime('2027-01-13T00:10');
  await notifier.press(DAILY_ID, 'allClearPressed');
  expect(readStoredRow(services, 'calls').byDate).toEqual({
    '2027-01-12': buildCall({ createdAt: '2027-01-13T00:10' }),
  });
});

test.each([
  ['an outcome', { calls: [buildCall({ outcome: 'tested' })] }],
  [
    'a pending test',
    {
      pendingTests: [
        {
          callDate: '2027-01-12',
          createdAt: '2027-01-12T05:50',
          dueAt: '2027-01-12T17:00',
        },
      ],
    },
  ],
])('an all-clear press does not replace %s', async (_name, records) => {
  const { notifier, services } = await deliverDailyReminder(records);
  const storedCalls = readStoredRow(services, 'calls');
  await notifier.press(DAILY_ID, 'allClearPressed');
  expect(readStoredRow(services, 'calls')).toEqual(storedCalls);
});

test('an all-clear press logs nothing while the app lock is on', async () => {
  const { notifier, services, store } = await deliverDailyReminder();
  store.dispatch(updateSettings({ appLockOn: true }));
  await notifier.press(DAILY_ID, 'allClearPressed');
  expect(readStoredRow(services, 'calls').byDate).toEqual({});
});

test('an all-clear press with unreadable records reports that it was not saved', async () => {
  const { notifier, services, storage } = await deliverDailyReminder();
  getRuntime(services).stop();
  storage.items.set(getBaseRowKey('calls'), '');
  await notifier.press(DAILY_ID, 'allClearPressed');
  expect([...notifier.displayed.keys()]).toEqual(['call-not-saved']);
});

test('an all-clear press whose write fails reports that it was not saved', async () => {
  const { notifier, storage } = await deliverDailyReminder();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full.'));
  await notifier.press(DAILY_ID, 'allClearPressed');
  expect([...notifier.displayed.keys()]).toEqual(['call-not-saved']);
});

test('a delivery schedules the daily reminder again for its next date', async () => {
  const { notifier } = await deliverDailyReminder();
  expect(notifier.getPending()).toMatchObject([{ fireAt: '2027-01-13T06:30' }]);
});

test('a delivery refills the freed slot', async () => {
  const { clock, notifier, synchronize } = await startDevice({
    events: buildWeeklyClasses('2027-01-13T18:00', 100),
  });
  clock.setLocalTime('2027-01-12T18:00');
  await synchronize();
  expect([notifier.displayed.size, notifier.triggers.size]).toEqual([1, 63]);
});

test('changing the daily time dismisses the displayed reminder', async () => {
  const { notifier, store, synchronize } = await deliverDailyReminder();
  store.dispatch(updateSettings({ dailyReminderTime: '09:00' }));
  await synchronize();
  expect(notifier.displayed.size).toBe(0);
});

test('resetting all data dismisses displayed event reminders', async () => {
  const { notifier, store, synchronize } = await startDevice({
    events: buildWeeklyClasses('2027-01-13T18:00', 1),
  });
  await notifier.deliver('event-class-0-1d');
  store.dispatch(resetAllData({ removeCalendarItems: false }));
  await synchronize();
  expect(notifier.displayed.size).toBe(0);
});
