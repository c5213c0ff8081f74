import { MAX_ROW_BYTES } from '@/store/persistence/rowFormat';
import { dismissRefusals, saveChanges } from '@/store/persistence/thunks';
import { saveCall } from '@/store/slices/calls';
import { saveEvents } from '@/store/slices/events';
import { savePayments } from '@/store/slices/payments';

import { buildCall, buildEvent, buildPayment } from '../builders';
import { readStoredRow } from '../readStoredRow';
import { Device, startDevice, waitUntilSettled } from './Device';

const saveOversizedPayment = () =>
  saveChanges(
    savePayments([buildPayment({ notes: 'n'.repeat(MAX_ROW_BYTES) })]),
  );

async function refuseSave() {
  const device = await startDevice();
  await device.dispatch(saveOversizedPayment());
  return device;
}

describe('the rowTooLarge error', () => {
  test('stays after a background write', async () => {
    const device = await refuseSave();
    device.services.billing.reportEntitlement('annual');
    await device.runtime.synchronize();
    expect(device.state.storage.writeError).toBe('rowTooLarge');
  });

  test('clears when the user dismisses it', async () => {
    const device = await refuseSave();
    device.dispatch(dismissRefusals());
    expect(device.state.storage.writeError).toBeNull();
  });

  test('clears when the same row is saved', async () => {
    const device = await refuseSave();
    await device.dispatch(saveChanges(savePayments([buildPayment()])));
    expect(device.state.storage.writeError).toBeNull();
  });
});

test.each([
  ['another row', saveCall(buildCall())],
  ['the same row', savePayments([buildPayment({ id: 'payment-2' })])],
])(
  'a refused save does not fail an overlapping save of %s',
  async (_row, action) => {
    const device = await startDevice();
    const results = await Promise.all([
      device.dispatch(saveOversizedPayment()),
      device.dispatch(saveChanges(action)),
    ]);
    expect(results).toEqual([false, true]);
  },
);

test('a save before the load has finished resolves to false', async () => {
  const device = new Device();
  expect(await device.dispatch(saveChanges(saveCall(buildCall())))).toBe(false);
});

test('a slow write does not delay the reminders of a later event', async () => {
  const device = await startDevice();
  device.holdWrites();
  for (const id of ['first', 'second']) {
    void device.dispatch(saveChanges(saveEvents([buildEvent({ id })])));
    await waitUntilSettled();
  }
  expect(device.services.notifier.triggers.has('event-second-1d')).toBe(true);
});

test('an all-clear press for an unwritten entry reports that it was not saved', async () => {
  const device = await startDevice({
    now: '2027-01-12T06:00',
    settings: { dailyReminderOn: true },
  });
  const { clock, notifier } = device.services;
  clock.setLocalTime('2027-01-12T06:30');
  device.failingKeySuffix = 'calls';
  await device.dispatch(saveChanges(saveCall(buildCall())));
  await notifier.press('daily-06:30', 'allClearPressed');
  expect([...notifier.displayed.keys()]).toEqual(['call-not-saved']);
});

test('a write held at a kill does not reach the storage', async () => {
  const device = await startDevice();
  device.holdWrites();
  void device.dispatch(saveChanges(saveCall(buildCall())));
  await waitUntilSettled();
  device.restart();
  device.releaseWrites();
  await waitUntilSettled();
  expect(readStoredRow(device.services, 'calls').byDate).toEqual({});
});
