import type { User } from '@job-scouting/contract/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Session {
  token: string;
  user: User;
  /** The role was chosen in this run of the app, so a seeker starts in the Profile editor. */
  isNew?: boolean;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<Session>) => payload,
    userLoaded(session, { payload: user }: PayloadAction<User>) {
      if (session?.user.id !== user.id) return;
      if (!session.user.role && user.role) session.isNew = true;
      session.user = user;
    },
    /** Every slice that holds something of the account empties itself on this. */
    signedOut: () => null,
  },
});

export const { signedIn, userLoaded, signedOut } = sessionSlice.actions;
