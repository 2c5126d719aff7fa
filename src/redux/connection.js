import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: { connectionChanged: (state, { payload }) => ({ online: payload }) },
});

export const { connectionChanged } = slice.actions;
export const selectOnline = (state) => state.connection.online;
export default slice.reducer;
