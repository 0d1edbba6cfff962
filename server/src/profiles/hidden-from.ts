import type { HiddenFrom, HidingReason } from '@job-scouting/contract/privacy';
import { and, eq, ne, not, or, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { checkedNames, hidings } from '../db/hiding';
import { companyColumns, withLogoUrl } from '../disclosure/companies';
import { keepersOf } from '../disclosure/frozen-cards';
import { hasBlocked } from '../disclosure/gate';
import type { Context } from '../platform/context';
import { readHiddenNames } from './hiding';

/** One word can begin thousands of names. The seeker is hidden from them all; only the list is cut. */
export const MOST_LISTED = 200;

export const isListedAndVerified = and(eq(companies.listed, true), eq(companies.verified, true));

export async function readHiddenFrom(context: Context, seekerId: string): Promise<HiddenFrom> {
  const { db, publicUrl } = context;
  const isOwn = eq(hidings.seekerId, seekerId);
  const isMoreThanBlocked = or(ne(hidings.because, 'namesake'), not(hasBlocked(seekerId, companies.id)));
  const hidden = await db
    // The reasons rank in alphabetical order.
    .select({ company: companyColumns, because: sql<HidingReason>`min(${hidings.because} collate "C")` })
    .from(hidings)
    .innerJoin(checkedNames, eq(checkedNames.nameKey, hidings.nameKey))
    .innerJoin(companies, eq(companies.id, checkedNames.companyId))
    .where(and(isOwn, isListedAndVerified, isMoreThanBlocked))
    .groupBy(companies.id)
    .orderBy(companies.nameKey, companies.ordinal)
    .limit(MOST_LISTED);
  const keepers = await db
    .select(companyColumns)
    .from(companies)
    .where(sql`${companies.id} = any(array(${keepersOf(seekerId, context.now())}))`)
    .orderBy(companies.nameKey, companies.ordinal);
  return {
    names: await readHiddenNames(context, seekerId),
    companies: hidden.map(({ company, because }) => ({ company: withLogoUrl(publicUrl, company), because })),
    everyUnverified: (await db.$count(hidings, isOwn)) > 0,
    keepingCard: keepers.map((company) => withLogoUrl(publicUrl, company)),
  };
}
