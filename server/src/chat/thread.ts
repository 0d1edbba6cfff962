import type { MessagePage, MessageQuery, ReadInput } from '@job-scouting/contract/chat';
import { otherSide, SIDES, type Side } from '@job-scouting/contract/scout-states';
import { and, asc, desc, eq, gt, sql } from 'drizzle-orm';
import { messages, scouts } from '../db/scouts';
import { isGoneFrom } from '../disclosure/seekers';
import { partyOf, type Actor } from '../platform/access/actors';
import { changed, emit, rooms } from '../platform/realtime/announcements';
import type { Context, Transaction } from '../platform/context';
import { limitParam, param, prepared } from '../platform/database/queries';
import { found, only } from '../platform/errors';
import { rowsToFetch } from '../platform/http/paging';
import { sideRooms } from '../scouts/notices';
import { partyColumn } from '../scouts/ownership';
import { markChatNoticesRead } from '../scouts/read-notices';
import { authorOf, signatureOf } from '../scouts/senders';
import { closeReasonAt } from '../scouts/state';

const threadRooms = (conversationId: string) => SIDES.map((side) => rooms.thread(conversationId, side));

/** Takes the parameters `conversationId` and `partyId`. */
export const isOwnThread = (side: Side) =>
  and(eq(scouts.conversationId, param('conversationId')), eq(partyColumn[side], param('partyId')));

const threadState = prepared((db, side: Side) => {
  const { id, status, expiresAt, ending, unansweredFrom, seekerReadSeq, companyReadSeq } = scouts;
  return db
    .select({
      id,
      status,
      expiresAt,
      ending,
      unansweredFrom,
      readSeq: { seeker: seekerReadSeq, company: companyReadSeq },
    })
    .from(scouts)
    .where(isOwnThread(side));
});

export async function findThread(context: Context, actor: Actor, conversationId: string) {
  const { side, partyId } = partyOf(actor);
  return found((await threadState(context.db, side).execute({ conversationId, partyId }))[0]);
}

/** A message as one side may see it. */
export function messageColumns(side: Side) {
  const { id, conversationId, seq, clientId, from, text, createdAt } = messages;
  const shared = {
    id,
    conversationId,
    seq,
    clientId,
    from,
    text,
    createdAt,
    sender: signatureOf(messages.signatureId),
  };
  return side === 'company' ? { ...shared, author: authorOf(messages.authorId) } : shared;
}

const messagePage = prepared((db, { side, forwards }: { side: Side; forwards: boolean }) =>
  db
    .select(messageColumns(side))
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, param('conversationId')),
        sql`${messages.seq} > ${param('after')}::bigint and ${messages.seq} < ${param('before')}::bigint`,
      ),
    )
    .orderBy((forwards ? asc : desc)(messages.seq))
    .limit(limitParam),
);

export async function readMessages(
  context: Context,
  actor: Actor,
  conversationId: string,
  query: MessageQuery,
): Promise<MessagePage> {
  const thread = await findThread(context, actor, conversationId);
  const { after = 0, before = Number.MAX_SAFE_INTEGER } = query;
  const page = messagePage(context.db, { side: partyOf(actor).side, forwards: query.after !== undefined });
  const rows = await page.execute({ limit: rowsToFetch(query), conversationId, after, before });
  const closeReason = closeReasonAt(thread, context.now());
  return {
    items: rows.slice(0, query.limit).sort((a, b) => a.seq - b.seq),
    hasMore: rows.length > query.limit,
    closed: closeReason !== null,
    closeReason,
    readSeq: thread.readSeq,
  };
}

const lockThread = prepared((db, side: Side) =>
  db.select().from(scouts).where(isOwnThread(side)).for('no key update'),
);

const storeReadMark = prepared((db, by: Side) => {
  const conversationId = param('conversationId');
  const later = db.$count(
    messages,
    and(
      eq(messages.conversationId, conversationId),
      gt(messages.seq, param('seq')),
      eq(messages.from, otherSide(by)),
    ),
  );
  return db
    .update(scouts)
    .set({
      [`${by}ReadSeq`]: param('readSeq'),
      [`${by}Unread`]: sql`least(${scouts[`${by}Unread`]}, ${later})`,
      [`${by}Notified`]: false,
    })
    .where(eq(scouts.conversationId, conversationId))
    .returning({ unreadCount: scouts[`${by}Unread`] });
});

export async function markRead(
  tx: Transaction,
  actor: Actor,
  { conversationId, seq: wanted = Infinity }: ReadInput,
) {
  const { side: by, partyId } = partyOf(actor);
  const scout = found((await lockThread(tx.db, by).execute({ conversationId, partyId }))[0]);
  const seq = Math.min(wanted, scout.lastSeq);
  if (seq <= scout[`${by}ReadSeq`]) return { seq: scout[`${by}ReadSeq`] };

  const unreadBefore = scout[`${by}Unread`];
  // A read mark would show the company that its "Deleted user" is still here.
  const isPrivate =
    by === 'seeker' &&
    closeReasonAt(scout, tx.now()) !== null &&
    (scout.ending === 'ended' || (await isGoneFrom(tx, actor.userId, scout.companyId)));
  const readSeq = isPrivate ? scout[`${by}ReadSeq`] : seq;
  const { unreadCount } = only(await storeReadMark(tx.db, by).execute({ conversationId, seq, readSeq }));
  if (scout[`${by}Notified`]) await markChatNoticesRead(tx, scout, by);
  const watching = isPrivate ? rooms.thread(conversationId, by) : threadRooms(conversationId);
  tx.announce(
    emit(watching, 'message:read', { conversationId, by, seq }),
    changed(sideRooms(scout, by), { patch: 'chat', scoutId: scout.id, unreadBefore, unreadCount }),
  );
  return { seq };
}
