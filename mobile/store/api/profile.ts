import type { OwnCard, Profile, ProfileInput } from '@job-scouting/contract/profiles';
import { api, put, remove, upload } from './base';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query<Profile, void>({ query: () => '/me/profile', providesTags: ['profile'] }),
    ownCard: build.query<OwnCard, void>({ query: () => '/me/card', providesTags: ['profile'] }),
    saveProfile: build.mutation<Profile, ProfileInput>({
      query: (input) => put('/me/profile', input),
      extraOptions: { quiet: ['CONTACT_IN_PROFILE'] },
      invalidatesTags: ['profile'],
    }),
    /** Takes the picked image's local address. */
    uploadPhoto: build.mutation<Profile, string>({
      query: (uri) => upload('/me/photo', uri),
      invalidatesTags: ['profile'],
    }),
    removePhoto: build.mutation<Profile, void>({
      query: () => remove('/me/photo'),
      invalidatesTags: ['profile'],
    }),
  }),
});

export const {
  useProfileQuery,
  useOwnCardQuery,
  useSaveProfileMutation,
  useUploadPhotoMutation,
  useRemovePhotoMutation,
} = profileApi;
