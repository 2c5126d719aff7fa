import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'settings',
  initialState: { language: 'device', tourSeen: false },
  reducers: { settingsChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { settingsChanged } = slice.actions;
export default slice.reducer;
