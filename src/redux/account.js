import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SERVER } from '../platform/server.js';

const nobody = { user: null, organisations: null, orgId: null };

const slice = createSlice({
  name: 'account',
  initialState: { ...nobody, serverUrl: DEFAULT_SERVER, lastEmail: '', expired: false },
  reducers: {
    signedIn: (state, { payload: { serverUrl, user, organisations, orgId = null } }) => ({
      serverUrl,
      user,
      organisations,
      orgId,
      lastEmail: user.email,
      expired: false,
    }),
    signedOut: (state) => ({ ...state, ...nobody }),
    sessionExpired: (state) => ({
      ...state,
      ...nobody,
      expired: Boolean(state.user) || state.expired,
    }),
    organisationsListed: (state, { payload }) => ({ ...state, organisations: payload }),
    organisationChosen: (state, { payload }) => ({ ...state, orgId: payload }),
  },
});

export const { signedIn, signedOut, sessionExpired, organisationsListed, organisationChosen } =
  slice.actions;
export default slice.reducer;
