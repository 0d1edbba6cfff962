import type { PageQuery } from '@job-scouting/contract/fields';
import { matchKey } from '@job-scouting/contract/text';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { companies } from '../db/companies';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { hasBlocked } from '../disclosure/gate';
import type { Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { ordinalKey, readCursor, rowsToFetch, toPage } from '../platform/http/paging';

/** The columns that a list can be sorted by, each with what a cursor may hold for it. */
const SORT_KEYS = {
  nameKey: z.string().refine((key) => !key.includes('\0')),
  verified: z.boolean(),
};

type Search = PageQuery & { q?: string; industry?: string; area?: string; verified?: boolean };

function matching({ q, industry, area, verified }: Search): SQL | undefined {
  return and(
    eq(companies.listed, true),
    q ? sql`strpos(${companies.nameKey}, ${matchKey(q)}) > 0` : undefined,
    industry ? eq(companies.industry, industry) : undefined,
    area ? eq(companies.area, area) : undefined,
    verified === undefined ? undefined : eq(companies.verified, verified),
  );
}

export async function listCompanies(
  context: Context,
  actor: Actor,
  search: Search,
  sortKey: keyof typeof SORT_KEYS,
) {
  const after = readCursor(search.cursor, z.tuple([SORT_KEYS[sortKey], ordinalKey]));
  const rows = await context.db
    .select({
      ...getTableColumns(companies),
      ...companyColumns,
      blocked: hasBlocked(actor.userId, companies.id),
    })
    .from(companies)
    .where(
      and(
        matching(search),
        after && sql`(${companies[sortKey]}, ${companies.ordinal}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(companies[sortKey], companies.ordinal)
    .limit(rowsToFetch(search));
  return toPage(
    rows,
    search,
    (row) => [row[sortKey], row.ordinal],
    (row) => withLogoUrl(context.publicUrl, row),
  );
}
