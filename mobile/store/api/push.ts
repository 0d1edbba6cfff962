import { call } from '@job-scouting/contract/calls';
import { api } from './base';

const pushApi = api.injectEndpoints({
  endpoints: (build) => ({
    reminders: build.query({
      ...call('GET /push/reminders'),
      providesTags: ['events', 'scouts', 'interviews', 'hiring', 'me'],
      extraOptions: { offScreen: true, ageless: true },
    }),
  }),
});

export const { useRemindersQuery } = pushApi;
