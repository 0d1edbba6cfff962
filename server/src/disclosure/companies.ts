import { sql } from 'drizzle-orm';
import { companies } from '../db/companies';

/** What anyone signed in may see of a company. */
export const companySummaryColumns = {
  id: companies.id,
  name: companies.name,
  industry: companies.industry,
  area: companies.area,
  logoId: companies.logoId,
  verified: sql<boolean>`${companies.verified} and ${companies.listed}`.as('is_verified'),
  gone: sql<boolean>`not ${companies.listed}`.as('is_gone'),
};

export const companyColumns = {
  ...companySummaryColumns,
  description: companies.description,
  culture: companies.culture,
};

/** Adds to the row itself, since copying each row of a list is slow. */
export function withLogoUrl<Row extends { logoId: string | null }>(publicUrl: string, row: Row) {
  return Object.assign(row, { logoUrl: row.logoId && `${publicUrl}/logos/${row.logoId}` });
}
