import { call } from '@job-scouting/contract/calls';
import { api, upload } from './base';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query({
      ...call('GET /me/profile'),
      providesTags: ['profile'],
      extraOptions: { ageless: true },
    }),
    ownCard: build.query({ ...call('GET /me/card'), providesTags: ['profile'] }),
    saveProfile: build.mutation({
      ...call('PUT /me/profile'),
      extraOptions: { quiet: ['CONTACT_IN_PROFILE'] },
      invalidatesTags: ['profile'],
    }),
    uploadPhoto: build.mutation({
      ...upload('PUT /me/photo'),
      invalidatesTags: ['profile'],
      // So that the photo is there when "Photo saved" is, also on a slow line.
      async onQueryStarted(_file, { dispatch, queryFulfilled }): Promise<void> {
        const saved = await queryFulfilled.catch(() => undefined);
        if (saved) dispatch(profileApi.util.updateQueryData('profile', undefined, () => saved.data));
      },
    }),
    removePhoto: build.mutation({ ...call('DELETE /me/photo'), invalidatesTags: ['profile'] }),
  }),
});

export const {
  useProfileQuery,
  useOwnCardQuery,
  useSaveProfileMutation,
  useUploadPhotoMutation,
  useRemovePhotoMutation,
} = profileApi;
