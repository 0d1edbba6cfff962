import { id, instantInput, type PageQuery } from '@job-scouting/contract/fields';
import { LIMITS } from '@job-scouting/contract/limits';
import type { CompanyFile, OperatorCompanyQuery } from '@job-scouting/contract/moderation/subjects';
import { and, count, desc, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import * as z from 'zod';
import { nameMatches } from '../companies/listing';
import { companies } from '../db/companies';
import { events } from '../db/events';
import { formerNames } from '../db/former-names';
import { blocks } from '../db/profiles';
import { scouts } from '../db/scouts';
import { withLogoUrl } from '../disclosure/companies';
import type { Context } from '../platform/context';
import { found, only } from '../platform/errors';
import { ordinalKey, readCursor, rowsToFetch, toPage } from '../platform/http/paging';

function matching({ q, verified, suspended }: OperatorCompanyQuery) {
  return and(
    q ? nameMatches(q) : or(companies.listed, isNotNull(companies.suspendedAt)),
    verified === undefined ? undefined : eq(companies.verified, verified),
    suspended === undefined ? undefined : (suspended ? isNotNull : isNull)(companies.suspendedAt),
  );
}

export async function listForOperators({ db, publicUrl }: Context, query: OperatorCompanyQuery) {
  const after = readCursor(query.cursor, z.tuple([z.boolean(), ordinalKey]));
  const rows = await db
    .select()
    .from(companies)
    .where(
      and(
        matching(query),
        after && sql`(${companies.verified}, ${companies.ordinal}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(companies.verified, companies.ordinal)
    .limit(rowsToFetch(query));
  return toPage(
    rows,
    query,
    (row) => [row.verified, row.ordinal],
    (row) => withLogoUrl(publicUrl, row),
  );
}

export async function readCompanyFile({ db, publicUrl }: Context, companyId: string): Promise<CompanyFile> {
  const company = found((await db.select().from(companies).where(eq(companies.id, companyId)))[0]);
  const scoutCounts = await db
    .select({
      scoutsSent: count(),
      scoutsAccepted: sql<number>`count(*) filter (where ${eq(scouts.status, 'accepted')})::int`,
      scoutsDeclined: sql<number>`count(*) filter (where ${eq(scouts.status, 'declined')})::int`,
    })
    .from(scouts)
    .where(eq(scouts.companyId, companyId));
  return {
    ...withLogoUrl(publicUrl, company),
    ...only(scoutCounts),
    blocks: await db.$count(blocks, eq(blocks.companyId, companyId)),
    formerNames: await db
      .select()
      .from(formerNames)
      .where(eq(formerNames.companyId, companyId))
      .orderBy(desc(formerNames.ordinal))
      .limit(LIMITS.largestPage),
  };
}

/** A draft stays the company's own business. */
export async function listPublishedEvents({ db }: Context, companyId: string, query: PageQuery) {
  const before = readCursor(query.cursor, z.tuple([instantInput, id]));
  const rows = await db
    .select()
    .from(events)
    .where(
      and(
        eq(events.companyId, companyId),
        events.wasPublished,
        before && sql`(${events.startsAt}, ${events.id}) < (${before[0]}::timestamptz, ${before[1]}::uuid)`,
      ),
    )
    .orderBy(desc(events.startsAt), desc(events.id))
    .limit(rowsToFetch(query));
  return toPage(
    rows,
    query,
    (row) => [row.startsAt, row.id],
    (row) => row,
  );
}
