import { createSelector } from '@reduxjs/toolkit';

import { getCallWeekdays } from '@/domain/calls/callDays';
import { findNextDeadline, getUpcomingEvents } from '@/domain/events/upcoming';
import { sumHours, type HoursProgress } from '@/domain/progress/hours';
import { getCategoryBalances } from '@/domain/progress/payments';
import { getTermProgress } from '@/domain/progress/term';
import type {
  CallsByDate,
  ColorCall,
  PendingTest,
} from '@/domain/records/call';
import type { Condition } from '@/domain/records/condition';
import type { EventRecord } from '@/domain/records/event';
import type { Payment } from '@/domain/records/payment';
import type { Profile } from '@/domain/records/profile';
import type { ServiceEntry } from '@/domain/records/serviceEntry';
import type { Settings } from '@/domain/records/settings';
import type { Clock } from '@/domain/time/clock';
import type { LocalDate, Weekday } from '@/domain/time/localDate';
import { getDate, type LocalDateTime } from '@/domain/time/localDateTime';

import type { RootState } from './types';

export const selectClock = (state: RootState): Clock => state.clock;
export const selectNow = (state: RootState): LocalDateTime => state.clock.now;
export const selectToday = (state: RootState): LocalDate =>
  getDate(state.clock.now);
export const selectUses24HourClock = (state: RootState): boolean =>
  state.clock.uses24HourClock;

export const selectProfile = (state: RootState): Profile => state.profile;
export const selectSettings = (state: RootState): Settings => state.settings;
export const selectConditions = (state: RootState): Condition[] =>
  state.conditions.items;
export const selectCallsByDate = (state: RootState): CallsByDate =>
  state.calls.byDate;
export const selectPendingTests = (state: RootState): PendingTest[] =>
  state.calls.pendingTests;
export const selectCall = (
  state: RootState,
  date: LocalDate,
): ColorCall | undefined => state.calls.byDate[date];
export const selectPendingTest = (
  state: RootState,
  date: LocalDate,
): PendingTest | undefined =>
  state.calls.pendingTests.find(({ callDate }) => callDate === date);
export const selectEvents = (state: RootState): EventRecord[] =>
  state.events.items;
export const selectServiceEntries = (state: RootState): ServiceEntry[] =>
  state.serviceEntries.items;
export const selectPayments = (state: RootState): Payment[] =>
  state.payments.items;

export const selectIsFirstRun = (state: RootState): boolean =>
  state.profile.createdAt === null;
export const selectIsPro = (state: RootState): boolean =>
  state.settings.proEntitlement !== 'none';

export const selectCallWeekdays = (state: RootState): readonly Weekday[] =>
  getCallWeekdays(state.profile.callWeekdaysChanges, selectToday(state));

export const selectUpcomingEvents = createSelector(
  [selectEvents, selectNow],
  getUpcomingEvents,
);

export const selectNextDeadline = createSelector(
  [selectEvents, selectPendingTests, selectNow],
  findNextDeadline,
);

export const selectTermProgress = createSelector(
  [selectProfile, selectToday],
  getTermProgress,
);

export const selectHoursProgress = createSelector(
  [selectServiceEntries, selectProfile],
  (entries, profile): HoursProgress => ({
    done: sumHours(entries),
    required: profile.requiredServiceHours,
  }),
);

export const selectCategoryBalances = createSelector(
  [selectPayments, selectProfile],
  (payments, profile) => getCategoryBalances(payments, profile.owedCents),
);
