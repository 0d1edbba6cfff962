import type { Page } from '@job-scouting/contract/fields';
import type { SeekerQuery, SeekerResult, SkillSuggestions } from '@job-scouting/contract/search';
import type { Topic } from '@job-scouting/contract/socket';
import { api, paged, path, type Cursor, type Filters } from './base';

// Verifying a company changes how much of each card it gets.
const CARD_TOPICS: Topic[] = ['seekers', 'favorites', 'scouts', 'company'];

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    seekers: build.infiniteQuery<Page<SeekerResult>, Filters<SeekerQuery>, Cursor>(
      paged('/seekers', CARD_TOPICS),
    ),
    seeker: build.query<SeekerResult, string>({
      query: (publicCode) => path`/seekers/${publicCode}`,
      providesTags: CARD_TOPICS,
    }),
    skills: build.query<SkillSuggestions, string>({ query: (q) => ({ url: '/skills', params: { q } }) }),
  }),
});

export const { useSeekersInfiniteQuery, useSeekerQuery, useSkillsQuery } = searchApi;
