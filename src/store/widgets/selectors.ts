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
  selectProfile,
  selectUses24HourClock,
} from '../selectors';
import type { RootState } from '../types';

export const selectWidgetInput = createSelector(
  [
    selectCallsByDate,
    selectEvents,
    selectHoursProgress,
    selectIsPro,
    selectPendingTests,
    selectProfile,
    (state: RootState): boolean => state.settings.showDetails,
    selectUses24HourClock,
  ],
  (
    callsByDate,
    events,
    hours,
    isPro,
    pendingTests,
    profile,
    showDetails,
    uses24HourClock,
  ): WidgetInput => ({
    callsByDate,
    events,
    hours,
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
