import { createSelector } from '@reduxjs/toolkit';

import { findLastOccurrenceIds } from '@/domain/events/series';
import { getUnansweredEvents } from '@/domain/events/unanswered';

import { selectEvents, selectNow } from './selectors';

export const selectUnansweredEvents = createSelector(
  [selectEvents, selectNow],
  getUnansweredEvents,
);

export const selectEventsAwaitingDate = createSelector(
  [selectEvents],
  (events) => events.filter((event) => event.awaitsNewDate),
);

export const selectLastOccurrenceIds = createSelector(
  [selectEvents],
  findLastOccurrenceIds,
);
