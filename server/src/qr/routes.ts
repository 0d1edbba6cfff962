import { qrLink } from '@job-scouting/contract/addresses';
import { desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { qrCodes } from '../db/qr';
import { transact, type Context } from '../platform/context';
import { found, invalid, only, refusal } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { route } from '../platform/http/routes';
import { readableCode } from '../platform/access/secrets';
import { deliverLink, findValidCode } from './codes';

const signUps = sql`select count(*)::int from ${users} where ${users.qrCode} = ${qrCodes.code}`;
const columns = { ...getTableColumns(qrCodes), signUps: sql<number>`(${signUps})` };

function withLink<Row extends { code: string }>({ publicUrl }: Context, row: Row) {
  return { ...row, link: qrLink(publicUrl, row.code) };
}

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
  route('POST /operator/qr-codes', async ({ context, body }) => {
    const createdAt = context.now();
    if (body.expiresAt <= createdAt) throw invalid({ expiresAt: 'Choose a time in the future' });
    const created = await context.db
      .insert(qrCodes)
      .values({ ...body, code: readableCode(10), createdAt })
      .returning(columns);
    return withLink(context, only(created));
  }),
  route('POST /operator/qr-codes/:code/deactivate', async ({ context, params }) => {
    const [row] = await context.db
      .update(qrCodes)
      .set({ active: false })
      .where(eq(qrCodes.code, params.code))
      .returning(columns);
    return withLink(context, found(row));
  }),
];
