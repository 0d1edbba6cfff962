import { SECOND } from '@job-scouting/contract/time';
import { eq } from 'drizzle-orm';
import { backfills } from '../../db/shared-state';
import { transact, type Context, type Transaction } from '../context';
import { only, StartupError } from '../errors';

/** Data that TypeScript derives from stored rows, and so no SQL migration can. */
export interface Backfill {
  /** Stored, and shown with the progress. */
  name: string;
  /** It runs again, from the start, whenever this changes. */
  version: (context: Context) => string;
  /** Does a batch of the rows whose keys follow `after`, and returns those keys in order. None ends it. */
  step: (tx: Transaction, after: string | null) => Promise<string[]>;
}

const PROGRESS_EVERY = 5 * SECOND;

/** Each step commits with its place, so a killed run resumes, and processes that start together take turns. */
async function takeStep(tx: Transaction, { name, step }: Backfill, version: string, isFirst: boolean) {
  const start = { version, lastKey: null, rowsDone: 0, finished: false };
  const stored = only(
    await tx.db
      .insert(backfills)
      .values({ name, ...start })
      .onConflictDoUpdate({ target: backfills.name, set: { name } })
      .returning(),
  );
  // Or the two would start each other's work again for ever.
  if (stored.version !== version && !isFirst)
    throw new StartupError(
      `Another process is rebuilding ${name}. Give all the same release and CATALOG_FILE`,
    );
  const before = stored.version === version ? stored : start;
  if (before.finished) return before;
  const keys = await step(tx, before.lastKey);
  const after = {
    version,
    lastKey: keys.at(-1) ?? null,
    rowsDone: before.rowsDone + keys.length,
    finished: keys.length === 0,
  };
  await tx.db.update(backfills).set(after).where(eq(backfills.name, name));
  return after;
}

export async function runBackfill(context: Context, backfill: Backfill): Promise<void> {
  const version = backfill.version(context);
  let shownAt = performance.now();
  for (let isFirst = true; ; isFirst = false) {
    const { finished, rowsDone } = await transact(context, (tx) => takeStep(tx, backfill, version, isFirst));
    if (finished) return;
    if (performance.now() - shownAt < PROGRESS_EVERY) continue;
    shownAt = performance.now();
    console.error(`Rebuilding ${backfill.name}: ${rowsDone.toLocaleString('en')} rows done`);
  }
}
