import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { identities } from '../db/identity';
import { inboxMessages } from '../db/inbox';
import { profiles } from '../db/profiles';
import { reports } from '../db/reports';
import { messages, scouts, type ScoutRow } from '../db/scouts';
import { changed, rooms } from '../platform/realtime/announcements';
import type { Transaction } from '../platform/context';
import { only } from '../platform/errors';
import { replaceImage } from '../platform/images/store';
import { contactKeysIn } from './contacts';
import { redactorFor } from './redact';

async function renameInNotices(
  tx: Transaction,
  { id, companyId }: ScoutRow,
  publicCode: string,
): Promise<void> {
  const recruiters = tx.db.select({ id: users.id }).from(users).where(eq(users.companyId, companyId));
  await tx.db
    .update(inboxMessages)
    .set({
      title: sql`replace(${inboxMessages.title}, ${publicCode}, 'Deleted user')`,
      values: sql`replace(${inboxMessages.values}::text, ${publicCode}, 'Deleted user')::jsonb`,
    })
    .where(and(inArray(inboxMessages.userId, recruiters), eq(inboxMessages.targetId, id)));
  tx.announce(changed(rooms.company(companyId), 'scouts', 'inbox'));
}

/** Clears a seeker out of the rows that outlive the account. Their own rows go with it, by cascade. */
export async function anonymizeSeeker(tx: Transaction, userId: string): Promise<void> {
  const { db } = tx;
  const { publicCode, intro, photoId } = only(
    await db.select().from(profiles).where(eq(profiles.userId, userId)),
  );
  const { former, ...identity } = only(
    await db.select().from(identities).where(eq(identities.userId, userId)),
  );
  const inThreads = inArray(
    messages.conversationId,
    db.select({ id: scouts.conversationId }).from(scouts).where(eq(scouts.seekerId, userId)),
  );
  const written = await db.select().from(messages).where(inThreads);
  const ownTexts = written.filter(({ from }) => from === 'seeker').map(({ text }) => text);
  const contacts = new Set([intro, ...ownTexts].flatMap(contactKeysIn));
  const redact = redactorFor({ identities: [identity, ...former], publicCode, contacts });

  await db
    .update(messages)
    .set({ text: '', clientId: null })
    .where(and(inThreads, eq(messages.from, 'seeker')));
  const redacted = written.flatMap(({ id, from, text: before }) => {
    const text = from === 'company' ? redact(before) : before;
    return text === before ? [] : { id, text };
  });
  await db
    .update(messages)
    .set({ text: sql`redacted.text` })
    .from(sql`json_to_recordset(${JSON.stringify(redacted)}::text::json) as redacted (id uuid, text text)`)
    .where(eq(messages.id, sql`redacted.id`));
  for (const scout of await db.select().from(scouts).where(eq(scouts.seekerId, userId))) {
    await db
      .update(scouts)
      .set({ position: redact(scout.position), message: redact(scout.message) })
      .where(eq(scouts.id, scout.id));
    await renameInNotices(tx, scout, publicCode);
  }
  const aboutThem = or(
    eq(reports.seekerId, userId),
    inArray(reports.messageId, db.select({ id: messages.id }).from(messages).where(inThreads)),
  );
  for (const { id, reason } of await db.select().from(reports).where(aboutThem)) {
    await db
      .update(reports)
      .set({ reason: redact(reason) })
      .where(eq(reports.id, id));
  }
  await replaceImage(tx, photoId, null);
}
