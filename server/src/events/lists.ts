import type { Booking, CompanyEvent, EventQuery } from '@job-scouting/contract/events';
import { id, instantInput, type PageQuery } from '@job-scouting/contract/fields';
import { LIMITS } from '@job-scouting/contract/limits';
import { and, asc, desc, eq, gt, isNotNull, lte, not, or, sql } from 'drizzle-orm';
import * as z from 'zod';
import { companies } from '../db/companies';
import { bookings, events } from '../db/events';
import { hasBlocked } from '../disclosure/gate';
import type { Actor, Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { limitParam, opaqueParam, param, prepared } from '../platform/database/queries';
import { found } from '../platform/errors';
import { readCursor, rowsToFetch, toPage } from '../platform/http/paging';
import { isUpcoming, presentEvent, selectEvents, type EventWithTicket } from './reading';

const ON_HOME_FROM_ONE_COMPANY = 2;

const startOrder = z.tuple([instantInput, id]);

const upcomingAt = opaqueParam('upcomingAt', 'timestamptz');
const isBooked = isNotNull(bookings.id);

const isAmongHostsSoonest = (count: number) => sql`${events.id} in (
  select soonest.id from ${events} as soonest
  where soonest.company_id = ${events.companyId} and soonest.status = 'published' and soonest.ends_at > ${upcomingAt}
  order by soonest.starts_at, soonest.id limit ${sql.raw(String(count))})`;

/** A company that lost its verification keeps its events, but the lists offer no more than it could publish now. */
const isOffered = and(
  not(hasBlocked(param('userId'), events.companyId)),
  or(companies.verified, isAmongHostsSoonest(LIMITS.unverifiedEvents)),
);

/** Each takes the parameter of its own name. */
const FILTERS = {
  upcomingAt: isUpcoming(upcomingAt),
  mode: eq(events.mode, param('mode')),
  from: gt(events.endsAt, param('from')),
  to: lte(events.startsAt, param('to')),
  companyId: eq(events.companyId, param('companyId')),
  booked: isBooked,
  offered: or(isBooked, isOffered),
  onHome: and(companies.verified, isAmongHostsSoonest(ON_HOME_FROM_ONE_COMPANY)),
};
type Filter = keyof typeof FILTERS;

interface PageShape {
  filters: Filter[];
  latestFirst: boolean;
  continued: boolean;
}

const eventPage = prepared((db, { filters, latestFirst, continued }: PageShape) => {
  const direction = latestFirst ? desc : asc;
  const pastCursor = sql`(${events.startsAt}, ${events.id}) ${sql.raw(latestFirst ? '<' : '>')}
    (${param('lastStart')}::timestamptz, ${param('lastId')}::uuid)`;
  return selectEvents(db)
    .where(and(...filters.map((name) => FILTERS[name]), continued ? pastCursor : undefined))
    .orderBy(direction(events.startsAt), direction(events.id))
    .limit(limitParam);
});

async function pageByStart<Item>(
  context: Context,
  actor: Actor,
  query: PageQuery & Partial<Record<Filter, string | boolean>> & { latestFirst?: true },
  toItem: (event: CompanyEvent, ticket: EventWithTicket['ticket']) => Item,
) {
  const [lastStart, lastId] = readCursor(query.cursor, startOrder) ?? [];
  const rows = await eventPage(context.db, {
    filters: (Object.keys(FILTERS) as Filter[]).filter((name) => query[name]),
    latestFirst: query.latestFirst ?? false,
    continued: lastId !== undefined,
  }).execute({ userId: actor.userId, lastStart, lastId, ...query, limit: rowsToFetch(query) });
  const now = context.now();
  return toPage(
    rows,
    query,
    ({ event }) => [event.startsAt, event.id],
    (row) => toItem(presentEvent(context, actor, now, row), row.ticket),
  );
}

export function listEvents(context: Context, actor: Actor, query: EventQuery) {
  const offered = !query.companyId || query.companyId !== actor.companyId;
  return pageByStart(context, actor, { upcomingAt: context.now(), offered, ...query }, (event) => event);
}

export async function eventsForHome(context: Context, actor: Actor, limit: number) {
  const query = { upcomingAt: context.now(), offered: true, onHome: true, limit };
  return (await pageByStart(context, actor, query, (event) => event)).items;
}

export function listOwnEvents(context: Context, actor: Recruiter, query: PageQuery) {
  return pageByStart(
    context,
    actor,
    { ...query, companyId: actor.companyId, latestFirst: true },
    (event) => event,
  );
}

export function listBookings(context: Context, actor: Actor, query: PageQuery) {
  return pageByStart(
    context,
    actor,
    { ...query, upcomingAt: context.now(), booked: true },
    (event, ticket): Booking => ({ ...found(ticket), eventId: event.id, seekerId: actor.userId, event }),
  );
}
