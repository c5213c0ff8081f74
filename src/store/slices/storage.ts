import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RowName } from '../persistence/rows';

export type LoadState =
  | { status: 'loaded' | 'loading' | 'newerVersion' }
  | {
      /** Empty when the storage as a whole failed, not particular rows. */
      rowNames: RowName[];
      status: 'unreadable';
    };

export type WriteError = 'rowTooLarge' | 'writeFailed';

interface StorageState {
  failedLoadCount: number;
  loadState: LoadState;
  writeError: WriteError | null;
}

const initialState: StorageState = {
  failedLoadCount: 0,
  loadState: { status: 'loading' },
  writeError: null,
};

export const storageSlice = createSlice({
  initialState,
  name: 'storage',
  reducers: {
    setLoadState(state, { payload }: PayloadAction<LoadState>) {
      state.loadState = payload;
      if (payload.status === 'unreadable') {
        state.failedLoadCount += 1;
      }
    },
    setWriteError(state, { payload }: PayloadAction<WriteError | null>) {
      state.writeError = payload;
    },
  },
});

export const { setLoadState, setWriteError } = storageSlice.actions;
