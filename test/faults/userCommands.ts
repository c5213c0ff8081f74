import fc from 'fast-check';

import { getLastOccurrence } from '@/domain/reminders/occurrences';
import { getDate, getTime } from '@/domain/time/localDateTime';
import { MAX_ROW_BYTES } from '@/store/persistence/rowFormat';
import {
  deleteAllData,
  loadRecords,
  saveChanges,
} from '@/store/persistence/thunks';
import { savePayments } from '@/store/slices/payments';

import { buildCall, buildPayment } from '../builders';
import { canEdit, defineCommand, restartProcess, type Model } from './command';
import { waitUntilSettled, type Device } from './Device';
import { createEditArbitrary, type Edit } from './edits';

const OVERSIZED_PAYMENT = buildPayment({ notes: 'n'.repeat(MAX_ROW_BYTES) });

/** Does not wait for the result, so that saves overlap. */
function startSave(edit: Edit | 'oversized', model: Model, device: Device) {
  if (edit === 'oversized') {
    void device
      .dispatch(saveChanges(savePayments([OVERSIZED_PAYMENT])))
      .then((isStored) => isStored && model.wrongResults.push(edit));
    return;
  }
  const confirmVersion = model.records.addVersion({
    ...model.records.latest,
    [edit.key]: JSON.stringify(edit.value),
  });
  const canFail = device.areWritesHeld || device.failingKeySuffix !== null;
  void device.dispatch(saveChanges(...edit.actions)).then((isStored) => {
    if (isStored) {
      confirmVersion();
    } else if (!canFail) {
      model.wrongResults.push(edit.key);
    }
  });
}

function startDeletion(model: Model, device: Device) {
  const { records } = model;
  const previousRecords = records.latest;
  const confirmVersion = records.addVersion({});
  model.isDeleting = true;
  void device
    .dispatch(deleteAllData({ removeCalendarItems: false }))
    .then((isDeleted) => {
      model.isDeleting = false;
      if (isDeleted) {
        confirmVersion();
      } else {
        records.addVersion(previousRecords);
      }
    });
}

/** The press counts as confirmed unless a notification says otherwise. */
async function pressAllClear(model: Model, device: Device) {
  const { displayed } = device.services.notifier;
  const reminder = [...displayed.values()].find(
    (item) => item.hasAllClearAction,
  );
  if (reminder === undefined) {
    return;
  }
  displayed.delete('call-not-saved');
  const press = device.services.notifier.press(reminder.id, 'allClearPressed');
  const { now } = device.state.clock;
  const date = getDate(getLastOccurrence(reminder, now));
  const calledAt = date === getDate(now) ? getTime(now) : null;
  const call = buildCall({ calledAt, createdAt: undefined, date });
  await waitUntilSettled();
  if (device.isLoaded) {
    const { latest } = model.records;
    const key = `calls/${date}`;
    const confirmVersion = model.records.addVersion({
      ...latest,
      [key]: latest[key] ?? JSON.stringify(call),
    });
    void press.then(() => displayed.has('call-not-saved') || confirmVersion());
  }
}

export function createUserCommands(startDate: string) {
  const editsArbitrary = fc.array(
    fc.oneof(
      { arbitrary: createEditArbitrary(startDate), weight: 30 },
      fc.constant('oversized' as const),
    ),
    { maxLength: 3, minLength: 1 },
  );
  const save = defineCommand('save', editsArbitrary, (edits, model, device) => {
    if (canEdit(model, device)) {
      edits.forEach((edit) => startSave(edit, model, device));
    }
  });
  const saveDuringWrite = defineCommand(
    'saveDuringWrite',
    editsArbitrary,
    async (edits, model, device) => {
      if (canEdit(model, device)) {
        device.holdWrites();
        for (const edit of edits) {
          startSave(edit, model, device);
          await waitUntilSettled();
        }
        device.releaseWrites();
      }
    },
  );
  return [
    { arbitrary: save, weight: 9 },
    { arbitrary: saveDuringWrite, weight: 3 },
    defineCommand('tryAgain', fc.constant(null), (_input, _model, device) => {
      void device.dispatch(device.isLoaded ? saveChanges() : loadRecords());
    }),
    defineCommand(
      'deleteAllData',
      fc.constant(null),
      (_input, model, device) => {
        if (canEdit(model, device)) {
          startDeletion(model, device);
        }
      },
    ),
    {
      arbitrary: defineCommand(
        'pressAllClear',
        fc.boolean(),
        (isHeadless, model, device) => {
          if (isHeadless) {
            restartProcess(model, device);
          }
          const { notifier } = device.services;
          const canNotify = notifier.permission === 'granted';
          return canNotify && !model.isDeleting && pressAllClear(model, device);
        },
      ),
      weight: 3,
    },
  ];
}
