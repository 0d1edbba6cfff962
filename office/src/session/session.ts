import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** In session storage, so an operator's powers leave the computer when the tab closes. */
export const TOKEN_KEY = 'office.token';

export const session = createSlice({
  name: 'session',
  initialState: () => ({ token: sessionStorage.getItem(TOKEN_KEY), ended: false }),
  reducers: {
    signedIn: (_state, { payload: token }: PayloadAction<string>) => ({ token, ended: false }),
    signedOut: () => ({ token: null, ended: false }),
    /** The server no longer takes the token. */
    sessionEnded: () => ({ token: null, ended: true }),
  },
  selectors: { selectToken: (state) => state.token, selectEnded: (state) => state.ended },
});

export const { signedIn, signedOut, sessionEnded } = session.actions;
export const { selectToken, selectEnded } = session.selectors;
