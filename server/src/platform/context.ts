import type { Instant } from '@job-scouting/contract/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Announcement } from './realtime/announcements';
import type { Db } from './database/queries';
import { errorCode } from './errors';
import type { CatalogFile } from './config/catalog';
import type { Settings } from './config/settings';

export interface Context {
  settings: Settings;
  publicUrl: string;
  catalog: CatalogFile;
  cardWorkerFile: string;
  db: Db;
  log: FastifyBaseLogger;
  now: () => Instant;
  announce: (...announcements: Announcement[]) => void;
}

/** A context inside a transaction: `db` is the transaction, and announcements wait for its commit. */
export interface Transaction extends Context {
  inTransaction: true;
}

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

/** Rules lock in the order company, profile, then scout or event, so a deadlock is rare, and is retried. */
export async function transact<Result>(
  context: Context,
  apply: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  // A second `begin` and `commit` would end the outer transaction early.
  if ('inTransaction' in context) return apply(context as Transaction);
  for (let attempt = 1; ; attempt++) {
    const held: Announcement[][] = [];
    try {
      const result = await context.db.transaction((db) =>
        apply({ ...context, db, inTransaction: true, announce: (...batch) => held.push(batch) }),
      );
      context.announce(...held.flat());
      return result;
    } catch (error) {
      if (errorCode(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
    }
  }
}
