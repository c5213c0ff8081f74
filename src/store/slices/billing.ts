import { createSlice } from '@reduxjs/toolkit';

export const billingSlice = createSlice({
  initialState: {},
  name: 'billing',
  reducers: {},
});
