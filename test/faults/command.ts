import fc from 'fast-check';

import { waitUntilSettled, type Device } from './Device';
import {
  expectNotificationsToMatch,
  expectRecordsToMatch,
  readStoredRecords,
} from './invariants';
import { RecordModel } from './RecordModel';

export interface Model {
  isDeleting: boolean;
  records: RecordModel;
  /** Saves that resolved to the wrong result. */
  wrongResults: string[];
}

/** The screens that edit records are showing. */
export function canEdit(model: Model, device: Device) {
  return device.isLoaded && !model.isDeleting;
}

/** Unconfirmed changes end with the process. What is stored must then stay. */
export function restartProcess(model: Model, device: Device) {
  device.restart();
  model.isDeleting = false;
  model.records = new RecordModel(readStoredRecords(device));
}

/** A command that calls `apply` with a generated input, then checks the invariants. */
export function defineCommand<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  apply: (input: Input, model: Model, device: Device) => unknown,
): fc.Arbitrary<fc.AsyncCommand<Model, Device>> {
  return inputArbitrary.map((input) => ({
    check: () => true,
    run: async (model, device) => {
      await apply(input, model, device);
      await waitUntilSettled();
      expect(model.wrongResults).toEqual([]);
      expectRecordsToMatch(model.records, device);
      expectNotificationsToMatch(device);
    },
    toString: () => `${name}(${fc.stringify(input)})`,
  }));
}
