import fc from 'fast-check';

import { isCallRecorded } from '@/domain/reminders/callReminders';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/localDateTime';
import { selectToday } from '@/store/selectors';

import type { FakeClock } from '../../dev/FakeClock';
import { defineCommand, restartProcess } from './command';
import { waitUntilSettled, type Device } from './Device';
import { createDateArbitrary, timeArbitrary } from './edits';

const noInput = fc.constant(null);

/** `applyChange` happens while the app is in the background. */
async function leaveAndReturn({ services }: Device, applyChange: () => void) {
  services.lifecycle.setState('background');
  applyChange();
  await waitUntilSettled();
  services.lifecycle.setState('active');
}

/**
 * A recorded call skips the second reminder, so no delivery marks its time. The
 * next one is added on a new date or, as here, on a return to the foreground.
 */
function moveClock(device: Device, applyMove: (clock: FakeClock) => void) {
  applyMove(device.services.clock);
  const { byDate: callsByDate, pendingTests } = device.state.calls;
  if (
    isCallRecorded({ callsByDate, pendingTests }, selectToday(device.state))
  ) {
    device.services.lifecycle.setState('active');
  }
}

function createClockCommands(startDate: string) {
  const dateTime = fc
    .tuple(createDateArbitrary(startDate), timeArbitrary)
    .map((parts) => parts.join('T'));
  const timeZone = fc.constantFrom(
    'America/Chicago',
    'America/New_York',
    'America/Phoenix',
    'Pacific/Guam',
  );
  return [
    {
      arbitrary: defineCommand(
        'advanceMinutes',
        fc.constantFrom(1, 45, 60, 420, 1440),
        (minuteCount, _model, device) =>
          moveClock(device, (clock) =>
            clock.advance(minuteCount * MILLISECONDS_PER_MINUTE),
          ),
      ),
      weight: 3,
    },
    {
      arbitrary: defineCommand('setClock', dateTime, (now, _model, device) =>
        moveClock(device, (clock) => clock.setLocalTime(now)),
      ),
      weight: 2,
    },
    defineCommand('setTimeZone', timeZone, (name, _model, { services }) =>
      services.clock.setTimeZone(name),
    ),
  ];
}

const storageCommands = [
  {
    arbitrary: defineCommand('restart', noInput, (_input, model, device) =>
      restartProcess(model, device),
    ),
    weight: 2,
  },
  defineCommand(
    'restartWithFailedRead',
    fc.constantFrom('calls', 'events', 'profile'),
    async (rowName, model, device) => {
      const { notifier, storage } = device.services;
      const [pending, { writeCount }] = [notifier.getPending(), storage];
      storage.unreadableKeys.add(`daykeep/rows/${rowName}`);
      restartProcess(model, device);
      await waitUntilSettled();
      storage.unreadableKeys.clear();
      expect(storage.writeCount).toBe(writeCount);
      expect(notifier.getPending()).toEqual(pending);
    },
  ),
  defineCommand(
    'failWrites',
    fc.constantFrom('', 'calls', 'events', 'settings'),
    (keySuffix, _model, device) => {
      device.failingKeySuffix = keySuffix;
    },
  ),
  defineCommand('holdWrites', noInput, (_input, _model, device) =>
    device.holdWrites(),
  ),
  defineCommand('completeHeldWrite', noInput, (_input, _model, device) =>
    device.completeHeldWrite(),
  ),
  {
    arbitrary: defineCommand(
      'repairStorage',
      noInput,
      (_input, _model, device) => {
        device.failingKeySuffix = null;
        device.releaseWrites();
      },
    ),
    weight: 2,
  },
];

const systemCommands = [
  defineCommand(
    'setPermission',
    fc.constantFrom('granted', 'granted', 'denied'),
    (permission, _model, device) =>
      leaveAndReturn(device, () => {
        device.services.notifier.permission = permission;
      }),
  ),
  defineCommand('dropPendingNotifications', noInput, (_input, _model, device) =>
    leaveAndReturn(device, () => device.services.notifier.triggers.clear()),
  ),
  defineCommand(
    'reportEntitlement',
    fc.constantFrom('none', 'annual', 'lifetime'),
    (entitlement, _model, { services }) =>
      services.billing.reportEntitlement(entitlement),
  ),
];

export function createDeviceCommands(startDate: string) {
  return [
    ...createClockCommands(startDate),
    ...storageCommands,
    ...systemCommands,
  ];
}
