import type { StateFromReducersMapObject } from '@reduxjs/toolkit';

import { billingSlice } from './slices/billing';
import { calendarStatusSlice } from './slices/calendarStatus';
import { clockSlice } from './slices/clock';
import { lockSlice } from './slices/lock';
import { reminderStatusSlice } from './slices/reminderStatus';
import { sessionSlice } from './slices/session';
import { storageSlice } from './slices/storage';

/** The slices that are not stored. */
export const transientReducers = {
  billing: billingSlice.reducer,
  calendarStatus: calendarStatusSlice.reducer,
  clock: clockSlice.reducer,
  lock: lockSlice.reducer,
  reminderStatus: reminderStatusSlice.reducer,
  session: sessionSlice.reducer,
  storage: storageSlice.reducer,
};

export type TransientState = StateFromReducersMapObject<
  typeof transientReducers
>;
