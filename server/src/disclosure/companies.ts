import { companies } from '../db/companies';

/** What anyone signed in may see of a company. */
export const companySummaryColumns = {
  id: companies.id,
  name: companies.name,
  industry: companies.industry,
  area: companies.area,
  logoId: companies.logoId,
  verified: companies.verified,
};

export const companyColumns = {
  ...companySummaryColumns,
  description: companies.description,
  culture: companies.culture,
};

export function withLogoUrl<Row extends { logoId: string | null }>(publicUrl: string, row: Row) {
  return { ...row, logoUrl: row.logoId && `${publicUrl}/logos/${row.logoId}` };
}
