import { call } from '@job-scouting/contract/calls';
import { api } from './base';

const referenceApi = api.injectEndpoints({
  endpoints: (build) => ({
    catalog: build.query({ ...call('GET /catalog'), providesTags: ['reference'] }),
    about: build.query({ ...call('GET /about'), providesTags: ['reference'] }),
    providers: build.query({ ...call('GET /auth/providers'), providesTags: ['reference'] }),
  }),
});

export const { useCatalogQuery, useAboutQuery, useProvidersQuery } = referenceApi;
