import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppLink } from '@/domain/appLink';

import { resetAllData } from '../actions';

interface SessionState {
  /** Changes on each return to the foreground, for listeners that rerun then. */
  foregroundCount: number;
  /** Waits here until the navigator is mounted. */
  requestedLink: AppLink | null;
  /** Changes on each Delete all data, for listeners that clean up then. */
  resetCount: number;
}

const initialState: SessionState = {
  foregroundCount: 0,
  requestedLink: null,
  resetCount: 0,
};

export const sessionSlice = createSlice({
  extraReducers: (builder) =>
    builder.addCase(resetAllData, (state) => {
      state.resetCount += 1;
    }),
  initialState,
  name: 'session',
  reducers: {
    enterForeground(state) {
      state.foregroundCount += 1;
    },
    setRequestedLink(state, { payload }: PayloadAction<AppLink | null>) {
      state.requestedLink = payload;
    },
  },
});

export const { enterForeground, setRequestedLink } = sessionSlice.actions;
