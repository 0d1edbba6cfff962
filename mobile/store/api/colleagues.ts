import { call, pagedCall } from '@job-scouting/contract/calls';
import { api } from './base';

const colleaguesApi = api.injectEndpoints({
  endpoints: (build) => ({
    members: build.infiniteQuery({ ...pagedCall('GET /company/members'), providesTags: ['members'] }),
    createInvite: build.mutation(call('POST /company/invites')),
    removeMember: build.mutation({
      ...call('DELETE /company/members/:id'),
      invalidatesTags: ['members', 'me'],
    }),
  }),
});

export const { useMembersInfiniteQuery, useCreateInviteMutation, useRemoveMemberMutation } = colleaguesApi;
