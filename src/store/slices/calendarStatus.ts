import { createSlice } from '@reduxjs/toolkit';

export const calendarStatusSlice = createSlice({
  initialState: {},
  name: 'calendarStatus',
  reducers: {},
});
