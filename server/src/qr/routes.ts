import { qrLink } from '@job-scouting/contract/addresses';
import { desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { qrCodes } from '../db/qr';
import { transact, type Context } from '../platform/context';
import { found, invalid, only, refusal } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { logAction } from '../platform/operator-log';
import { readableCode } from '../platform/access/secrets';
import { deliverLink, findValidCode } from './codes';

const signUps = sql`select count(*)::int from ${users} where ${users.qrCode} = ${qrCodes.code}`;
const columns = { ...getTableColumns(qrCodes), signUps: sql<number>`(${signUps})` };

function withLink<Row extends { code: string }>({ publicUrl }: Context, row: Row) {
  return { ...row, link: qrLink(publicUrl, row.code) };
}

const labelOf = ({ source, code }: { source: string; code: string }) => `${source} (${code})`;

async function requireValidCode(context: Context, code: string) {
  const row = await findValidCode(context, code);
  if (!row) throw refusal('QR_INVALID');
  return row;
}

export const qrRoutes = [
  route('GET /qr/:code', ({ context, params }) => requireValidCode(context, params.code)),
  route('POST /qr/:code/redeem', ({ context, actor, params }) =>
    transact(context, async (tx) => deliverLink(tx, actor.userId, await requireValidCode(tx, params.code))),
  ),
  route('GET /operator/qr-codes', ({ context, query }) =>
    newestFirst(
      query,
      ({ before, limit }) =>
        context.db
          .select(columns)
          .from(qrCodes)
          .where(lt(qrCodes.ordinal, before))
          .orderBy(desc(qrCodes.ordinal))
          .limit(limit),
      (row) => withLink(context, row),
    ),
  ),
  route('POST /operator/qr-codes', ({ context, actor, body }) =>
    transact(context, async (tx) => {
      const createdAt = tx.now();
      if (body.expiresAt <= createdAt) throw invalid({ expiresAt: 'Choose a time in the future' });
      const created = only(
        await tx.db
          .insert(qrCodes)
          .values({ ...body, code: readableCode(10), createdAt })
          .returning(columns),
      );
      await logAction(tx, 'createQrCode', { operatorId: actor.userId, label: labelOf(created) });
      return withLink(tx, created);
    }),
  ),
  route('POST /operator/qr-codes/:code/deactivate', ({ context, actor, params }) =>
    transact(context, async (tx) => {
      const [row] = await tx.db
        .update(qrCodes)
        .set({ active: false })
        .where(eq(qrCodes.code, params.code))
        .returning(columns);
      const deactivated = found(row);
      await logAction(tx, 'deactivateQrCode', { operatorId: actor.userId, label: labelOf(deactivated) });
      return withLink(tx, deactivated);
    }),
  ),
];
