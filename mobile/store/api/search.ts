import { call, pagedCall } from '@job-scouting/contract/calls';
import type { Topic } from '@job-scouting/contract/socket';
import { api } from './base';

// Verifying a company changes how much of each card it gets.
const CARD_TOPICS: Topic[] = ['seekers', 'favorites', 'scouts', 'company'];

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    seekers: build.infiniteQuery({ ...pagedCall('GET /seekers'), providesTags: CARD_TOPICS }),
    seeker: build.query({ ...call('GET /seekers/:publicCode'), providesTags: CARD_TOPICS }),
    skills: build.query(call('GET /skills')),
  }),
});

export const { useSeekersInfiniteQuery, useSeekerQuery, useSkillsQuery } = searchApi;
