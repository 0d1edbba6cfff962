import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** In session storage, so an operator's powers leave the computer when the tab closes. */
export const TOKEN_KEY = 'office.token';

export const session = createSlice({
  name: 'session',
  initialState: () => ({ token: sessionStorage.getItem(TOKEN_KEY) }),
  reducers: {
    signedIn: (_state, { payload: token }: PayloadAction<string>) => ({ token }),
    signedOut: () => ({ token: null }),
  },
  selectors: { selectToken: (state) => state.token },
});

export const { signedIn, signedOut } = session.actions;
export const { selectToken } = session.selectors;
