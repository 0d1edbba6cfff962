import { booking, event, eventInput, eventQuery, newEventInput, ticket, ticketQuery } from '../events';
import { idParams, pageOf, pageQuery } from '../fields';
import type { Declarations } from './declaration';

export const eventEndpoints = {
  'GET /events': { summary: 'Upcoming events', access: 'party', query: eventQuery, reply: pageOf(event) },
  'GET /events/:id': { summary: 'One event', access: 'party', params: idParams, reply: event },
  'POST /events/:id/book': { summary: 'Book a seat', access: 'seeker', params: idParams, reply: booking },
  'DELETE /events/:id/book': {
    summary: 'Give up a seat',
    access: 'seeker',
    params: idParams,
    reply: booking,
  },
  'GET /me/bookings': {
    summary: 'Seats that you hold',
    access: 'seeker',
    query: pageQuery,
    reply: pageOf(booking),
  },
  'GET /company/events': {
    summary: "Your company's events",
    access: 'recruiter',
    query: pageQuery,
    reply: pageOf(event),
  },
  'POST /events': { summary: 'Draft an event', access: 'recruiter', body: newEventInput, reply: event },
  'PUT /events/:id': {
    summary: 'Edit an event',
    access: 'recruiter',
    params: idParams,
    body: eventInput,
    reply: event,
  },
  'DELETE /events/:id': {
    summary: 'Delete a draft',
    access: 'recruiter',
    params: idParams,
    reply: 'nothing',
  },
  'POST /events/:id/publish': {
    summary: 'Publish an event',
    access: 'recruiter',
    params: idParams,
    reply: event,
  },
  'POST /events/:id/cancel': {
    summary: 'Cancel an event and its bookings',
    access: 'recruiter',
    params: idParams,
    reply: event,
  },
  'GET /events/:id/bookings': {
    summary: 'Attendees, as ticket codes',
    access: 'recruiter',
    params: idParams,
    query: ticketQuery,
    reply: pageOf(ticket),
  },
  'POST /bookings/:id/attend': {
    summary: 'Mark a ticket as attended',
    access: 'recruiter',
    params: idParams,
    reply: ticket,
  },
  'DELETE /bookings/:id/attend': {
    summary: 'Take back a mark of attendance',
    access: 'recruiter',
    params: idParams,
    reply: ticket,
  },
} satisfies Declarations;
