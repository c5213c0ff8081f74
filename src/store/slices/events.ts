import type { EventRecord } from '@/domain/records/event';

import { createSortedListSlice } from './createSortedListSlice';

export const eventsSlice = createSortedListSlice<EventRecord>(
  'events',
  (event) => event.startsAt,
);

export const { deleteItems: deleteEvents, saveItems: saveEvents } =
  eventsSlice.actions;
