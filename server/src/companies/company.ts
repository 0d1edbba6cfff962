import type { CompanyInput } from '@job-scouting/contract/companies';
import { matchKey } from '@job-scouting/contract/text';
import { eq } from 'drizzle-orm';
import { companies, lockCompany } from '../db/companies';
import { formerNames } from '../db/former-names';
import { withLogoUrl } from '../disclosure/companies';
import { changed, rooms } from '../platform/realtime/announcements';
import { requireListed } from '../platform/config/catalog';
import type { Context, Transaction } from '../platform/context';
import { found, only } from '../platform/errors';

/** Folding can make a name many times longer, and the key must fit an index entry and a cursor. */
const LONGEST_NAME_KEY = 400;

const keyOf = (name: string) => Array.from(matchKey(name)).slice(0, LONGEST_NAME_KEY).join('');

export async function createCompany(tx: Transaction, input: CompanyInput): Promise<string> {
  requireListed(tx.catalog.industries, 'company.industry', input.industry);
  requireListed(tx.catalog.areas, 'company.area', input.area);
  const values = { ...input, nameKey: keyOf(input.name), createdAt: tx.now() };
  return only(await tx.db.insert(companies).values(values).returning()).id;
}

export async function updateCompany(
  context: Context,
  id: string,
  values: Partial<typeof companies.$inferInsert>,
) {
  const [row] = await context.db.update(companies).set(values).where(eq(companies.id, id)).returning();
  context.announce(changed(rooms.company(id), 'company', 'seekers', 'favorites', 'scouts'));
  return withLogoUrl(context.publicUrl, found(row));
}

export async function editCompany(tx: Transaction, id: string, input: CompanyInput) {
  const before = only(await lockCompany(tx.db, id));
  requireListed(tx.catalog.industries, 'industry', input.industry, before.industry);
  requireListed(tx.catalog.areas, 'area', input.area, before.area);
  const renamed = input.name !== before.name;
  if (renamed)
    await tx.db.insert(formerNames).values({ companyId: id, name: before.name, renamedAt: tx.now() });
  // The operator vouched for the old name only.
  const verified = before.verified && !renamed;
  return updateCompany(tx, id, { ...input, nameKey: keyOf(input.name), verified });
}
