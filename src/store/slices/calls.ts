import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  CallsByDate,
  ColorCall,
  PendingTest,
} from '@/domain/records/call';
import type { LocalDate } from '@/domain/time/localDate';
import { getTime, type LocalTime } from '@/domain/time/localDateTime';

import { resetAllData } from '../actions';

/** One row, so that an outcome and the end of its pending test are one write. */
interface CallsState {
  byDate: CallsByDate;
  lastDueTime: LocalTime | null;
  pendingTests: PendingTest[];
}

const initialState: CallsState = {
  byDate: {},
  lastDueTime: null,
  pendingTests: [],
};

function removeCall(state: CallsState, date: LocalDate): void {
  Reflect.deleteProperty(state.byDate, date);
}

function removePendingTest(state: CallsState, callDate: LocalDate): void {
  const index = state.pendingTests.findIndex(
    (pendingTest) => pendingTest.callDate === callDate,
  );
  if (index !== -1) {
    state.pendingTests.splice(index, 1);
  }
}

export const callsSlice = createSlice({
  extraReducers: (builder) => builder.addCase(resetAllData, () => initialState),
  initialState,
  name: 'calls',
  reducers: {
    deleteCall(state, { payload: date }: PayloadAction<LocalDate>) {
      removeCall(state, date);
    },
    deletePendingTest(state, { payload: callDate }: PayloadAction<LocalDate>) {
      removePendingTest(state, callDate);
    },
    saveCall(state, { payload: call }: PayloadAction<ColorCall>) {
      const createdAt = state.byDate[call.date]?.createdAt ?? call.createdAt;
      state.byDate[call.date] = { ...call, createdAt };
      removePendingTest(state, call.date);
    },
    savePendingTest(state, { payload }: PayloadAction<PendingTest>) {
      removeCall(state, payload.callDate);
      removePendingTest(state, payload.callDate);
      state.pendingTests.push(payload);
      state.pendingTests.sort((left, right) =>
        left.dueAt < right.dueAt ? -1 : 1,
      );
      state.lastDueTime = getTime(payload.dueAt);
    },
  },
});

export const { deleteCall, deletePendingTest, saveCall, savePendingTest } =
  callsSlice.actions;
