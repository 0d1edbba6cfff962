import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../db/accounts';
import { favoriteAnswers } from '../db/favorite-answers';
import { inboxMessages } from '../db/inbox';
import { reports } from '../db/reports';
import { messages, scouts } from '../db/scouts';
import type { Context } from '../platform/context';
import { inBatches } from '../platform/jobs';
import { changed, rooms } from '../platform/realtime/announcements';
import { messagesIn, rowsOf, scoutsOf } from './batches';
import { readPerson } from './person';
import { redactorFor } from './redact';
import { RETENTION } from './retention';
import { rewrite } from './rewrite';
import { strikeCodeFromSavedTexts } from './saved-texts';

const reportsWhere = (where: SQL) => ({ table: reports, where, order: reports.ordinal });

async function renameInNotices(context: Context, userId: string, publicCode: string): Promise<void> {
  const { db } = context;
  const notified = await db
    .select({ companyId: scouts.companyId })
    .from(scouts)
    .where(eq(scouts.seekerId, userId))
    .union(
      db
        .select({ companyId: favoriteAnswers.companyId })
        .from(favoriteAnswers)
        .where(and(eq(favoriteAnswers.seekerId, userId), isNotNull(favoriteAnswers.notifiedAt))),
    );
  const { title, values, subject, ordinal } = inboxMessages;
  for (const { companyId } of notified) {
    const where = and(
      inArray(
        inboxMessages.userId,
        db.select({ id: users.id }).from(users).where(eq(users.companyId, companyId)),
      ),
      sql`strpos(concat(${title}, ${values}, ${subject}), ${publicCode}) > 0`,
    );
    await rewrite(context, { table: inboxMessages, where, order: ordinal }, RETENTION.companyNotice, (text) =>
      text.replaceAll(publicCode, 'Deleted user'),
    );
    context.announce(changed(rooms.company(companyId), 'scouts', 'inbox'));
  }
}

/** Clears a seeker out of the rows that outlive the account. Their own rows go with it, by cascade. */
export async function anonymizeSeeker(context: Context, userId: string): Promise<void> {
  const person = await readPerson(context, userId);
  if (!person) return;
  const redact = redactorFor(person);
  const theirScouts = scoutsOf(userId);

  async function rewriteMessages(from: 'company' | 'seeker', retention: typeof RETENTION.ownMessage) {
    for await (const scout of rowsOf(context, theirScouts)) {
      if (scout.lastSeq > 0)
        await rewrite(context, messagesIn(scout, eq(messages.from, from)), retention, redact);
    }
  }

  const inTheirThreads = inArray(
    reports.scoutId,
    context.db.select({ id: scouts.id }).from(scouts).where(theirScouts.where),
  );
  await rewrite(context, theirScouts, RETENTION.scout, redact);
  await rewrite(context, reportsWhere(inTheirThreads), RETENTION.reportOnTheirThread, redact);
  await rewrite(context, reportsWhere(eq(reports.seekerId, userId)), RETENTION.reportOnThem, redact);
  await rewriteMessages('company', RETENTION.companyMessage);
  // Only now, since a purge that is cut short reads their contacts from these again.
  await rewriteMessages('seeker', RETENTION.ownMessage);
  await renameInNotices(context, userId, person.publicCode);
  await strikeCodeFromSavedTexts(context, person.publicCode);
}

/** The foreign keys would do the same, but in one statement, however many messages the recruiter wrote. */
export function anonymizeRecruiter(context: Context, userId: string): Promise<void> {
  return inBatches(context, async ({ db }, size) => {
    const batch = db
      .select({ id: messages.id })
      .from(messages)
      .where(eq(messages.authorId, userId))
      .limit(size);
    const unsigned = await db
      .update(messages)
      .set({ authorId: null, signatureId: null })
      .where(inArray(messages.id, batch))
      .returning({ id: messages.id });
    return unsigned.length;
  });
}

/** An open report stays for the operators to act on, without its author or their words. */
export async function anonymizeReporter(context: Context, userId: string): Promise<void> {
  const theirs = eq(reports.reporterId, userId);
  await context.db.delete(reports).where(and(theirs, isNotNull(reports.resolvedAt)));
  await rewrite(context, reportsWhere(theirs), RETENTION.ownOpenReport);
}
