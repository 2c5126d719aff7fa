import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'syncStatus',
  initialState: { running: false, problem: null },
  reducers: { syncStatusChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { syncStatusChanged } = slice.actions;
export default slice.reducer;
