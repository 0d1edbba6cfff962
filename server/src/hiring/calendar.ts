import type { CalendarQuery } from '@job-scouting/contract/interviews';
import { MINUTE, shift } from '@job-scouting/contract/time';
import { and, eq, isNotNull } from 'drizzle-orm';
import ical, { ICalEventClass, ICalEventStatus } from 'ical-generator';
import { bookings, events } from '../db/events';
import { readEvent } from '../events/reading';
import type { Actor } from '../platform/access/actors';
import { sha256 } from '../platform/access/secrets';
import type { Context } from '../platform/context';
import { found, refusal } from '../platform/errors';
import type { Download } from '../platform/http/routes';
import { readScout } from '../scouts/reading';
import { findInterview } from './interview-lists';

interface Entry {
  id: string;
  start: string;
  end: string;
  /** A calendar replaces its entry only with one of a higher number. */
  sequence: number;
  cancelled: boolean;
  details: { summary: string; description: string; location: string | null; url: string | null };
}

/** Without details, nothing in the file, its name or its UID leads to a company or to this service. */
function calendarFile(context: Context, actor: Actor, query: CalendarQuery, entry: Entry): Download {
  const { id, start, end, sequence, cancelled, details } = entry;
  const isSeeker = actor.role === 'seeker';
  const url = details.url && new URL(details.url).href;
  const calendar = ical({ prodId: '//Calendar//Appointment//EN' });
  calendar.createEvent({
    id: sha256(`${id}:${actor.userId}`),
    stamp: context.now(),
    start,
    end,
    sequence,
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    class: isSeeker ? ICalEventClass.PRIVATE : null,
    ...((query.details ?? !isSeeker)
      ? { ...details, url, location: details.location ?? url }
      : { summary: 'Appointment' }),
  });
  return { name: 'appointment.ics', content: `${calendar.toString()}\r\n` };
}

/** A company's entry names the seeker by code, since a name in a calendar could not be taken back. */
export async function interviewCalendar(context: Context, actor: Actor, id: string, query: CalendarQuery) {
  const { scoutId, status, startsAt, minutes, place, onlineUrl } = await findInterview(context, actor, id);
  if (!startsAt) throw refusal(status === 'cancelled' ? 'INTERVIEW_CANCELLED' : 'INTERVIEW_UNCONFIRMED');
  const { position, company, seeker } = await readScout(context, actor, scoutId);
  const other = actor.companyId ? seeker?.publicCode : company.name;
  const cancelled = status === 'cancelled';
  return calendarFile(context, actor, query, {
    id,
    start: startsAt,
    end: shift(startsAt, minutes * MINUTE),
    sequence: Number(cancelled),
    cancelled,
    details: {
      summary: other ? `Interview with ${other}` : 'Interview',
      description: position,
      location: place,
      url: onlineUrl,
    },
  });
}

/** A guest whose seat has gone still gets the file, which then cancels their entry. */
export async function eventCalendar(context: Context, actor: Actor, id: string, query: CalendarQuery) {
  const { db } = context;
  const [row] = await db
    .select({ revision: events.revision, bookedAt: bookings.createdAt })
    .from(events)
    .leftJoin(bookings, and(eq(bookings.eventId, id), eq(bookings.seekerId, actor.userId)))
    .where(
      and(
        eq(events.id, id),
        actor.companyId ? eq(events.companyId, actor.companyId) : isNotNull(bookings.id),
      ),
    );
  const { revision, bookedAt } = found(row);
  const event = await readEvent(context, actor, id);
  const cancelled = event.status === 'cancelled' || !(actor.companyId || event.myTicket);
  return calendarFile(context, actor, query, {
    // A new booking is a new entry, since a calendar would keep the cancelled one.
    id: `${id}:${bookedAt}`,
    start: event.startsAt,
    end: event.endsAt,
    sequence: revision + Number(cancelled),
    cancelled,
    details: {
      summary: event.title,
      description: event.company.name,
      location: event.place,
      url: event.onlineUrl,
    },
  });
}
