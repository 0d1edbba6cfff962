import { call } from '@job-scouting/contract/calls';
import { api } from './base';

const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    home: build.query({
      ...call('GET /me/home'),
      providesTags: ['scouts', 'favorites', 'events', 'company', 'blocks'],
    }),
    dashboard: build.query({
      ...call('GET /company/dashboard'),
      providesTags: ['scouts', 'events', 'company'],
    }),
  }),
});

export const { useHomeQuery, useDashboardQuery } = homeApi;
