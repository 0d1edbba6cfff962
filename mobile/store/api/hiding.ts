import { call } from '@job-scouting/contract/calls';
import { api } from './base';

const repeatable = { extraOptions: { repeatable: true } } as const;

const hidingApi = api.injectEndpoints({
  endpoints: (build) => ({
    hiddenFrom: build.query({
      ...call('GET /me/hidden-from'),
      providesTags: ['hiddenFrom', 'profile', 'blocks', 'disclosures'],
    }),
    profileCheck: build.query({
      ...call('POST /me/profile/check'),
      providesTags: ['hiddenFrom'],
      keepUnusedDataFor: 0,
    }),
    hideProfile: build.mutation({
      ...call('POST /me/profile/hide'),
      ...repeatable,
      invalidatesTags: ['profile'],
    }),
    addHiddenName: build.mutation({
      ...call('POST /me/hidden-from'),
      ...repeatable,
      invalidatesTags: ['hiddenFrom'],
    }),
    removeHiddenName: build.mutation({
      ...call('DELETE /me/hidden-from/:id'),
      invalidatesTags: ['hiddenFrom'],
    }),
    answerWorkplace: build.mutation({
      ...call('POST /me/workplace'),
      ...repeatable,
      invalidatesTags: ['hiddenFrom', 'profile'],
    }),
  }),
});

export const {
  useHiddenFromQuery,
  useProfileCheckQuery,
  useHideProfileMutation,
  useAddHiddenNameMutation,
  useRemoveHiddenNameMutation,
  useAnswerWorkplaceMutation,
} = hidingApi;
