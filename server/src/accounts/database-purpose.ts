import { like, not } from 'drizzle-orm';
import { databasePurpose, users } from '../db/accounts';
import type { Db } from '../platform/database/queries';
import { StartupError } from '../platform/errors';

type Purpose = typeof databasePurpose.$inferSelect.purpose;

const isDemoAccount = like(users.authId, 'demo:%');

const RULES = {
  demo: {
    foreignAccounts: not(isDemoAccount),
    refusal:
      'this database is for real accounts, which the demo would open to anyone. Unset it, or use another',
  },
  production: {
    foreignAccounts: isDemoAccount,
    refusal: 'the demo has used this database, and its accounts need no password. Use another',
  },
};

export async function requirePurpose(db: Db, purpose: Purpose): Promise<void> {
  const { foreignAccounts, refusal } = RULES[purpose];
  const [foreigner] = await db.select({ id: users.id }).from(users).where(foreignAccounts).limit(1);
  const isForeign =
    foreigner ?? (await db.select().from(databasePurpose)).some((row) => row.purpose !== purpose);
  if (isForeign) throw new StartupError(`DATABASE_URL: ${refusal}.`);
}

/** A database serves one purpose for good, even while it has no accounts. */
export function claimDatabase(db: Db, purpose: Purpose): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction.insert(databasePurpose).values({ purpose }).onConflictDoNothing();
    await requirePurpose(transaction, purpose);
  });
}
