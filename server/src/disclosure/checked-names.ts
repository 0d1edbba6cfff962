import { companyKey, namesCompany } from '@job-scouting/contract/company-names';
import { and, eq, ne, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { checkedNames, hidings, hidingTexts } from '../db/hiding';
import { blocks, frozenCards } from '../db/profiles';
import type { Context, Transaction } from '../platform/context';
import { refusal } from '../platform/errors';
import { thawCards } from './frozen-cards';
import { addHidings, hidingsOfBlocks, namesLock } from './hidings';
import { checkedNameIndexOf, mayMatch, nameIndexParams } from './name-index';

interface Named {
  id: string;
  name: string;
}

export function checkedNameRow({ id, name }: Named) {
  return { companyId: id, name, nameKey: companyKey(name), ...checkedNameIndexOf(name) };
}

async function hasVerifiedNamesake({ db }: Context, { id, name }: Named): Promise<boolean> {
  const key = companyKey(name);
  const everCalledSo = await db
    .select({ name: companies.name })
    .from(checkedNames)
    .innerJoin(companies, eq(companies.id, checkedNames.companyId))
    .where(and(eq(checkedNames.nameKey, key), ne(companies.id, id), eq(companies.verified, true)));
  return everCalledSo.some((other) => companyKey(other.name) === key);
}

async function hideThoseNaming({ db }: Transaction, name: string): Promise<void> {
  const isCandidate = mayMatch(hidingTexts, nameIndexParams(name, checkedNameIndexOf));
  const candidates = await db.selectDistinct({ text: hidingTexts.text }).from(hidingTexts).where(isCandidate);
  const naming = candidates.map(({ text }) => text).filter((text) => namesCompany(text, name));
  const seekers = db
    .select({
      seekerId: hidingTexts.seekerId,
      nameKey: sql<string>`${companyKey(name)}::text`.as('name_key'),
      because: hidingTexts.because,
    })
    .from(hidingTexts)
    .where(and(isCandidate, sql`${hidingTexts.text} = any(${sql.param(naming)}::text[])`));
  await db.insert(hidings).select(seekers).onConflictDoNothing();
}

/**
 * Call it once the company is marked as verified. Everyone who hides from its name is hidden in the
 * same commit, so it never sees a card that then vanishes.
 */
export async function recordVerification(tx: Transaction, company: Named, { namesake = false } = {}) {
  const { id, name } = company;
  await tx.db.execute(sql`select ${namesLock.forVerification}`);
  if (!namesake && (await hasVerifiedNamesake(tx, company))) throw refusal('NAME_TAKEN');
  if (!(await tx.db.$count(checkedNames, and(eq(checkedNames.companyId, id), eq(checkedNames.name, name))))) {
    await tx.db.insert(checkedNames).values(checkedNameRow(company));
    await hideThoseNaming(tx, name);
    await addHidings(tx, await hidingsOfBlocks(tx, eq(blocks.companyId, id)));
  }
  await thawCards(tx, eq(frozenCards.companyId, id));
}
