import { deleteAllData, saveChanges } from '@/store/persistence/thunks';
import { getRuntime } from '@/store/runtime';
import { deleteEvents, saveEvents } from '@/store/slices/events';

import { seedRows } from '../../../../dev/seedServices';
import { buildEvent } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import { readStoredRow } from '../../../../test/readStoredRow';

const EVENT = buildEvent({ addToCalendar: true });
const MOVED_EVENT = { ...EVENT, startsAt: '2027-02-05T09:00' };
const START = '2027-01-22T20:00:00.000Z';
const MOVED_START = '2027-02-05T15:00:00.000Z';
const UNRELATED_ITEM = { endInstant: 1, eventId: null, startInstant: 0 };

let services;
let calendar;

const synchronize = () => getRuntime(services).synchronize();
const getLinks = () => readStoredRow(services, 'calendarLinks').items;
const getStatus = () => getRuntime(services).store.getState().calendarStatus;
const getStartDates = () =>
  [...calendar.items.values()].map((item) =>
    new Date(item.startInstant).toISOString(),
  );

async function dispatchAndSynchronize(thunk) {
  await getRuntime(services).store.dispatch(thunk);
  await synchronize();
}

async function saveEvent(event) {
  await dispatchAndSynchronize(saveChanges(saveEvents([event])));
}

async function returnToForeground() {
  services.lifecycle.setState('active');
  await synchronize();
}

// The entitlement is none throughout, as it is after an expiry.
beforeEach(async () => {
  services = createTestServices({
    events: [EVENT],
    settings: { showDetails: true },
  });
  calendar = services.deviceCalendar;
  calendar.access = 'granted';
  await synchronize();
});

test('stores the id of the created item', () => {
  expect(getStartDates()).toEqual([START]);
  expect(getLinks()).toMatchObject([
    { calendarEventId: '1', eventId: 'event-1' },
  ]);
});

test('moves the item with its event', async () => {
  await saveEvent(MOVED_EVENT);

  expect(getStartDates()).toEqual([MOVED_START]);
});

test('keeps the wall-clock time after a zone change', async () => {
  services.clock.setTimeZone('America/New_York');
  await synchronize();

  expect(getStartDates()).toEqual(['2027-01-22T19:00:00.000Z']);
});

test('removes the item and the link of a deleted event', async () => {
  await dispatchAndSynchronize(saveChanges(deleteEvents(['event-1'])));

  expect(getStartDates()).toEqual([]);
  expect(getLinks()).toEqual([]);
});

test('clears the link and the flag of an item removed outside', async () => {
  calendar.items.clear();
  await returnToForeground();

  expect(getLinks()).toEqual([]);
  expect(readStoredRow(services, 'events').items[0].addToCalendar).toBe(false);
  expect(getStartDates()).toEqual([]);
});

test('restores the date of an item moved outside', async () => {
  calendar.items.get('1').startInstant = 0;
  await returnToForeground();

  expect(getStartDates()).toEqual([START]);
});

test('updates an item whose event id was erased outside', async () => {
  calendar.items.get('1').eventId = null;
  await saveEvent(MOVED_EVENT);

  expect(getStartDates()).toEqual([MOVED_START]);
});

test('links the existing item when the links row was lost', async () => {
  getRuntime(services).stop();
  seedRows(services, { calendarLinks: { items: [] } });
  await synchronize();

  expect(getStartDates()).toEqual([START]);
  expect(getLinks()).toMatchObject([{ calendarEventId: '1' }]);
});

describe('after a restore gave the stored id to an unrelated item', () => {
  beforeEach(() => {
    calendar.items.set('90', calendar.items.get('1'));
    calendar.items.set('1', UNRELATED_ITEM);
  });

  test('links the item under its new id', async () => {
    await returnToForeground();

    expect(getLinks()).toMatchObject([{ calendarEventId: '90' }]);
    expect(calendar.items.get('1')).toBe(UNRELATED_ITEM);
  });

  test('removes only the item of the deleted event', async () => {
    await dispatchAndSynchronize(saveChanges(deleteEvents(['event-1'])));

    expect([...calendar.items.values()]).toEqual([UNRELATED_ITEM]);
  });
});

describe('when calendar calls reject', () => {
  beforeEach(async () => {
    calendar.failsCalls = true;
    await saveEvent(MOVED_EVENT);
  });

  test('keeps the link and reports the stale item', () => {
    expect(getLinks()).toHaveLength(1);
    expect(getStatus().isOutOfDate).toBe(true);
  });

  test('retries on the next clock tick', async () => {
    calendar.failsCalls = false;
    services.clock.advance(60_000);
    await synchronize();

    expect(getStartDates()).toEqual([MOVED_START]);
    expect(getStatus().isOutOfDate).toBe(false);
  });
});

describe('Delete all data', () => {
  test.each([
    [true, []],
    [false, [START]],
  ])(
    'with removeCalendarItems %s leaves the items %j',
    async (removeCalendarItems, expected) => {
      await dispatchAndSynchronize(deleteAllData({ removeCalendarItems }));

      expect(getStartDates()).toEqual(expected);
      expect(getLinks()).toEqual([]);
    },
  );

  test('erases the title of a link that waits for permission', async () => {
    calendar.access = 'denied';
    await dispatchAndSynchronize(deleteAllData({ removeCalendarItems: true }));

    expect(getLinks()).toMatchObject([{ calendarEventId: '1', title: '' }]);
  });
});
