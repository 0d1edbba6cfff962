import { call, pagedCall } from '@job-scouting/contract/calls';
import { one } from '@job-scouting/contract/changes';
import { api } from './base';

const providesTags = ['events'] as const;
const invalidatesTags = providesTags;

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery({ ...pagedCall('GET /events'), providesTags: ['events', 'blocks'] }),
    event: build.query({
      ...call('GET /events/:id'),
      providesTags: (event) => (event ? [one('events', event.id)] : providesTags),
    }),
    bookings: build.infiniteQuery({ ...pagedCall('GET /me/bookings'), providesTags }),
    bookEvent: build.mutation({
      ...call('POST /events/:id/book'),
      extraOptions: { quiet: ['ALREADY_BOOKED'], repeatable: true },
      // The ticket takes the button's place at once, before a second tap can land on it.
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const event = (await queryFulfilled.catch(() => null))?.data.event;
        if (event) dispatch(eventsApi.util.updateQueryData('event', event.id, () => event));
      },
      invalidatesTags,
    }),
    cancelBooking: build.mutation({ ...call('DELETE /events/:id/book'), invalidatesTags }),
    companyEvents: build.infiniteQuery({ ...pagedCall('GET /company/events'), providesTags }),
    createEvent: build.mutation({ ...call('POST /events'), invalidatesTags }),
    editEvent: build.mutation({ ...call('PUT /events/:id'), invalidatesTags }),
    publishEvent: build.mutation({
      ...call('POST /events/:id/publish'),
      extraOptions: { repeatable: true },
      invalidatesTags,
    }),
    deleteDraft: build.mutation({ ...call('DELETE /events/:id'), invalidatesTags }),
    cancelEvent: build.mutation({
      ...call('POST /events/:id/cancel'),
      extraOptions: { repeatable: true },
      invalidatesTags,
    }),
    attendees: build.infiniteQuery({ ...pagedCall('GET /events/:id/bookings'), providesTags }),
    markAttended: build.mutation({
      ...call('POST /bookings/:id/attend'),
      extraOptions: { repeatable: true },
      invalidatesTags,
    }),
    unmarkAttended: build.mutation({ ...call('DELETE /bookings/:id/attend'), invalidatesTags }),
  }),
});

export const {
  useEventsInfiniteQuery,
  useEventQuery,
  useBookingsInfiniteQuery,
  useBookEventMutation,
  useCancelBookingMutation,
  useCompanyEventsInfiniteQuery,
  useCreateEventMutation,
  useEditEventMutation,
  usePublishEventMutation,
  useDeleteDraftMutation,
  useCancelEventMutation,
  useAttendeesInfiniteQuery,
  useMarkAttendedMutation,
  useUnmarkAttendedMutation,
} = eventsApi;
