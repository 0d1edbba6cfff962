import { randomUUID } from 'node:crypto';
import { gt, inArray, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import { checkedNames, hidings, hidingTexts } from '../db/hiding';
import { blocks, profiles } from '../db/profiles';
import type { Backfill } from '../platform/database/backfills';
import { checkedNameRow } from './checked-names';
import { addHidings, employerOf, hidingsOfBlocks, hidingsOfTexts } from './hidings';
import { nameIndexOf } from './name-index';

/** Raise it when `namesCompany`, `companyKey` or `name-index.ts` would give a stored name another result. */
const NAME_RULES_VERSION = '2';
const BATCH = 1000;

export const checkedNamesBackfill: Backfill = {
  name: 'checked company names',
  version: () => NAME_RULES_VERSION,
  async step({ db }, after) {
    const batch = await db
      .select({ id: companies.id, name: companies.name, verified: companies.verified })
      .from(companies)
      .where(after === null ? undefined : gt(companies.id, after))
      .orderBy(companies.id)
      .limit(BATCH);
    const ids = batch.map(({ id }) => id);
    const earlier = await db
      .delete(checkedNames)
      .where(inArray(checkedNames.companyId, ids))
      .returning({ id: checkedNames.companyId, name: checkedNames.name });
    const names = [...earlier, ...batch.filter(({ verified }) => verified)];
    const rows = new Map(names.map((named) => [named.id + named.name, checkedNameRow(named)]));
    if (rows.size > 0) await db.insert(checkedNames).values([...rows.values()]);
    return ids;
  },
};

/** Runs after `checkedNamesBackfill`, whose rows it matches. */
export const hidingsBackfill: Backfill = {
  name: 'who is hidden from whom',
  version: () => NAME_RULES_VERSION,
  async step(tx, after) {
    const { userId, schoolOrEmployer, hideFromEmployer } = profiles;
    const batch = await tx.db
      .select({ userId, schoolOrEmployer, hideFromEmployer })
      .from(profiles)
      .where(after === null ? undefined : gt(userId, after))
      .orderBy(userId)
      .limit(BATCH);
    const ids = batch.map((profile) => profile.userId);
    const inBatch = ({ seekerId }: typeof blocks | typeof hidings | typeof hidingTexts) =>
      sql`${seekerId} = any(${sql.param(ids)}::uuid[])`;

    const earlier = await tx.db.delete(hidingTexts).where(inBatch(hidingTexts)).returning();
    const entries = earlier.filter(({ because }) => because === 'name').sort((a, b) => a.ordinal - b.ordinal);
    const employers = batch
      .map((profile) => ({
        id: randomUUID(),
        seekerId: profile.userId,
        because: 'employer',
        text: employerOf(profile),
      }))
      .filter(({ text }) => text !== '');
    const texts = [...entries, ...employers].map((row) => ({ ...row, ...nameIndexOf(row.text) }));
    await tx.db.execute(sql`insert into ${hidingTexts} (id, seeker_id, because, text, head, runs)
      select * from json_to_recordset(${JSON.stringify(texts)}::text::json)
        as added (id uuid, "seekerId" uuid, because text, text text, head text, runs text[])`);

    await tx.db.delete(hidings).where(inBatch(hidings));
    for (const because of hidingTexts.because.enumValues)
      await addHidings(tx, await hidingsOfTexts(tx, ids, because));
    await addHidings(tx, await hidingsOfBlocks(tx, inBatch(blocks)));
    return ids;
  },
};
