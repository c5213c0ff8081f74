import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { CalendarLink } from '@/domain/records/calendarLink';

import { resetAllData } from '../actions';

interface CalendarLinksState {
  items: CalendarLink[];
}

const initialState: CalendarLinksState = { items: [] };

/** Reading through the draft would create one proxy for each link. */
function omitLink(state: CalendarLinksState, eventId: string): CalendarLink[] {
  const { items } = original<unknown>(state) as CalendarLinksState;
  return items.filter((link) => link.eventId !== eventId);
}

export const calendarLinksSlice = createSlice({
  extraReducers: (builder) =>
    // The calendar listener removes the item of each link that has no event.
    // That can wait for permission, so the user's text is erased now.
    builder.addCase(resetAllData, (state, { payload }) => ({
      items: payload.removeCalendarItems
        ? state.items.map((link) => ({ ...link, location: null, title: '' }))
        : [],
    })),
  initialState,
  name: 'calendarLinks',
  reducers: {
    deleteCalendarLink(state, { payload: eventId }: PayloadAction<string>) {
      return { items: omitLink(state, eventId) };
    },
    saveCalendarLink(state, { payload: link }: PayloadAction<CalendarLink>) {
      return { items: [...omitLink(state, link.eventId), link] };
    },
  },
});

export const { deleteCalendarLink, saveCalendarLink } =
  calendarLinksSlice.actions;
