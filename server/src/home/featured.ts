import { and, eq, gt, not, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { events } from '../db/events';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { hasBlocked } from '../disclosure/gate';
import { isPublished } from '../events/reading';
import type { Context } from '../platform/context';
import { limitParam, opaqueParam, param, prepared, type Db } from '../platform/database/queries';

const canBeFeatured = and(
  companies.verified,
  companies.listed,
  not(hasBlocked(param('seekerId'), companies.id)),
);
const isAhead = and(isPublished, gt(events.startsAt, opaqueParam('now', 'timestamptz')));

const nextEventId = (db: Db) =>
  db
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.companyId, companies.id), isAhead))
    .orderBy(events.startsAt, events.id)
    .limit(1);

/** Walks the events from the soonest, and so stops early however many companies there are. */
const withSoonestEvents = prepared((db) => {
  const host = db
    .select(companyColumns)
    .from(companies)
    .where(and(eq(companies.id, events.companyId), canBeFeatured, eq(events.id, nextEventId(db))))
    .limit(1)
    .as('host');
  return db
    .select(host._.selectedFields)
    .from(events)
    .crossJoinLateral(host)
    .where(isAhead)
    .orderBy(events.startsAt, events.id)
    .limit(limitParam);
});

const withoutEvents = prepared((db) =>
  db
    .select(companyColumns)
    .from(companies)
    .where(and(canBeFeatured, sql`${nextEventId(db)} is null`))
    .orderBy(companies.ordinal)
    .limit(limitParam),
);

export async function featuredCompanies({ db, now, publicUrl }: Context, seekerId: string, count: number) {
  const values = { seekerId, now: now() };
  const rows = await withSoonestEvents(db).execute({ ...values, limit: count });
  if (rows.length < count)
    rows.push(...(await withoutEvents(db).execute({ ...values, limit: count - rows.length })));
  return rows.map((row) => withLogoUrl(publicUrl, row));
}
