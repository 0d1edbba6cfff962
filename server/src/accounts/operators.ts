import { id } from '@job-scouting/contract/fields';
import { eq } from 'drizzle-orm';
import { sessions, users } from '../db/accounts';
import type { Db } from '../platform/database/queries';
import { StartupError } from '../platform/errors';

async function lockAccount(db: Db, typedId: string) {
  const { data: userId } = id.safeParse(typedId.trim());
  const [user] = userId ? await db.select().from(users).where(eq(users.id, userId)).for('no key update') : [];
  if (user) return user;
  throw new StartupError(
    `No account has the id "${typedId}". The back office shows it to someone who signs in there.`,
  );
}

export function grantOperator(database: Db, typedId: string): Promise<void> {
  return database.transaction(async (db) => {
    const user = await lockAccount(db, typedId);
    if (user.deletionRequestedAt) throw new StartupError('This account is being deleted.');
    if (user.role && user.role !== 'operator') {
      throw new StartupError(
        `This account is a ${user.role}, for good. Sign in to the back office with another account.`,
      );
    }
    await db.update(users).set({ role: 'operator' }).where(eq(users.id, user.id));
  });
}

export function revokeOperator(database: Db, typedId: string): Promise<void> {
  return database.transaction(async (db) => {
    const user = await lockAccount(db, typedId);
    if (user.role !== 'operator') throw new StartupError('This account is not an operator.');
    await db.update(users).set({ role: null }).where(eq(users.id, user.id));
    await db.delete(sessions).where(eq(sessions.userId, user.id));
  });
}

export function listOperators(db: Db) {
  return db.select().from(users).where(eq(users.role, 'operator')).orderBy(users.ordinal);
}
