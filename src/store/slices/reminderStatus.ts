import { createSlice } from '@reduxjs/toolkit';

export const reminderStatusSlice = createSlice({
  initialState: {},
  name: 'reminderStatus',
  reducers: {},
});
