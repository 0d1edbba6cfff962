import type { PageQuery } from '@job-scouting/contract/fields';
import { and, desc, eq, isNull, lt } from 'drizzle-orm';
import { users } from '../db/accounts';
import type { Context } from '../platform/context';
import { newestFirst } from '../platform/http/paging';

export function listMembers({ db }: Context, companyId: string, query: PageQuery) {
  return newestFirst(
    query,
    ({ before, limit }) =>
      db
        .select()
        .from(users)
        .where(and(eq(users.companyId, companyId), lt(users.ordinal, before)))
        .orderBy(desc(users.ordinal))
        .limit(limit),
    ({ id, recruiterName, joinedCompanyAt, createdAt, deletionRequestedAt }) => ({
      id,
      name: recruiterName,
      joinedAt: joinedCompanyAt ?? createdAt,
      deletionRequestedAt,
    }),
  );
}

/** One who has asked for deletion does not count. */
export async function hasActiveMember({ db }: Context, companyId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.companyId, companyId), isNull(users.deletionRequestedAt)))) > 0;
}
