import { otherSide, SIDES, type Side } from '@job-scouting/contract/scout-states';
import { SECOND, shift } from '@job-scouting/contract/time';
import { and, eq, exists, gt, lte, sql } from 'drizzle-orm';
import { messages, scouts, type ScoutRow } from '../db/scouts';
import { transact, type Transaction } from '../platform/context';
import { inBatches, type Job } from '../platform/jobs';
import { rooms } from '../platform/realtime/announcements';
import type { Caller } from '../platform/realtime/socket-calls';
import { isAmong, notifyParty, type Parties } from '../scouts/notices';
import { isPestering } from '../scouts/sending';
import { lockScouts } from '../scouts/state';

/** Someone who is really looking at a thread has read a message by then. */
const READING_TIME = 20 * SECOND;

const isUnnoticed = (side: Side) => sql`${scouts[`${side}Unread`]} > 0 and not ${scouts[`${side}Notified`]}`;

/** One notice for a burst: the next is due only after the side has read on. */
async function giveNotice(tx: Transaction, unnoticed: ScoutRow[], side: Side): Promise<void> {
  if (unnoticed.length === 0) return;
  await tx.db
    .update(scouts)
    .set({ [`${side}Notified`]: true })
    .where(isAmong(unnoticed));
  // After a block or a deletion, neither side wants news of the other.
  const told = unnoticed.filter(({ ending }) => ending !== 'ended');
  const pestered = new Set<ScoutRow>();
  for (const scout of told) if (!scout.opened && (await isPestering(tx, scout))) pestered.add(scout);
  for (const silent of [false, true]) {
    const some = told.filter((scout) => pestered.has(scout) === silent);
    await notifyParty(tx, some, side, 'newMessage', { subject: 'chat', toOwner: true, silent });
  }
}

export async function noticeIfAway({ context, realtime }: Caller, scout: Parties, side: Side): Promise<void> {
  if (await realtime.isAnyoneIn(rooms.thread(scout.conversationId, side))) return;
  await transact(context, async (tx) =>
    giveNotice(tx, await lockScouts(tx, and(eq(scouts.id, scout.id), isUnnoticed(side))), side),
  );
}

/** For a side that counted as present, but whose link had hung or who had scrolled away. */
export const noticeUnreadMessages: Job = async (context) => {
  for (const side of SIDES) {
    await inBatches(context, async (tx, size) => {
      const leftUnread = tx.db
        .select({ id: messages.id })
        .from(messages)
        .where(
          and(
            eq(messages.conversationId, scouts.conversationId),
            gt(messages.seq, scouts[`${side}ReadSeq`]),
            eq(messages.from, otherSide(side)),
            lte(messages.createdAt, shift(tx.now(), -READING_TIME)),
          ),
        );
      const due = await tx.db
        .select()
        .from(scouts)
        .where(and(isUnnoticed(side), exists(leftUnread)))
        .limit(size)
        .for('no key update', { skipLocked: true });
      await giveNotice(tx, due, side);
      return due.length;
    });
  }
};
