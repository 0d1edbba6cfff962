import type { CompanyEvent } from '@job-scouting/contract/events';
import { and, eq, getTableColumns, gt, ne, or, type SQLWrapper } from 'drizzle-orm';
import { isOneOf } from '../db/columns';
import { companies } from '../db/companies';
import { bookings, events } from '../db/events';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import type { Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { param, prepared, type Db } from '../platform/database/queries';
import { found } from '../platform/errors';

export const holdsSeat = ne(bookings.status, 'cancelled');

export const isPublished = isOneOf(events.status, ['published']);

export function isUpcoming(now: SQLWrapper | string) {
  return and(isPublished, gt(events.endsAt, now));
}

export function selectEvents(db: Db) {
  const { wasPublished, revision, ...event } = getTableColumns(events);
  const { id, ticketCode, status, createdAt } = bookings;
  // Looked up for each event. With a plain join, the planner would hash and sort them all for one page.
  const host = db.select().from(companies).where(eq(companies.id, events.companyId)).limit(1).as('companies');
  return db
    .select({ event, company: companySummaryColumns, ticket: { id, ticketCode, status, createdAt } })
    .from(events)
    .crossJoinLateral(host)
    .leftJoin(
      bookings,
      and(eq(bookings.eventId, events.id), eq(bookings.seekerId, param('userId')), holdsSeat),
    );
}

export type EventWithTicket = Awaited<ReturnType<typeof selectEvents>>[number];

export function presentEvent(
  { publicUrl }: Context,
  actor: Actor,
  now: string,
  { event, company, ticket }: EventWithTicket,
): CompanyEvent {
  return Object.assign(event, {
    company: withLogoUrl(publicUrl, company),
    status: event.status === 'published' && event.endsAt <= now ? 'ended' : event.status,
    onlineUrl: ticket || actor.companyId === event.companyId ? event.onlineUrl : null,
    seatsLeft: event.capacity - event.bookedCount,
    myTicket: ticket,
  });
}

const eventById = prepared((db) =>
  selectEvents(db).where(
    and(eq(events.id, param('eventId')), or(events.wasPublished, eq(events.companyId, param('companyId')))),
  ),
);

export async function readEvent(context: Context, actor: Actor, eventId: string): Promise<CompanyEvent> {
  const [row] = await eventById(context.db).execute({
    eventId,
    userId: actor.userId,
    companyId: actor.companyId,
  });
  return presentEvent(context, actor, context.now(), found(row));
}
