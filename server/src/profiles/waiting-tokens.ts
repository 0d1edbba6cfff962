import { sql } from 'drizzle-orm';
import { TOKEN_INDEXES } from '../db/search';
import type { Job } from '../platform/jobs';

/** About 100 saves. In such a rush PostgreSQL's own, larger batches cost half as much. */
const RUSH_OF_ENTRIES = 200;

let writtenLately = 0;
let anyMayWait = true;

export function noteWritten(entries: number): void {
  writtenLately += entries;
  anyMayWait = true;
}

/** Runs each second. New tokens wait in a list, which every look-up of a search reads whole. */
export const indexWaitingTokens: Job = async ({ db }) => {
  const isDue = anyMayWait && writtenLately < RUSH_OF_ENTRIES;
  writtenLately = 0;
  if (!isDue) return;
  anyMayWait = false;
  for (const index of Object.values(TOKEN_INDEXES))
    await db.execute(sql`select gin_clean_pending_list(${index}::regclass)`);
};
