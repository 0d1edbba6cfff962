import type { Booking, CompanyEvent, EventQuery } from '@job-scouting/contract/events';
import { id, instantInput, type PageQuery } from '@job-scouting/contract/fields';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  isNotNull,
  lte,
  ne,
  or,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import * as z from 'zod';
import { isOneOf } from '../db/columns';
import { companies } from '../db/companies';
import { bookings, events } from '../db/events';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import type { Actor, Recruiter } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { limitParam, opaqueParam, param, prepared, type Db } from '../platform/database/queries';
import { found } from '../platform/errors';
import { readCursor, rowsToFetch, toPage } from '../platform/http/paging';

const startOrder = z.tuple([instantInput, id]);

export const holdsSeat = ne(bookings.status, 'cancelled');

export const isPublished = isOneOf(events.status, ['published']);

export function isUpcoming(now: SQLWrapper | string) {
  return and(isPublished, gt(events.endsAt, now));
}

function selectEvents(db: Db) {
  const { wasPublished, ...event } = getTableColumns(events);
  const { id, ticketCode, status, createdAt } = bookings;
  return db
    .select({ event, company: companySummaryColumns, ticket: { id, ticketCode, status, createdAt } })
    .from(events)
    .innerJoin(companies, eq(companies.id, events.companyId))
    .leftJoin(
      bookings,
      and(eq(bookings.eventId, events.id), eq(bookings.seekerId, param('userId')), holdsSeat),
    );
}

type Row = Awaited<ReturnType<typeof selectEvents>>[number];

function present(
  { publicUrl }: Context,
  actor: Actor,
  now: string,
  { event, company, ticket }: Row,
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
  return present(context, actor, context.now(), found(row));
}

/** Each takes the parameter of its own name. */
const FILTERS = {
  upcomingAt: isUpcoming(opaqueParam('upcomingAt', 'timestamptz')),
  mode: eq(events.mode, param('mode')),
  from: gte(events.startsAt, param('from')),
  to: lte(events.startsAt, param('to')),
  companyId: eq(events.companyId, param('companyId')),
  booked: isNotNull(bookings.id),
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
  query: PageQuery & Partial<Record<Filter, string | true>> & { latestFirst?: true },
  toItem: (event: CompanyEvent, ticket: Row['ticket']) => Item,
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
    (row) => toItem(present(context, actor, now, row), row.ticket),
  );
}

export function listEvents(context: Context, actor: Actor, query: EventQuery) {
  return pageByStart(context, actor, { upcomingAt: context.now(), ...query }, (event) => event);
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
