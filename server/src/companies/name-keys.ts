import { companyKey } from '@job-scouting/contract/company-names';
import { gt, sql } from 'drizzle-orm';
import { companies } from '../db/companies';
import type { Backfill } from '../platform/database/backfills';

const BATCH_SIZE = 1000;

export const companyKeysBackfill: Backfill = {
  name: 'company name keys',
  /** Raise it when `companyKey` changes. */
  version: () => '1',
  async step({ db }, after) {
    const batch = await db
      .select({ id: companies.id, name: companies.name })
      .from(companies)
      .where(after ? gt(companies.id, after) : undefined)
      .orderBy(companies.id)
      .limit(BATCH_SIZE)
      .for('no key update');
    const keys = JSON.stringify(batch.map(({ id, name }) => ({ id, key: companyKey(name) })));
    await db
      .update(companies)
      .set({ nameKey: sql`fresh.key` })
      .from(sql`json_to_recordset(${keys}::text::json) as fresh (id uuid, key text)`)
      .where(sql`${companies.id} = fresh.id and ${companies.nameKey} <> fresh.key`);
    return batch.map(({ id }) => id);
  },
};
