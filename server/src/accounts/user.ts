import type { User } from '@job-scouting/contract/accounts';
import { eq } from 'drizzle-orm';
import { users } from '../db/accounts';
import { companies } from '../db/companies';
import type { Context } from '../platform/context';
import { only } from '../platform/errors';

export async function readUser({ db }: Context, userId: string): Promise<User> {
  const { user, companySuspendedAt } = only(
    await db
      .select({ user: users, companySuspendedAt: companies.suspendedAt })
      .from(users)
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(eq(users.id, userId)),
  );
  return { ...user, suspended: Boolean(user.suspendedAt ?? companySuspendedAt) };
}
