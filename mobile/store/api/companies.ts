import { call, pagedCall } from '@job-scouting/contract/calls';
import { api } from './base';

export const companiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    companies: build.infiniteQuery({ ...pagedCall('GET /companies'), providesTags: ['company', 'blocks'] }),
    company: build.query({
      ...call('GET /companies/:id'),
      providesTags: ['company', 'blocks', 'favorites', 'positions', 'profile', 'hiddenFrom'],
    }),
  }),
});

export const { useCompaniesInfiniteQuery, useCompanyQuery } = companiesApi;
