import { ROW_NAMES } from '@/store/persistence/rows';
import { deleteAllData } from '@/store/persistence/thunks';
import { selectIsFirstRun } from '@/store/selectors';

import { buildCall, buildEvent, buildServiceEntry } from '../builders';
import { startDevice, waitUntilSettled } from './Device';
import { readStoredRecords } from './invariants';

const CONTENTS = {
  calls: [buildCall()],
  events: [buildEvent()],
  serviceEntries: [buildServiceEntry()],
  settings: { showDetails: true },
};

const deleteData = () => deleteAllData({ removeCalendarItems: false });

test('first-run setup is stored only after the last record is erased', async () => {
  const recordCountsAtFirstRun = new Set();
  for (
    let writeCount = 0;
    writeCount <= 2 * ROW_NAMES.length;
    writeCount += 1
  ) {
    const device = await startDevice(CONTENTS);
    device.holdWrites();
    void device.dispatch(deleteData());
    for (let index = 0; index < writeCount; index += 1) {
      await waitUntilSettled();
      device.completeHeldWrite();
    }
    await waitUntilSettled();
    device.restart();
    await waitUntilSettled();
    if (selectIsFirstRun(device.state)) {
      recordCountsAtFirstRun.add(Object.keys(readStoredRecords(device)).length);
    }
  }
  expect([...recordCountsAtFirstRun]).toEqual([0]);
});

async function failDeletion() {
  const device = await startDevice(CONTENTS);
  device.failingKeySuffix = 'events';
  const isDeleted = await device.dispatch(deleteData());
  await waitUntilSettled();
  return { device, isDeleted };
}

describe('when the write of one row fails', () => {
  test('the result is false and first-run setup stays closed', async () => {
    const { device, isDeleted } = await failDeletion();
    expect([isDeleted, selectIsFirstRun(device.state)]).toEqual([false, false]);
  });

  test('the rows already erased are stored again', async () => {
    const { device } = await failDeletion();
    expect(Object.keys(readStoredRecords(device))).toEqual([
      'events/event-1',
      'serviceEntries/entry-1',
      'calls/2027-01-12',
      'settings/showDetails',
    ]);
  });

  test('the reminders are still pending', async () => {
    const { device } = await failDeletion();
    expect(device.services.notifier.triggers.has('event-event-1-1d')).toBe(
      true,
    );
  });
});
