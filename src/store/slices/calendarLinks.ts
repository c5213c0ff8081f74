import { createSlice } from '@reduxjs/toolkit';

import type { CalendarLink } from '@/domain/records/calendarLink';

import { resetAllData } from '../actions';

const initialState: { items: CalendarLink[] } = { items: [] };

export const calendarLinksSlice = createSlice({
  extraReducers: (builder) =>
    // The calendar listener removes the item of each link that has no event.
    builder.addCase(resetAllData, (state, { payload }) =>
      payload.removeCalendarItems ? state : initialState,
    ),
  initialState,
  name: 'calendarLinks',
  reducers: {},
});
