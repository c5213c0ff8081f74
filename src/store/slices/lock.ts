import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '@/domain/lock/lockTimeout';
import type { PromptFailure, PromptResult } from '@/services/Authenticator';

import { resetAllData } from '../actions';

interface LockState {
  /** The start of the lock timeout. Null unless the app is in background. */
  backgroundedAt: Timestamp | null;
  failure: PromptFailure | null;
  hasPasscode: boolean;
  /** The lock opened without a prompt because the device has no passcode. */
  isBypassNoticeShown: boolean;
  openPromptCount: number;
  /** `checking` lasts until both copies of the setting have been read. */
  status: 'checking' | 'locked' | 'unlocked';
}

const initialState: LockState = {
  backgroundedAt: null,
  failure: null,
  hasPasscode: true,
  isBypassNoticeShown: false,
  openPromptCount: 0,
  status: 'checking',
};

export const lockSlice = createSlice({
  extraReducers: (builder) =>
    builder.addCase(resetAllData, (state) => {
      state.isBypassNoticeShown = false;
    }),
  initialState,
  name: 'lock',
  reducers: {
    bypassLock(state) {
      state.isBypassNoticeShown = true;
      state.status = 'unlocked';
    },
    closePrompt(
      state,
      { payload }: PayloadAction<{ closedAt: Timestamp; result: PromptResult }>,
    ) {
      state.openPromptCount -= 1;
      if (payload.result === 'success') {
        state.status = 'unlocked';
        // Time on Android's passcode screen must not count toward the timeout.
        state.backgroundedAt &&= payload.closedAt;
      } else {
        state.failure = payload.result;
      }
    },
    dismissBypassNotice(state) {
      state.isBypassNoticeShown = false;
    },
    openPrompt(state) {
      state.failure = null;
      state.openPromptCount += 1;
    },
    setBackgroundedAt(state, { payload }: PayloadAction<Timestamp | null>) {
      state.backgroundedAt = payload;
    },
    setHasPasscode(state, { payload }: PayloadAction<boolean>) {
      state.hasPasscode = payload;
      state.isBypassNoticeShown &&= !payload;
    },
    setLockStatus(state, { payload }: PayloadAction<'locked' | 'unlocked'>) {
      state.failure = null;
      state.status = payload;
    },
  },
});

export const {
  bypassLock,
  closePrompt,
  dismissBypassNotice,
  openPrompt,
  setBackgroundedAt,
  setHasPasscode,
  setLockStatus,
} = lockSlice.actions;
