import { createSelector } from '@reduxjs/toolkit';

import {
  buildWidgetSnapshot,
  findCurrentEntry,
} from '@/domain/widgets/buildWidgetSnapshot';
import type { WidgetInput } from '@/domain/widgets/widgetContent';

import {
  selectCallsByDate,
  selectEvents,
  selectHoursProgress,
  selectIsPro,
  selectNow,
  selectPendingTests,
  selectUses24HourClock,
} from '../selectors';
import type { RootState } from '../types';

/** Changes only with the profile fields that a widget shows. */
const selectWidgetProfile = createSelector(
  [
    (state: RootState) => state.profile.callWeekdaysChanges,
    (state: RootState) => state.profile.createdAt,
    (state: RootState) => state.profile.endDate,
    (state: RootState) => state.profile.startDate,
  ],
  (callWeekdaysChanges, createdAt, endDate, startDate) => ({
    callWeekdaysChanges,
    createdAt,
    endDate,
    startDate,
  }),
);

export const selectWidgetInput = createSelector(
  [
    selectCallsByDate,
    selectEvents,
    (state: RootState) => selectHoursProgress(state).done,
    (state: RootState) => selectHoursProgress(state).required,
    selectIsPro,
    selectPendingTests,
    selectWidgetProfile,
    (state: RootState) => state.settings.showDetails,
    selectUses24HourClock,
  ],
  (
    callsByDate,
    events,
    done,
    required,
    isPro,
    pendingTests,
    profile,
    showDetails,
    uses24HourClock,
  ): WidgetInput => ({
    callsByDate,
    events,
    hours: { done, required },
    isPro,
    pendingTests,
    profile,
    showDetails,
    uses24HourClock,
  }),
);

export const selectWidgetSnapshot = createSelector(
  [selectWidgetInput, selectNow],
  buildWidgetSnapshot,
);

export const selectCurrentWidgetEntry = createSelector(
  [selectWidgetSnapshot, selectNow],
  findCurrentEntry,
);
