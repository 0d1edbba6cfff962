import { and, eq, gt } from 'drizzle-orm';
import { inboxMessages } from '../db/inbox';
import { qrCodes } from '../db/qr';
import { notify } from '../inbox/notify';
import type { Context, Work } from '../platform/context';
import { only } from '../platform/errors';

export async function findValidCode({ db, now }: Context, code: string) {
  const [row] = await db
    .select()
    .from(qrCodes)
    .where(and(eq(qrCodes.code, code), eq(qrCodes.active, true), gt(qrCodes.expiresAt, now())));
  return row;
}

/** One message for a code, however often it is scanned. */
export async function deliverLink(
  work: Work,
  userId: string,
  { code, source, url }: typeof qrCodes.$inferSelect,
) {
  const subject = `qr:${code}`;
  await notify(
    work,
    { userIds: [userId] },
    { kind: 'qrLink', title: `Your link from ${source}`, url, subject },
  );
  return only(
    await work.db
      .select()
      .from(inboxMessages)
      .where(and(eq(inboxMessages.userId, userId), eq(inboxMessages.subject, subject))),
  );
}
