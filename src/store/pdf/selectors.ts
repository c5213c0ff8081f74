import { createSelector } from '@reduxjs/toolkit';

import { getPresetRanges } from '@/domain/summary/dateRange';
import { findFirstRecordDate } from '@/domain/summary/entries';

import {
  selectCallsByDate,
  selectConditions,
  selectEvents,
  selectPayments,
  selectPendingTests,
  selectProfile,
  selectServiceEntries,
  selectToday,
} from '../selectors';

export const selectSummaryRecords = createSelector(
  [
    selectCallsByDate,
    selectConditions,
    selectEvents,
    selectPayments,
    selectPendingTests,
    selectProfile,
    selectServiceEntries,
  ],
  (
    callsByDate,
    conditions,
    events,
    payments,
    pendingTests,
    profile,
    serviceEntries,
  ) => ({
    callsByDate,
    conditions,
    events,
    payments,
    pendingTests,
    profile,
    serviceEntries,
  }),
);

export const selectPresetRanges = createSelector(
  [selectSummaryRecords, selectToday],
  (records, today) => {
    const { endDate, startDate } = records.profile;
    return getPresetRanges(
      { endDate, startDate: startDate ?? findFirstRecordDate(records) },
      today,
    );
  },
);
