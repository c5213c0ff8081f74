import type { UnknownAction } from '@reduxjs/toolkit';
import fc from 'fast-check';

import { CALL_OUTCOMES } from '@/domain/records/call';
import { EVENT_KINDS } from '@/domain/records/event';
import { DEFAULT_SETTINGS, REMINDER_OFFSETS } from '@/domain/records/settings';
import { addDays, ALL_WEEKDAYS } from '@/domain/time/localDate';
import {
  deleteCall,
  deletePendingTest,
  saveCall,
  savePendingTest,
} from '@/store/slices/calls';
import { deleteCondition, saveConditions } from '@/store/slices/conditions';
import { deleteEvents, saveEvents } from '@/store/slices/events';
import { deletePayments, savePayments } from '@/store/slices/payments';
import { updateProfile } from '@/store/slices/profile';
import {
  deleteServiceEntries,
  saveServiceEntries,
} from '@/store/slices/serviceEntries';
import { updateSettings } from '@/store/slices/settings';

import {
  buildCall,
  buildEvent,
  buildPayment,
  buildServiceEntry,
} from '../builders';

/** `actions` give the record `key` the value `value`. Undefined deletes it. */
export interface Edit {
  actions: UnknownAction[];
  key: string;
  value?: unknown;
}

/** Few values, so that edits collide. 01:30 and 02:30 meet the DST changes. */
const idArbitrary = fc.constantFrom('1', '2', '3');
export const timeArbitrary = fc.constantFrom(
  '00:00',
  '01:30',
  '02:30',
  '06:30',
  '09:00',
  '23:59',
);

export function createDateArbitrary(startDate: string) {
  return fc.nat(5).map((dayCount) => addDays(startDate, dayCount));
}

function createListEdits(rowName, itemArbitrary, saveItems, deleteItems) {
  return fc.tuple(itemArbitrary, fc.nat(3)).map(([item, choice]): Edit => {
    const key = `${rowName}/${item.id}`;
    return choice === 0
      ? { actions: [deleteItems([item.id])], key }
      : { actions: [saveItems([item])], key, value: item };
  });
}

function createCallEdits(date: fc.Arbitrary<string>) {
  return fc.oneof(
    fc
      .record({ date, outcome: fc.constantFrom(...CALL_OUTCOMES) })
      .map(buildCall)
      .map((call) => ({
        actions: [saveCall(call)],
        key: `calls/${call.date}`,
        value: { ...call, createdAt: undefined },
      })),
    fc.tuple(date, timeArbitrary).map(([callDate, time]) => {
      const value = {
        callDate,
        createdAt: `${callDate}T06:10`,
        dueAt: `${addDays(callDate, 1)}T${time}`,
        note: null,
      };
      return {
        actions: [savePendingTest(value)],
        key: `calls/${callDate}`,
        value,
      };
    }),
    date.map((callDate) => ({
      actions: [deleteCall(callDate), deletePendingTest(callDate)],
      key: `calls/${callDate}`,
    })),
  );
}

function createSettingEdits(
  name: string,
  valueArbitrary: fc.Arbitrary<unknown>,
) {
  return valueArbitrary.map((value) => ({
    actions: [updateSettings({ [name]: value })],
    key: `settings/${name}`,
    value: `${value}` === `${DEFAULT_SETTINGS[name]}` ? undefined : value,
  }));
}

const settingEdits = fc.oneof(
  createSettingEdits('dailyReminderOn', fc.boolean()),
  createSettingEdits('dailyReminderTime', timeArbitrary),
  createSettingEdits('morningTime', timeArbitrary),
  createSettingEdits('offsets', fc.subarray([...REMINDER_OFFSETS])),
  createSettingEdits('secondReminderOn', fc.boolean()),
  createSettingEdits('showDetails', fc.boolean()),
);

export function createEditArbitrary(startDate: string): fc.Arbitrary<Edit> {
  const date = createDateArbitrary(startDate);
  const id = idArbitrary;
  const event = fc
    .record({
      id,
      kind: fc.constantFrom(...EVENT_KINDS),
      startsAt: fc.tuple(date, timeArbitrary).map((parts) => parts.join('T')),
      status: fc.constantFrom('scheduled', 'scheduled', 'cancelled'),
    })
    .map(buildEvent);
  const payment = fc.record({ date, id }).map(buildPayment);
  const serviceEntry = fc.record({ date, id }).map(buildServiceEntry);
  const condition = fc.record({
    id,
    text: fc.constant('Curfew'),
    tracked: fc.boolean(),
  });
  const weekdaysChange = fc.record({
    effectiveDate: date,
    weekdays: fc.subarray([...ALL_WEEKDAYS]),
  });

  return fc.oneof(
    {
      arbitrary: createListEdits('events', event, saveEvents, deleteEvents),
      weight: 3,
    },
    { arbitrary: createCallEdits(date), weight: 3 },
    { arbitrary: settingEdits, weight: 2 },
    createListEdits('payments', payment, savePayments, deletePayments),
    createListEdits(
      'serviceEntries',
      serviceEntry,
      saveServiceEntries,
      deleteServiceEntries,
    ),
    createListEdits('conditions', condition, saveConditions, (ids) =>
      deleteCondition(ids[0]),
    ),
    weekdaysChange.map((value) => ({
      actions: [updateProfile({ callWeekdaysChanges: [value] })],
      key: 'profile/days',
      value,
    })),
  );
}
