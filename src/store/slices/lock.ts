import { createSlice } from '@reduxjs/toolkit';

export const lockSlice = createSlice({
  initialState: {},
  name: 'lock',
  reducers: {},
});
