import { and, eq, gt } from 'drizzle-orm';
import { inboxMessages } from '../db/inbox';
import { qrCodes } from '../db/qr';
import { withTitle } from '../inbox/notices';
import { notify } from '../inbox/notify';
import type { Context, Transaction } from '../platform/context';
import { only } from '../platform/errors';

export async function findValidCode({ db, now }: Context, code: string) {
  const [row] = await db
    .select()
    .from(qrCodes)
    .where(and(eq(qrCodes.code, code), eq(qrCodes.active, true), gt(qrCodes.expiresAt, now())));
  return row;
}

/** One message and one push for a code. Another scan brings that message back to the top of the Inbox. */
export async function deliverLink(
  tx: Transaction,
  userId: string,
  { code, source, url, createdAt, expiresAt }: typeof qrCodes.$inferSelect,
) {
  const subject = `qr:${code}`;
  const quietFor = Date.parse(expiresAt) - Date.parse(createdAt);
  await notify(tx, { userIds: [userId] }, 'qrLink', { values: { source }, url, subject, quietFor });
  return withTitle(
    only(
      await tx.db
        .select()
        .from(inboxMessages)
        .where(and(eq(inboxMessages.userId, userId), eq(inboxMessages.subject, subject))),
    ),
  );
}
