import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarAccess } from '@/services/DeviceCalendar';

interface CalendarStatus {
  /** Null until the calendar is first needed. */
  access: CalendarAccess | null;
  /** The last synchronization left a change unwritten. */
  isOutOfDate: boolean;
}

const initialState: CalendarStatus = { access: null, isOutOfDate: false };

export const calendarStatusSlice = createSlice({
  initialState,
  name: 'calendarStatus',
  reducers: {
    updateCalendarStatus(
      state,
      { payload }: PayloadAction<Partial<CalendarStatus>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const { updateCalendarStatus } = calendarStatusSlice.actions;
