import type { CompanyEvent, EventQuery } from '@job-scouting/contract/events';
import { id, instantInput, type PageQuery } from '@job-scouting/contract/fields';
import { and, asc, desc, eq, gt, gte, isNotNull, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { isOneOf } from '../db/columns';
import { companies } from '../db/companies';
import { bookings, events } from '../db/events';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import type { Actor } from '../platform/actors';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { readCursor, rowsToFetch, toPage } from '../platform/paging';

const startOrder = z.tuple([instantInput, id]);

export const holdsSeat = ne(bookings.status, 'cancelled');

export function isUpcoming(now: string) {
  return and(isOneOf(events.status, ['published']), gt(events.endsAt, now));
}

function selectEvents({ db }: Context, actor: Actor) {
  return db
    .select({ event: events, company: companySummaryColumns, ticket: bookings })
    .from(events)
    .innerJoin(companies, eq(companies.id, events.companyId))
    .leftJoin(bookings, and(eq(bookings.eventId, events.id), eq(bookings.seekerId, actor.userId), holdsSeat));
}

type Row = Awaited<ReturnType<typeof selectEvents>>[number];

function present(context: Context, actor: Actor, { event, company, ticket }: Row): CompanyEvent {
  return {
    ...event,
    company: withLogoUrl(context.publicUrl, company),
    status: event.status === 'published' && event.endsAt <= context.now() ? 'ended' : event.status,
    onlineUrl: ticket || actor.companyId === event.companyId ? event.onlineUrl : null,
    seatsLeft: event.capacity - event.bookedCount,
    myTicket: ticket,
  };
}

export async function readEvent(context: Context, actor: Actor, eventId: string): Promise<CompanyEvent> {
  const allowed = or(
    eq(events.wasPublished, true),
    actor.companyId ? eq(events.companyId, actor.companyId) : undefined,
  );
  const [row] = await selectEvents(context, actor).where(and(eq(events.id, eventId), allowed));
  return present(context, actor, found(row));
}

async function pageByStart(
  context: Context,
  actor: Actor,
  query: PageQuery,
  which: SQL | undefined,
  direction = asc,
) {
  const after = readCursor(query.cursor, startOrder);
  const beyond = sql.raw(direction === asc ? '>' : '<');
  const rows = await selectEvents(context, actor)
    .where(
      and(
        which,
        after &&
          sql`(${events.startsAt}, ${events.id}) ${beyond} (${after[0]}::timestamptz, ${after[1]}::uuid)`,
      ),
    )
    .orderBy(direction(events.startsAt), direction(events.id))
    .limit(rowsToFetch(query));
  return toPage(
    rows,
    query,
    ({ event }) => [event.startsAt, event.id],
    (row) => ({ ...present(context, actor, row), booking: row.ticket }),
  );
}

export function listEvents(context: Context, actor: Actor, query: EventQuery) {
  return pageByStart(
    context,
    actor,
    query,
    and(
      isUpcoming(context.now()),
      query.mode && eq(events.mode, query.mode),
      query.from ? gte(events.startsAt, query.from) : undefined,
      query.to ? lte(events.startsAt, query.to) : undefined,
      query.companyId ? eq(events.companyId, query.companyId) : undefined,
    ),
  );
}

export function listOwnEvents(context: Context, actor: Actor & { companyId: string }, query: PageQuery) {
  return pageByStart(context, actor, query, eq(events.companyId, actor.companyId), desc);
}

export async function listBookings(context: Context, actor: Actor, query: PageQuery) {
  const page = await pageByStart(
    context,
    actor,
    query,
    and(isUpcoming(context.now()), isNotNull(bookings.id)),
  );
  return { ...page, items: page.items.map((event) => ({ ...found(event.booking), event })) };
}
