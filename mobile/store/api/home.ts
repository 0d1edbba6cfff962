import type { Dashboard, SeekerHome } from '@job-scouting/contract/home';
import { api } from './base';

const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    home: build.query<SeekerHome, void>({
      query: () => '/me/home',
      providesTags: ['scouts', 'favorites', 'events', 'company', 'blocks'],
    }),
    dashboard: build.query<Dashboard, void>({
      query: () => '/company/dashboard',
      providesTags: ['scouts', 'events', 'company'],
    }),
  }),
});

export const { useHomeQuery, useDashboardQuery } = homeApi;
