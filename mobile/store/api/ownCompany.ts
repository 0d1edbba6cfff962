import { call } from '@job-scouting/contract/calls';
import { api, upload } from './base';

const ownCompanyApi = api.injectEndpoints({
  endpoints: (build) => ({
    ownCompany: build.query({
      ...call('GET /company'),
      providesTags: ['company'],
      extraOptions: { ageless: true },
    }),
    saveCompany: build.mutation({ ...call('PUT /company'), invalidatesTags: ['company'] }),
    uploadLogo: build.mutation({ ...upload('PUT /company/logo'), invalidatesTags: ['company'] }),
    removeLogo: build.mutation({ ...call('DELETE /company/logo'), invalidatesTags: ['company'] }),
  }),
});

export const { useOwnCompanyQuery, useSaveCompanyMutation, useUploadLogoMutation, useRemoveLogoMutation } =
  ownCompanyApi;
