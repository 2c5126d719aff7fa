import { createSlice } from '@reduxjs/toolkit';

const initialState = { running: false, progress: null, problem: null };

const slice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStatusChanged: (state, { payload }) => ({ ...state, ...payload }),
    syncStatusCleared: () => initialState,
  },
});

export const { syncStatusChanged, syncStatusCleared } = slice.actions;
export default slice.reducer;
