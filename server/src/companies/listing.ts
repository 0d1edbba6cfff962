import type { CompanyQuery } from '@job-scouting/contract/companies';
import { companyTerms } from '@job-scouting/contract/company-names';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { companies } from '../db/companies';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { hasBlocked } from '../disclosure/gate';
import type { Actor } from '../platform/access/actors';
import type { Context } from '../platform/context';
import { ordinalKey, readCursor, rowsToFetch, toPage } from '../platform/http/paging';

const nameOrder = z.tuple([z.string().refine((key) => !key.includes('\0')), ordinalKey]);

/** Every typed word is in the name, in any order. The text as typed also counts, for a half-typed "Inc." or "and". */
export function nameMatches(typed: string): SQL | undefined {
  const words = companyTerms(typed).map((term) => sql`strpos(${companies.nameKey}, ${term}) > 0`);
  return or(and(...words), sql`strpos(lower(${companies.name}), lower(${typed})) > 0`);
}

export async function listCompanies(context: Context, actor: Actor, query: CompanyQuery) {
  const { q, industry, area } = query;
  const after = readCursor(query.cursor, nameOrder);
  const rows = await context.db
    .select({
      ...companyColumns,
      nameKey: companies.nameKey,
      ordinal: companies.ordinal,
      blocked: sql<boolean>`${hasBlocked(actor.userId, companies.id)}`,
    })
    .from(companies)
    .where(
      and(
        companies.listed,
        q ? nameMatches(q) : undefined,
        industry ? eq(companies.industry, industry) : undefined,
        area ? eq(companies.area, area) : undefined,
        after && sql`(${companies.nameKey}, ${companies.ordinal}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(companies.nameKey, companies.ordinal)
    .limit(rowsToFetch(query));
  return toPage(
    rows,
    query,
    (row) => [row.nameKey, row.ordinal],
    (row) => withLogoUrl(context.publicUrl, row),
  );
}
