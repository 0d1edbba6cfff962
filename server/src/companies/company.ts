import type { CompanyInput } from '@job-scouting/contract/companies';
import { companyKey } from '@job-scouting/contract/company-names';
import { eq } from 'drizzle-orm';
import { companies, lockCompany } from '../db/companies';
import { formerNames } from '../db/former-names';
import { withLogoUrl } from '../disclosure/companies';
import { announceToScouted } from '../disclosure/company-threads';
import { spend } from '../platform/access/rate-limits';
import { replaceImage } from '../platform/images/store';
import { changed, rooms } from '../platform/realtime/announcements';
import { requireListed } from '../platform/config/catalog';
import type { Context, Transaction } from '../platform/context';
import { found, only } from '../platform/errors';

export async function createCompany(tx: Transaction, input: CompanyInput): Promise<string> {
  requireListed(tx.catalog.industries, 'company.industry', input.industry);
  requireListed(tx.catalog.areas, 'company.area', input.area);
  const values = { ...input, nameKey: companyKey(input.name), createdAt: tx.now() };
  return only(await tx.db.insert(companies).values(values).returning()).id;
}

export async function updateCompany(
  context: Context,
  id: string,
  values: Partial<typeof companies.$inferInsert>,
) {
  const [row] = await context.db.update(companies).set(values).where(eq(companies.id, id)).returning();
  context.announce(changed(rooms.company(id), 'company'));
  // Its standing decides what it sees of seekers, and their threads show it.
  if ('verified' in values || 'listed' in values) {
    context.announce(changed(rooms.company(id), 'seekers', 'favorites', 'scouts'));
    await announceToScouted(context, id);
  }
  return withLogoUrl(context.publicUrl, found(row));
}

export async function editCompany(tx: Transaction, id: string, input: CompanyInput) {
  const before = only(await lockCompany(tx.db, id));
  requireListed(tx.catalog.industries, 'industry', input.industry, before.industry);
  requireListed(tx.catalog.areas, 'area', input.area, before.area);
  if (input.name === before.name) return updateCompany(tx, id, input);

  await spend(tx, 'renames', id);
  await tx.db.insert(formerNames).values({ companyId: id, name: before.name, renamedAt: tx.now() });
  // The operator vouched for the old name only.
  return updateCompany(tx, id, { ...input, nameKey: companyKey(input.name), verified: false });
}

export async function setLogo(tx: Transaction, id: string, logo: Buffer | null) {
  const { logoId } = found((await lockCompany(tx.db, id))[0]);
  return updateCompany(tx, id, { logoId: await replaceImage(tx, logoId, logo) });
}
