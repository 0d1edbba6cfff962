import {
  message,
  type MessagePage,
  type MessageQuery,
  type ReadInput,
  type SendInput,
} from '@job-scouting/contract/chat';
import { otherSide, SIDES } from '@job-scouting/contract/scout-states';
import { and, asc, desc, eq, gt, sql } from 'drizzle-orm';
import { NEXT_ORDINAL } from '../db/columns';
import { messages, scouts, type ScoutRow } from '../db/scouts';
import { partyOf, type Actor } from '../platform/actors';
import { changed, emit, rooms } from '../platform/announcements';
import type { Context, Work } from '../platform/context';
import { found, only, refusal } from '../platform/errors';
import { rowsToFetch } from '../platform/paging';
import { lockScouts } from '../scouts/moves';
import { partyRooms, settleNotices } from '../scouts/notices';
import { closeReasonAt, isPartyTo } from '../scouts/reading';

const threadOf = (actor: Actor, conversationId: string) =>
  and(eq(scouts.conversationId, conversationId), isPartyTo(actor));
const threadRooms = ({ conversationId }: ScoutRow) => SIDES.map((side) => rooms.thread(conversationId, side));

export async function findThread(context: Context, actor: Actor, conversationId: string) {
  return found((await context.db.select().from(scouts).where(threadOf(actor, conversationId)))[0]);
}

export async function readMessages(
  context: Context,
  actor: Actor,
  conversationId: string,
  query: MessageQuery,
): Promise<MessagePage> {
  const scout = await findThread(context, actor, conversationId);
  const forwards = query.after !== undefined;
  const rows = await context.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        sql`${messages.seq} > ${query.after ?? 0}::bigint and ${messages.seq} < ${query.before ?? Number.MAX_SAFE_INTEGER}::bigint`,
      ),
    )
    .orderBy((forwards ? asc : desc)(messages.seq))
    .limit(rowsToFetch(query));
  const closeReason = closeReasonAt(scout, context.now());
  return {
    items: rows.slice(0, query.limit).sort((a, b) => a.seq - b.seq),
    hasMore: rows.length > query.limit,
    closed: closeReason !== null,
    closeReason,
    readSeq: { seeker: scout.seekerReadSeq, company: scout.companyReadSeq },
  };
}

export async function sendMessage(work: Work, actor: Actor, { conversationId, text, clientId }: SendInput) {
  const from = partyOf(actor).side;
  const scout = found((await lockScouts(work, threadOf(actor, conversationId)))[0]);
  // Before the other checks: a retry of a stored message succeeds even if the thread has closed since.
  const [stored] = clientId
    ? await work.db
        .select()
        .from(messages)
        .where(
          and(
            eq(messages.conversationId, conversationId),
            eq(messages.from, from),
            eq(messages.clientId, clientId),
          ),
        )
    : [];
  if (stored) return { scout, message: stored };

  const createdAt = work.now();
  if (closeReasonAt(scout, createdAt)) throw refusal('CONVERSATION_CLOSED');
  if (actor.deletionRequestedAt) throw refusal('DELETION_PENDING');
  if (from === 'seeker' && scout.status === 'sent') throw refusal('SCOUT_NOT_OPENED');

  const seq = scout.lastSeq + 1;
  const unread = `${otherSide(from)}Unread` as const;
  await work.db
    .update(scouts)
    .set({ lastSeq: seq, ordinal: NEXT_ORDINAL, [unread]: scout[unread] + 1 })
    .where(eq(scouts.id, scout.id));
  const sent = message.parse(
    only(
      await work.db
        .insert(messages)
        .values({ conversationId, seq, clientId, from, text, createdAt })
        .returning(),
    ),
  );
  work.announce(emit(threadRooms(scout), 'message:new', sent), changed(partyRooms(scout), 'scouts'));
  return { scout, message: sent };
}

export async function markRead(
  work: Work,
  actor: Actor,
  { conversationId, seq: wanted = Infinity }: ReadInput,
) {
  const by = partyOf(actor).side;
  const scout = found((await lockScouts(work, threadOf(actor, conversationId)))[0]);
  const seq = Math.min(wanted, scout.lastSeq);
  if (seq <= scout[`${by}ReadSeq`]) return { seq: scout[`${by}ReadSeq`] };

  const unread = await work.db.$count(
    messages,
    and(eq(messages.conversationId, conversationId), gt(messages.seq, seq), eq(messages.from, otherSide(by))),
  );
  await work.db
    .update(scouts)
    .set({ [`${by}ReadSeq`]: seq, [`${by}Unread`]: unread, [`${by}Notified`]: false })
    .where(eq(scouts.id, scout.id));
  if (scout[`${by}Notified`]) await settleNotices(work, scout, by, 'chat');
  work.announce(
    emit(threadRooms(scout), 'message:read', { conversationId, by, seq }),
    changed(partyRooms(scout), 'scouts'),
  );
  return { seq };
}
