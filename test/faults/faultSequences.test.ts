import fc from 'fast-check';

import { buildEvent } from '../builders';
import { Device, waitUntilSettled } from './Device';
import { createDeviceCommands } from './deviceCommands';
import { readStoredRecords } from './invariants';
import { RecordModel } from './RecordModel';
import { createUserCommands } from './userCommands';

/** `FAULT_RUN_COUNT` raises this for a longer search. */
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 60);

/** Fewer slots than the edits can fill, so that the cap applies. */
const MAX_PENDING_COUNT = 12;

async function runSequence(startDate, commands) {
  const device = new Device({
    events: [buildEvent({ id: '1', startsAt: `${startDate}T23:59` })],
    now: `${startDate}T06:00`,
    settings: { dailyReminderOn: true, secondReminderOn: true },
  });
  device.services.notifier.maxPendingCount = MAX_PENDING_COUNT;
  await waitUntilSettled();
  const records = new RecordModel(readStoredRecords(device));
  const model = { isDeleting: false, records, wrongResults: [] };
  try {
    await fc.asyncModelRun(() => ({ model, real: device }), commands);
  } finally {
    device.kill();
  }
}

test.each([
  ['the start of DST', '2027-03-12', 1],
  ['the end of DST', '2027-11-05', 2],
])(
  'no sequence of edits and faults around %s loses a record or a reminder',
  async (_period, startDate, seed) => {
    const command = fc.oneof(
      ...createUserCommands(startDate),
      ...createDeviceCommands(startDate),
    );
    const property = fc.asyncProperty(
      fc.commands([command], { maxCommands: 60, size: 'max' }),
      (commands) => runSequence(startDate, commands),
    );
    await expect(
      fc.assert(property, {
        includeErrorInReport: true,
        numRuns: RUN_COUNT,
        seed,
      }),
    ).resolves.toBeUndefined();
  },
);
