import { randomUUID } from 'node:crypto';
import { one } from '@job-scouting/contract/changes';
import type { Message, SendInput } from '@job-scouting/contract/chat';
import { LIMITS } from '@job-scouting/contract/limits';
import { otherSide, type Side } from '@job-scouting/contract/scout-states';
import { DAY, shift } from '@job-scouting/contract/time';
import { and, eq, ne, notExists, sql } from 'drizzle-orm';
import { NEXT_ORDINAL } from '../db/columns';
import { messages, scouts } from '../db/scouts';
import { partyOf, type Actor } from '../platform/access/actors';
import { changed, emit, rooms } from '../platform/realtime/announcements';
import type { Context } from '../platform/context';
import { param, prepared } from '../platform/database/queries';
import { errorCode, fault, refusal } from '../platform/errors';
import { sideRooms, type Parties } from '../scouts/notices';
import { authorOf, signatureInUse, signatureOf } from '../scouts/senders';
import { closeReasonAt, hasOpenThread } from '../scouts/state';
import { findThread, isOwnThread, messageColumns } from './thread';

const UNIQUE_VIOLATION = '23505';

const isEarlierCopy = and(
  eq(messages.conversationId, param('conversationId')),
  eq(messages.from, param('from')),
  eq(messages.clientId, param('clientId')),
);

const earlierCopy = prepared((db, from: Side) =>
  db.select(messageColumns(from)).from(messages).where(isEarlierCopy),
);

/** The other side has not written since this one last did, and the day's count is still running. */
const isUnanswered = sql`coalesce(${scouts.unansweredFrom} = ${param('from')} and ${scouts.unansweredSince} > ${param('dayAgo')}, false)`;

/** One statement, whose lock on the scout's row gives out `seq` and orders the message against a close. */
const append = prepared((db, { from, limited }: { from: Side; limited: boolean }) => {
  const unread = `${otherSide(from)}Unread` as const;
  const { id, companyId, seekerId, conversationId, lastSeq, unanswered } = scouts;
  const thread = db.$with('thread').as(
    db
      .update(scouts)
      .set({
        lastSeq: sql`${lastSeq} + 1`,
        ordinal: NEXT_ORDINAL,
        [unread]: sql`${scouts[unread]} + 1`,
        unanswered: sql`case when ${isUnanswered} then ${unanswered} + 1 else 1 end`,
        unansweredFrom: from,
        unansweredSince: sql`case when ${isUnanswered} then ${scouts.unansweredSince} else ${param('createdAt')} end`,
      })
      .where(
        and(
          isOwnThread(from),
          hasOpenThread(param('createdAt')),
          from === 'seeker' ? ne(scouts.status, 'sent') : undefined,
          limited
            ? sql`not (${isUnanswered} and ${unanswered} >= ${LIMITS.unansweredMessagesPerDay})`
            : undefined,
          notExists(db.select({ id: messages.id }).from(messages).where(isEarlierCopy)),
        ),
      )
      .returning({
        id,
        companyId,
        seekerId,
        conversationId,
        seq: lastSeq,
        unreadCount: scouts[unread],
        notified: scouts[`${otherSide(from)}Notified`],
      }),
  );
  const signatureId = signatureInUse(param('authorId'));
  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (id, conversation_id, seq, client_id, sender, author_id, signature_id, text, created_at)
    select ${param('id')}, conversation_id, last_seq, ${param('clientId')}, ${param('from')},
      ${param('authorId')}, ${signatureId}, ${param('text')}, ${param('createdAt')}
    from thread`);
  return db
    .with(thread, stored)
    .select({
      scout: {
        id: thread.id,
        companyId: thread.companyId,
        seekerId: thread.seekerId,
        conversationId: thread.conversationId,
      },
      seq: thread.seq,
      unreadCount: thread.unreadCount,
      notified: thread.notified,
      sender: signatureOf(signatureId),
      author: authorOf(param('authorId')),
    })
    .from(thread);
});

export interface Sent {
  message: Message;
  /** The scout, when the receiving side has had no notice since it last read. */
  unnoticed?: Parties;
}

/** Stores the message if nothing stands in its way. */
async function appendMessage(
  context: Context,
  actor: Actor,
  { conversationId, text, clientId }: SendInput,
): Promise<Sent | undefined> {
  const { side: from, partyId } = partyOf(actor);
  const createdAt = context.now();
  const draft = { id: randomUUID(), conversationId, clientId: clientId ?? null, from, text, createdAt };
  const authorId = from === 'company' ? actor.userId : null;
  const [appended] = await append(context.db, { from, limited: context.settings.RATE_LIMITS })
    .execute({ partyId, authorId, dayAgo: shift(createdAt, -DAY), ...draft })
    .catch((error: unknown) => {
      // A retry that ran beside its first copy.
      if (errorCode(error) === UNIQUE_VIOLATION) return [];
      throw error;
    });
  if (!appended) return undefined;
  const { scout, seq, unreadCount, notified, sender, author } = appended;
  const seenBy = { seeker: { ...draft, seq, sender }, company: { ...draft, seq, sender, author } };
  context.announce(
    emit(rooms.thread(conversationId, 'seeker'), 'message:new', seenBy.seeker),
    emit(rooms.thread(conversationId, 'company'), 'message:new', seenBy.company),
    changed(sideRooms(scout, from), one('messages', scout.id)),
    changed(sideRooms(scout, otherSide(from)), one('messages', scout.id), {
      patch: 'chat',
      scoutId: scout.id,
      unreadBefore: unreadCount - 1,
      unreadCount,
    }),
  );
  return { message: seenBy[from], unnoticed: notified ? undefined : scout };
}

export async function sendMessage(context: Context, actor: Actor, input: SendInput): Promise<Sent> {
  const sent =
    actor.deletionRequestedAt || actor.suspended ? undefined : await appendMessage(context, actor, input);
  if (sent) return sent;

  const from = partyOf(actor).side;
  const { conversationId, clientId = null } = input;
  const thread = await findThread(context, actor, conversationId);
  // Before the refusals: a retry of a stored message succeeds even if the thread has closed since.
  const [message] = await earlierCopy(context.db, from).execute({ conversationId, from, clientId });
  if (message) return { message };
  if (actor.suspended) throw refusal('SUSPENDED');
  if (closeReasonAt(thread, context.now())) throw refusal('CONVERSATION_CLOSED');
  if (actor.deletionRequestedAt) throw refusal('DELETION_PENDING');
  // Not by the status, since the scout may have been opened in the meantime.
  if (from === 'seeker' && thread.unansweredFrom !== from) throw refusal('SCOUT_NOT_OPENED');
  throw fault(
    'RATE_LIMITED',
    `The limit is ${LIMITS.unansweredMessagesPerDay} unanswered messages a day in a conversation. Wait for a reply, or until tomorrow.`,
  );
}
