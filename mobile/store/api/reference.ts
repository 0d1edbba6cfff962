import { call } from '@job-scouting/contract/calls';
import { api } from './base';

const REFERENCE = { providesTags: ['reference'], extraOptions: { ageless: true } } as const;

export const referenceApi = api.injectEndpoints({
  endpoints: (build) => ({
    catalog: build.query({ ...call('GET /catalog'), ...REFERENCE }),
    about: build.query({ ...call('GET /about'), ...REFERENCE }),
    providers: build.query({ ...call('GET /auth/providers'), ...REFERENCE }),
  }),
});

export const { useCatalogQuery, useAboutQuery, useProvidersQuery } = referenceApi;
