import type { RoleChoiceInput, SignedIn, SignInInput, User } from '@job-scouting/contract/accounts';
import type { Counts } from '@job-scouting/contract/home';
import { TOPICS } from '@job-scouting/contract/socket';
import type { Dispatch } from '@reduxjs/toolkit';
import { userLoaded } from '../session';
import { api, post } from './base';

/** The session's user decides which screens exist, so every reply that holds one updates it. */
async function keepUser(_: unknown, call: { dispatch: Dispatch; queryFulfilled: Promise<{ data: User }> }) {
  const reply = await call.queryFulfilled.catch(() => null);
  if (reply) call.dispatch(userLoaded(reply.data));
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    exchangeCode: build.mutation<SignedIn, SignInInput>({
      query: (input) => post('/auth/social', input),
      extraOptions: { quiet: true },
    }),
    me: build.query<User, void>({ query: () => '/me', providesTags: ['me'], onQueryStarted: keepUser }),
    counts: build.query<Counts, void>({ query: () => '/me/counts', providesTags: TOPICS }),
    chooseRole: build.mutation<User, RoleChoiceInput>({
      query: (choice) => post('/me/role', choice),
      onQueryStarted: keepUser,
      invalidatesTags: TOPICS,
    }),
    requestDeletion: build.mutation<User, void>({
      query: () => post('/me/deletion'),
      onQueryStarted: keepUser,
      invalidatesTags: TOPICS,
    }),
  }),
});

export const { useMeQuery, useCountsQuery, useChooseRoleMutation, useRequestDeletionMutation } = accountApi;
