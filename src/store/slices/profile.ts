import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_PROFILE, type Profile } from '@/domain/records/profile';

import { resetAllData } from '../actions';

export const profileSlice = createSlice({
  extraReducers: (builder) =>
    builder.addCase(resetAllData, () => EMPTY_PROFILE),
  initialState: EMPTY_PROFILE,
  name: 'profile',
  reducers: {
    updateProfile(state, { payload }: PayloadAction<Partial<Profile>>) {
      Object.assign(state, payload);
    },
  },
});

export const { updateProfile } = profileSlice.actions;
