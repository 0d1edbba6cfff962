import type {
  Booking,
  CompanyEvent,
  EventInput,
  EventQuery,
  Ticket,
  TicketQuery,
} from '@job-scouting/contract/events';
import type { Page } from '@job-scouting/contract/fields';
import { api, paged, path, post, put, remove, type Cursor, type Filters } from './base';

type TicketSearch = Filters<TicketQuery> & { eventId: string };

const invalidatesTags = ['events'] as const;

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery<Page<CompanyEvent>, Filters<EventQuery>, Cursor>(
      paged('/events', ['events']),
    ),
    event: build.query<CompanyEvent, string>({
      query: (id) => path`/events/${id}`,
      providesTags: ['events'],
    }),
    bookings: build.infiniteQuery<Page<Booking>, void, Cursor>(paged('/me/bookings', ['events'])),
    bookEvent: build.mutation<Booking, string>({
      query: (id) => post(path`/events/${id}/book`),
      invalidatesTags,
    }),
    cancelBooking: build.mutation<Booking, string>({
      query: (eventId) => remove(path`/events/${eventId}/book`),
      invalidatesTags,
    }),
    companyEvents: build.infiniteQuery<Page<CompanyEvent>, void, Cursor>(
      paged('/company/events', ['events']),
    ),
    /** Without an id, creates a draft. */
    saveEvent: build.mutation<CompanyEvent, { id?: string; input: EventInput }>({
      query: ({ id, input }) => (id ? put(path`/events/${id}`, input) : post('/events', input)),
      invalidatesTags,
    }),
    publishEvent: build.mutation<CompanyEvent, string>({
      query: (id) => post(path`/events/${id}/publish`),
      invalidatesTags,
    }),
    cancelEvent: build.mutation<CompanyEvent, string>({
      query: (id) => post(path`/events/${id}/cancel`),
      invalidatesTags,
    }),
    attendees: build.infiniteQuery<Page<Ticket>, TicketSearch, Cursor>(
      paged<TicketSearch>(
        ({ eventId, q }) => path`/events/${eventId}/bookings` + (q ? path`?q=${q}` : ''),
        ['events'],
      ),
    ),
    markAttended: build.mutation<Ticket, { id: string; attended: boolean }>({
      query: ({ id, attended }) => (attended ? post : remove)(path`/bookings/${id}/attend`),
      invalidatesTags,
    }),
  }),
});

export const {
  useEventsInfiniteQuery,
  useEventQuery,
  useBookingsInfiniteQuery,
  useBookEventMutation,
  useCancelBookingMutation,
  useCompanyEventsInfiniteQuery,
  useSaveEventMutation,
  usePublishEventMutation,
  useCancelEventMutation,
  useAttendeesInfiniteQuery,
  useMarkAttendedMutation,
} = eventsApi;
