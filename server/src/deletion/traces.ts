import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { users } from '../db/accounts';
import { identities } from '../db/identity';
import { inboxMessages } from '../db/inbox';
import { profiles } from '../db/profiles';
import { reports } from '../db/reports';
import { messages, scouts, type ScoutRow } from '../db/scouts';
import { changed, rooms } from '../platform/announcements';
import type { Work } from '../platform/context';
import { only } from '../platform/errors';
import { replaceImage } from '../platform/images';
import { strikerFor } from './strike';

async function renameInNotices(work: Work, { id, companyId }: ScoutRow, publicCode: string): Promise<void> {
  const recruiters = work.db.select({ id: users.id }).from(users).where(eq(users.companyId, companyId));
  await work.db
    .update(inboxMessages)
    .set({ title: sql`replace(${inboxMessages.title}, ${publicCode}, 'Deleted user')` })
    .where(and(inArray(inboxMessages.userId, recruiters), eq(inboxMessages.targetId, id)));
  work.announce(changed(rooms.company(companyId), 'scouts', 'inbox'));
}

/** Clears a seeker out of the rows that outlive the account. Their own rows go with it, by cascade. */
export async function eraseSeekerTraces(work: Work, userId: string): Promise<void> {
  const { db } = work;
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
  const strikers = [identity, ...former].map((known) =>
    strikerFor({ ...known, publicCode }, [intro, ...ownTexts]),
  );
  const strike = (text: string) => strikers.reduce((rest, striker) => striker(rest), text);

  await db
    .update(messages)
    .set({ text: '', clientId: null })
    .where(and(inThreads, eq(messages.from, 'seeker')));
  const struck = written.flatMap(({ id, from, text: before }) => {
    const text = from === 'company' ? strike(before) : before;
    return text === before ? [] : { id, text };
  });
  await db
    .update(messages)
    .set({ text: sql`struck.text` })
    .from(sql`json_to_recordset(${JSON.stringify(struck)}::text::json) as struck (id uuid, text text)`)
    .where(eq(messages.id, sql`struck.id`));
  for (const scout of await db.select().from(scouts).where(eq(scouts.seekerId, userId))) {
    await db
      .update(scouts)
      .set({ position: strike(scout.position), message: strike(scout.message) })
      .where(eq(scouts.id, scout.id));
    await renameInNotices(work, scout, publicCode);
  }
  const aboutThem = or(
    eq(reports.seekerId, userId),
    inArray(reports.messageId, db.select({ id: messages.id }).from(messages).where(inThreads)),
  );
  for (const { id, reason } of await db.select().from(reports).where(aboutThem)) {
    await db
      .update(reports)
      .set({ reason: strike(reason) })
      .where(eq(reports.id, id));
  }
  await replaceImage(work, photoId, null);
}
