import { id, instantInput } from '@job-scouting/contract/fields';
import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import { users } from '../db/accounts';
import { companies } from '../db/companies';
import { transact } from '../platform/context';
import { found, notFound, only } from '../platform/errors';
import { readCursor, rowsToFetch, toPage } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { requestDeletion } from './deletion';
import { exportAccount } from './export';
import { purge } from './purge';

export const deletionRoutes = [
  route('GET /me/export', ({ context, actor }) => exportAccount(context, actor)),
  route('POST /me/deletion', ({ context, actor }) =>
    transact(context, async (tx) => {
      await requestDeletion(tx, actor.userId);
      const user = only(await tx.db.select().from(users).where(eq(users.id, actor.userId)));
      return { ...user, suspended: actor.suspended };
    }),
  ),
  route('GET /operator/deletions', async ({ context, query }) => {
    const after = readCursor(query.cursor, z.tuple([instantInput, id]));
    const rows = await context.db
      .select({ ...getTableColumns(users), companySuspendedAt: companies.suspendedAt })
      .from(users)
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(
        and(
          isNotNull(users.deletionRequestedAt),
          after &&
            sql`(${users.deletionRequestedAt}, ${users.id}) > (${after[0]}::timestamptz, ${after[1]}::uuid)`,
        ),
      )
      .orderBy(users.deletionRequestedAt, users.id)
      .limit(rowsToFetch(query));
    return toPage(
      rows,
      query,
      (row) => [row.deletionRequestedAt, row.id],
      (row) => {
        const requestedAt = found(row.deletionRequestedAt);
        return {
          userId: row.id,
          role: row.role,
          requestedAt,
          dueAt: shift(requestedAt, LIMITS.deletionDays * DAY),
          suspended: Boolean(row.suspendedAt ?? row.companySuspendedAt),
        };
      },
    );
  }),
  route('POST /operator/deletions/:userId/purge', async ({ context, actor, params }) => {
    if (!(await purge(context, params.userId, actor.userId))) throw notFound();
  }),
];
