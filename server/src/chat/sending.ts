import { randomUUID } from 'node:crypto';
import type { Message, SendInput } from '@job-scouting/contract/chat';
import { closeReason, otherSide, SCOUT_STATUSES, type Side } from '@job-scouting/contract/scout-states';
import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import { isOneOf, NEXT_ORDINAL } from '../db/columns';
import { messages, scouts } from '../db/scouts';
import { partyOf, type Actor } from '../platform/access/actors';
import { changed, emit } from '../platform/realtime/announcements';
import type { Context } from '../platform/context';
import { param, prepared, type Db } from '../platform/database/queries';
import { errorCode, refusal } from '../platform/errors';
import { partyRooms, type Parties } from '../scouts/notices';
import { closeReasonAt, currentStatus } from '../scouts/reading';
import { findThread, isOwnThread, threadRooms } from './thread';

const UNIQUE_VIOLATION = '23505';

const selectEarlierCopy = (db: Db) =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, param('conversationId')),
        eq(messages.from, param('from')),
        eq(messages.clientId, param('clientId')),
      ),
    );

const earlierCopy = prepared(selectEarlierCopy);

/** One statement, whose lock on the scout's row gives out `seq` and orders the message against a close. */
const append = prepared((db, from: Side) => {
  const unread = `${otherSide(from)}Unread` as const;
  const writable = SCOUT_STATUSES.filter(
    (status) => !closeReason(status, false) && !(from === 'seeker' && status === 'sent'),
  );
  const { id, companyId, seekerId, conversationId, lastSeq } = scouts;
  const thread = db.$with('thread').as(
    db
      .update(scouts)
      .set({ lastSeq: sql`${lastSeq} + 1`, ordinal: NEXT_ORDINAL, [unread]: sql`${scouts[unread]} + 1` })
      .where(
        and(
          isOwnThread(from),
          isNull(scouts.closedAt),
          isOneOf(currentStatus(param('createdAt')), writable),
          notExists(selectEarlierCopy(db)),
        ),
      )
      .returning({
        id,
        companyId,
        seekerId,
        conversationId,
        seq: lastSeq,
        notified: scouts[`${otherSide(from)}Notified`],
      }),
  );
  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (id, conversation_id, seq, client_id, sender, text, created_at)
    select ${param('id')}, conversation_id, last_seq, ${param('clientId')}, ${param('from')}, ${param('text')}, ${param('createdAt')}
    from thread`);
  return db.with(thread, stored).select().from(thread);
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
  const draft = {
    id: randomUUID(),
    conversationId,
    clientId: clientId ?? null,
    from,
    text,
    createdAt: context.now(),
  };
  const [thread] = await append(context.db, from)
    .execute({ partyId, ...draft })
    .catch((error: unknown) => {
      // A retry that ran beside its first copy.
      if (errorCode(error) === UNIQUE_VIOLATION) return [];
      throw error;
    });
  if (!thread) return undefined;
  const message = { seq: thread.seq, ...draft };
  context.announce(
    emit(threadRooms(conversationId), 'message:new', message),
    changed(partyRooms(thread), 'scouts'),
  );
  return { message, unnoticed: thread.notified ? undefined : thread };
}

export async function sendMessage(context: Context, actor: Actor, input: SendInput): Promise<Sent> {
  const sent =
    actor.deletionRequestedAt || actor.suspended ? undefined : await appendMessage(context, actor, input);
  if (sent) return sent;

  const from = partyOf(actor).side;
  const { conversationId, clientId = null } = input;
  const thread = await findThread(context, actor, conversationId);
  // Before the refusals: a retry of a stored message succeeds even if the thread has closed since.
  const [message] = await earlierCopy(context.db).execute({ conversationId, from, clientId });
  if (message) return { message };
  if (closeReasonAt(thread, context.now())) throw refusal('CONVERSATION_CLOSED');
  if (actor.deletionRequestedAt) throw refusal('DELETION_PENDING');
  throw refusal(actor.suspended ? 'SUSPENDED' : 'SCOUT_NOT_OPENED');
}
