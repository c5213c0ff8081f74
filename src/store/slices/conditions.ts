import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Condition } from '@/domain/records/condition';

import { resetAllData } from '../actions';

const initialState: { items: Condition[] } = { items: [] };

export const conditionsSlice = createSlice({
  extraReducers: (builder) => builder.addCase(resetAllData, () => initialState),
  initialState,
  name: 'conditions',
  reducers: {
    deleteCondition(state, { payload: id }: PayloadAction<string>) {
      state.items = state.items.filter((condition) => condition.id !== id);
    },
    moveCondition(
      { items },
      { payload }: PayloadAction<{ id: string; toIndex: number }>,
    ) {
      const fromIndex = items.findIndex(({ id }) => id === payload.id);
      if (fromIndex !== -1) {
        items.splice(payload.toIndex, 0, ...items.splice(fromIndex, 1));
      }
    },
    /** Replaces conditions with a known id and appends the others. */
    saveConditions({ items }, { payload }: PayloadAction<Condition[]>) {
      for (const condition of payload) {
        const index = items.findIndex(({ id }) => id === condition.id);
        items[index === -1 ? items.length : index] = condition;
      }
    },
  },
});

export const { deleteCondition, moveCondition, saveConditions } =
  conditionsSlice.actions;
