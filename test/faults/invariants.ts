import { buildReminderSchedule } from '@/domain/reminders/buildReminderSchedule';
import { getNextOccurrence } from '@/domain/reminders/occurrences';
import { toInstant, toLocalDateTime } from '@/domain/time/timeZone';
import { ROW_NAMES, type Rows } from '@/store/persistence/rows';

import { readStoredRow } from '../readStoredRow';
import type { Device } from './Device';
import { flattenRows, type RecordModel } from './RecordModel';

export function readStoredRecords({ services }: Device) {
  const rows = ROW_NAMES.map((name) => [name, readStoredRow(services, name)]);
  return flattenRows(Object.fromEntries(rows) as Rows);
}

export function expectRecordsToMatch(model: RecordModel, device: Device) {
  const storedRecords = readStoredRecords(device);
  expect(model.findViolations(storedRecords)).toEqual([]);
  if (!device.isLoaded) {
    return;
  }
  expect(flattenRows(device.state)).toEqual(model.latest);
  // Without a notice, nothing may be left unwritten.
  if (!device.areWritesHeld && device.state.storage.writeError === null) {
    expect(storedRecords).toEqual(model.latest);
  }
}

/** The schedule by the device's own clock, not by the clock in the state. */
function getExpectedNotifications({ services, state }: Device) {
  const { clock, notifier } = services;
  const timeZone = clock.getTimeZone();
  return buildReminderSchedule({
    callsByDate: state.calls.byDate,
    callWeekdaysChanges: state.profile.callWeekdaysChanges,
    capacity: notifier.maxPendingCount - 1,
    events: state.events.items,
    now: toLocalDateTime(clock.getInstant(), timeZone),
    pendingTests: state.calls.pendingTests,
    settings: state.settings,
    uses24HourClock: clock.uses24HourClock(),
  })
    .map((reminder) => {
      // In a DST overlap, a later wall-clock time can have passed once already.
      const hasPassed =
        toInstant(reminder.fireAt, timeZone) <= clock.getInstant();
      const fireAt = hasPassed
        ? getNextOccurrence(reminder, reminder.fireAt)
        : reminder.fireAt;
      return { ...reminder, fireAt, instant: toInstant(fireAt, timeZone) };
    })
    .filter(({ instant }) => instant > clock.getInstant());
}

export function expectNotificationsToMatch(device: Device) {
  const { notifier } = device.services;
  if (!device.isLoaded || notifier.permission !== 'granted') {
    return;
  }
  const pending = notifier.getPending();
  // A time in a DST gap moves forward, so it is pending after the clock passed it.
  const isShiftedByGap = ({ fireAt, instant }) =>
    fireAt <= device.state.clock.now &&
    toInstant(fireAt, device.state.clock.timeZone) === instant;
  if (!pending.some(isShiftedByGap)) {
    expect(indexById(pending)).toEqual(
      indexById(getExpectedNotifications(device)),
    );
  }
}

function indexById(notifications: { id: string }[]) {
  return Object.fromEntries(notifications.map((item) => [item.id, item]));
}
