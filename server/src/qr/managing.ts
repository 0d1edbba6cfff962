import { qrLink } from '@job-scouting/contract/addresses';
import type { PageQuery } from '@job-scouting/contract/fields';
import type { QrCode } from '@job-scouting/contract/qr';
import { desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { qrCodes } from '../db/qr';
import { readableCode } from '../platform/access/secrets';
import type { Context, Transaction } from '../platform/context';
import { found, invalid, only } from '../platform/errors';
import { newestFirst } from '../platform/http/paging';
import { logAction } from '../platform/operator-log';

const signUps = sql`select count(*)::int from ${users} where ${users.qrCode} = ${qrCodes.code}`;
const columns = { ...getTableColumns(qrCodes), signUps: sql<number>`(${signUps})` };

function withLink({ publicUrl }: Context, row: Omit<QrCode, 'link'>): QrCode {
  return { ...row, link: qrLink(publicUrl, row.code) };
}

const labelOf = ({ source, code }: Pick<QrCode, 'source' | 'code'>) => `${source} (${code})`;

export function listCodes(context: Context, query: PageQuery) {
  return newestFirst(
    query,
    ({ before, limit }) =>
      context.db
        .select(columns)
        .from(qrCodes)
        .where(lt(qrCodes.ordinal, before))
        .orderBy(desc(qrCodes.ordinal))
        .limit(limit),
    (row) => withLink(context, row),
  );
}

export async function createCode(
  tx: Transaction,
  operatorId: string,
  input: Pick<QrCode, 'source' | 'url' | 'expiresAt'>,
) {
  const createdAt = tx.now();
  if (input.expiresAt <= createdAt) throw invalid({ expiresAt: 'Choose a time in the future' });
  const values = { ...input, code: readableCode(10), createdAt };
  const created = only(await tx.db.insert(qrCodes).values(values).returning(columns));
  await logAction(tx, 'createQrCode', { operatorId, label: labelOf(created) });
  return withLink(tx, created);
}

export async function deactivateCode(tx: Transaction, operatorId: string, code: string) {
  const isThisCode = eq(qrCodes.code, code);
  const row = found((await tx.db.select(columns).from(qrCodes).where(isThisCode).for('no key update'))[0]);
  if (row.active) {
    await tx.db.update(qrCodes).set({ active: false }).where(isThisCode);
    await logAction(tx, 'deactivateQrCode', { operatorId, label: labelOf(row) });
  }
  return withLink(tx, { ...row, active: false });
}
