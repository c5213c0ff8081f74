import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';

import { resetAllData } from '../actions';

export const settingsSlice = createSlice({
  extraReducers: (builder) =>
    // The purchase is not one of the user's records, so it stays.
    builder.addCase(resetAllData, (state) => ({
      ...DEFAULT_SETTINGS,
      entitlementCheckedAt: state.entitlementCheckedAt,
      proEntitlement: state.proEntitlement,
    })),
  initialState: DEFAULT_SETTINGS,
  name: 'settings',
  reducers: {
    updateSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateSettings } = settingsSlice.actions;
