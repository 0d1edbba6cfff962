import { call } from '@job-scouting/contract/calls';
import { one } from '@job-scouting/contract/changes';
import { api } from './base';
import { download } from './download';

const answer = { invalidatesTags: ['interviews'], extraOptions: { repeatable: true } } as const;

const interviewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    interviews: build.query({
      ...call('GET /scouts/:id/interviews'),
      providesTags: ['interviews'],
      extraOptions: { ageless: true },
    }),
    nextInterviews: build.query({
      ...call('GET /me/next-interviews'),
      providesTags: (reply) => [
        'interviews',
        ...(reply?.items.map(({ scoutId }) => one('scouts', scoutId)) ?? []),
      ],
    }),
    proposeInterview: build.mutation({
      ...call('POST /scouts/:id/interviews'),
      invalidatesTags: ['interviews'],
    }),
    chooseSlot: build.mutation({ ...call('POST /interviews/:id/choose'), ...answer }),
    cancelInterview: build.mutation({ ...call('POST /interviews/:id/cancel'), ...answer }),
    interviewCalendar: build.mutation(download('GET /interviews/:id/calendar')),
    eventCalendar: build.mutation(download('GET /events/:id/calendar')),
  }),
});

export const {
  useInterviewsQuery,
  useNextInterviewsQuery,
  useProposeInterviewMutation,
  useChooseSlotMutation,
  useCancelInterviewMutation,
  useInterviewCalendarMutation,
  useEventCalendarMutation,
} = interviewsApi;
