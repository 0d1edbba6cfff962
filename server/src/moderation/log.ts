import type { SubjectQuery } from '@job-scouting/contract/moderation/subjects';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { operatorLog } from '../db/operator-log';
import { profiles } from '../db/profiles';
import type { Context } from '../platform/context';
import { newestFirst } from '../platform/http/paging';

export function listLog({ db }: Context, query: SubjectQuery) {
  const { companyId, publicCode } = query;
  return newestFirst(
    query,
    ({ before, limit }) =>
      db
        .select({ ...getTableColumns(operatorLog), publicCode: profiles.publicCode })
        .from(operatorLog)
        .leftJoin(profiles, eq(profiles.userId, operatorLog.seekerId))
        .where(
          and(
            lt(operatorLog.ordinal, before),
            companyId ? eq(operatorLog.companyId, companyId) : undefined,
            publicCode ? eq(profiles.publicCode, publicCode) : undefined,
          ),
        )
        .orderBy(desc(operatorLog.ordinal))
        .limit(limit),
    (row) => ({ ...row, subject: row.label ?? row.publicCode ?? 'Deleted user' }),
  );
}
