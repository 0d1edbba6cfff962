import * as z from 'zod';
import { clientId } from './client-id';
import { companySummary } from './companies';
import {
  httpsUrlOrEmpty,
  id,
  instant,
  instantInput,
  orNull,
  pageQuery,
  requiredText,
  text,
  typedCode,
  wholeNumber,
} from './fields';
import { LIMITS } from './limits';
import { isTimeZone } from './time';

export const EVENT_KINDS = ['event', 'session'] as const;
export const EVENT_MODES = ['online', 'inPerson'] as const;
export const EVENT_STATUSES = ['draft', 'published', 'cancelled', 'ended'] as const;
export const BOOKING_STATUSES = ['booked', 'cancelled', 'attended'] as const;

export const eventSummary = z.object({ id, title: z.string(), startsAt: instant, timeZone: z.string() });

/** All that a company sees of a booking. */
export const ticket = z.object({ id, ticketCode: z.string(), status: z.enum(BOOKING_STATUSES) });
export type Ticket = z.output<typeof ticket>;

/** `q` is any part of a ticket code. */
export const ticketQuery = pageQuery.extend({ q: typedCode.optional() });
export type TicketQuery = z.output<typeof ticketQuery>;

export const event = eventSummary.extend({
  companyId: id,
  company: companySummary,
  kind: z.enum(EVENT_KINDS),
  mode: z.enum(EVENT_MODES),
  description: z.string(),
  endsAt: instant,
  place: z.string().nullable(),
  /** Only for the host company and for booked seekers. */
  onlineUrl: z.string().nullable(),
  capacity: z.int(),
  bookedCount: z.int(),
  seatsLeft: z.int(),
  status: z.enum(EVENT_STATUSES),
  /** The calling seeker's seat. */
  myTicket: ticket.nullable(),
});
export type CompanyEvent = z.output<typeof event>;

/** For the seeker who made it. */
export const booking = ticket.extend({ eventId: id, seekerId: id, createdAt: instant, event });
export type Booking = z.output<typeof booking>;

/** Runs a check even when other fields are at fault, so that a form marks them all at once. */
const isForm = ({ value }: { value: unknown }) => value instanceof Object;

export const eventInput = z
  .object({
    title: requiredText(LIMITS.title),
    kind: z.enum(EVENT_KINDS),
    mode: z.enum(EVENT_MODES),
    startsAt: instantInput,
    endsAt: instantInput,
    place: orNull(text(LIMITS.place)),
    onlineUrl: orNull(httpsUrlOrEmpty),
    capacity: wholeNumber(1, LIMITS.eventCapacity),
    description: text(LIMITS.description),
    timeZone: text(64).refine(isTimeZone, 'Expected a time zone such as Asia/Tokyo').optional(),
  })
  .refine((input) => input.endsAt > input.startsAt, { path: ['endsAt'], error: 'End after the start' })
  .refine((input) => input.mode !== 'inPerson' || input.place, {
    path: ['place'],
    error: 'Say where it is',
    when: isForm,
  })
  .refine((input) => input.mode !== 'online' || input.onlineUrl, {
    path: ['onlineUrl'],
    error: 'Add the link that guests will join',
    when: isForm,
  });
export type EventInput = z.input<typeof eventInput>;
export type EventValues = z.output<typeof eventInput>;

export const newEventInput = eventInput.safeExtend({ clientId });

/** A time, or a whole day in UTC. */
function dayOrInstant(timeOfDay: string) {
  return z
    .string()
    .transform((value) => (/^\d{4}-\d\d-\d\d$/.test(value) ? `${value}T${timeOfDay}Z` : value))
    .pipe(instantInput);
}

/** Keeps the events that run at any time between `from` and `to`. Soonest first. */
export const eventQuery = pageQuery.extend({
  mode: z.enum(EVENT_MODES).optional(),
  from: dayOrInstant('00:00:00.000').optional(),
  to: dayOrInstant('23:59:59.999').optional(),
  companyId: id.optional(),
});
export type EventQuery = z.output<typeof eventQuery>;
