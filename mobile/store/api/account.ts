import { call } from '@job-scouting/contract/calls';
import type { User } from '@job-scouting/contract/accounts';
import { one, TOPICS } from '@job-scouting/contract/changes';
import type { Dispatch } from '@reduxjs/toolkit';
import { userLoaded } from '../session';
import { api } from './base';

/** The session's user decides which screens exist, so every reply that holds one updates it. */
async function keepUser<Input>(
  _: Input,
  request: { dispatch: Dispatch; queryFulfilled: Promise<{ data: User }> },
) {
  const reply = await request.queryFulfilled.catch(() => null);
  if (reply) request.dispatch(userLoaded(reply.data));
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    exchangeCode: build.mutation({ ...call('POST /auth/social'), extraOptions: { quiet: true } }),
    me: build.query({
      ...call('GET /me'),
      providesTags: ['me'],
      extraOptions: { ageless: true, offScreen: true },
      onQueryStarted: keepUser,
    }),
    counts: build.query({
      ...call('GET /me/counts'),
      // A company's unread messages come as patches, so no single scout's change moves its counts.
      providesTags: (_counts, _error, _input, caller) =>
        caller?.side === 'company'
          ? ['inbox', one('scouts', 'LIST')]
          : ['inbox', 'scouts', 'favorites', 'events'],
    }),
    chooseRole: build.mutation({
      ...call('POST /me/role'),
      onQueryStarted: keepUser,
      invalidatesTags: TOPICS,
    }),
    namesakes: build.query({ ...call('GET /namesakes'), keepUnusedDataFor: 0 }),
    endSessions: build.mutation(call('POST /auth/sign-out')),
    requestDeletion: build.mutation({
      ...call('POST /me/deletion'),
      extraOptions: { repeatable: true },
      onQueryStarted: keepUser,
      invalidatesTags: TOPICS,
    }),
  }),
});

export const {
  useMeQuery,
  useCountsQuery,
  useChooseRoleMutation,
  useLazyNamesakesQuery,
  useEndSessionsMutation,
  useRequestDeletionMutation,
} = accountApi;
