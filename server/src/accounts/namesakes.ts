import type { CompanySummary } from '@job-scouting/contract/companies';
import { companyKey } from '@job-scouting/contract/company-names';
import { and, desc, eq } from 'drizzle-orm';
import { companies } from '../db/companies';
import { companySummaryColumns, withLogoUrl } from '../disclosure/companies';
import type { Context } from '../platform/context';

const MOST_SHOWN = 3;

export async function findNamesakes({ db, publicUrl }: Context, name: string): Promise<CompanySummary[]> {
  const rows = await db
    .select(companySummaryColumns)
    .from(companies)
    .where(and(eq(companies.nameKey, companyKey(name)), eq(companies.listed, true)))
    .orderBy(desc(companies.verified), companies.ordinal)
    .limit(MOST_SHOWN);
  return rows.map((row) => withLogoUrl(publicUrl, row));
}
