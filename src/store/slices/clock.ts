import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Clock } from '@/domain/time/clock';

/** Replaced by a real reading before the first render. */
const initialState: Clock = {
  now: '1970-01-01T00:00',
  timeZone: 'UTC',
  uses24HourClock: false,
};

export const clockSlice = createSlice({
  initialState,
  name: 'clock',
  reducers: {
    setClock(state, { payload }: PayloadAction<Clock>) {
      Object.assign(state, payload);
    },
  },
});

export const { setClock } = clockSlice.actions;
