import { createSelector } from '@reduxjs/toolkit';

import { findFirstFutureIndex } from '@/domain/events/upcoming';
import { countOutcomes } from '@/domain/progress/callCounts';
import { listLoggedDates } from '@/domain/progress/callHistory';
import { getMonthlyTotals } from '@/domain/progress/monthlyTotals';
import {
  countCheckInStreak,
  countTestedStreak,
} from '@/domain/progress/streaks';
import { buildEventTracks } from '@/domain/progress/tracks';
import { getMonth, type LocalMonth } from '@/domain/time/localDate';

import {
  selectCallsByDate,
  selectConditions,
  selectEvents,
  selectNow,
  selectPayments,
  selectPendingTests,
  selectProfile,
  selectServiceEntries,
  selectToday,
} from '../selectors';
import type { RootState } from '../types';

const selectCurrentMonth = (state: RootState): LocalMonth =>
  getMonth(selectToday(state));

/** Unlike the clock, it changes only when an event starts. */
const selectFirstFutureIndex = (state: RootState): number =>
  findFirstFutureIndex(selectEvents(state), selectNow(state));

const selectPastEvents = createSelector(
  [selectEvents, selectFirstFutureIndex],
  (events, index) => events.slice(0, index),
);

const selectFutureEvents = createSelector(
  [selectEvents, selectFirstFutureIndex],
  (events, index) => events.slice(index),
);

export const selectTestedStreak = createSelector(
  [
    selectCallsByDate,
    selectPendingTests,
    (state: RootState) => selectProfile(state).callWeekdaysChanges,
    selectToday,
  ],
  countTestedStreak,
);

export const selectCheckInStreak = createSelector(
  [selectPastEvents],
  countCheckInStreak,
);

export const selectEventTracks = createSelector(
  [selectPastEvents, selectFutureEvents],
  buildEventTracks,
);

export const selectOutcomeCounts = createSelector(
  [selectCallsByDate],
  (callsByDate) => countOutcomes(Object.values(callsByDate)),
);

export const selectLoggedDates = createSelector(
  [selectCallsByDate, selectPendingTests],
  listLoggedDates,
);

export const selectMonthlyTotals = createSelector(
  [selectServiceEntries, selectPayments, selectCurrentMonth],
  getMonthlyTotals,
);

export const selectTrackedConditions = createSelector(
  [selectConditions],
  (conditions) => conditions.filter((condition) => condition.tracked),
);
