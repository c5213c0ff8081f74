import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScheduledNotification } from '@/domain/records/scheduledNotification';

import { resetAllData } from '../actions';

const initialState: { items: ScheduledNotification[] } = { items: [] };

export const scheduledNotificationsSlice = createSlice({
  extraReducers: (builder) => builder.addCase(resetAllData, () => initialState),
  initialState,
  name: 'scheduledNotifications',
  reducers: {
    setScheduledNotifications(
      state,
      { payload }: PayloadAction<ScheduledNotification[]>,
    ) {
      state.items = payload;
    },
  },
});

export const { setScheduledNotifications } =
  scheduledNotificationsSlice.actions;
