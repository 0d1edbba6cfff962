import { randomUUID } from 'node:crypto';
import type { Message, SendInput } from '@job-scouting/contract/chat';
import {
  closeReason,
  otherSide,
  SCOUT_STATUSES,
  statusAt,
  type ScoutStatus,
  type Side,
} from '@job-scouting/contract/scout-states';
import { and, eq, isNull, notExists, sql } from 'drizzle-orm';
import { isOneOf, NEXT_ORDINAL } from '../db/columns';
import { messages, scouts } from '../db/scouts';
import { partyOf, type Actor } from '../platform/actors';
import { changed, emit } from '../platform/announcements';
import type { Context } from '../platform/context';
import { param, prepared, sqlState, type Db } from '../platform/database';
import { refusal } from '../platform/errors';
import { partyRooms, type Parties } from '../scouts/notices';
import { currentStatus } from '../scouts/reading';
import { findThread, isOwnThread, threadRooms } from './thread';

const UNIQUE_VIOLATION = '23505';

function obstacle(from: Side, status: ScoutStatus, ended: boolean) {
  if (closeReason(status, ended)) return 'CONVERSATION_CLOSED';
  return from === 'seeker' && status === 'sent' ? 'SCOUT_NOT_OPENED' : undefined;
}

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
  const writable = SCOUT_STATUSES.filter((status) => !obstacle(from, status, false));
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

export async function sendMessage(context: Context, actor: Actor, input: SendInput): Promise<Sent> {
  const { side: from, partyId } = partyOf(actor);
  const { conversationId, text, clientId = null } = input;
  const draft = { id: randomUUID(), conversationId, clientId, from, text, createdAt: context.now() };
  const [thread] = actor.deletionRequestedAt
    ? []
    : await append(context.db, from)
        .execute({ ...draft, partyId })
        .catch((error: unknown) => {
          // A retry that ran beside its first copy.
          if (sqlState(error) === UNIQUE_VIOLATION) return [];
          throw error;
        });
  if (thread) {
    const message = { ...draft, seq: thread.seq };
    context.announce(
      emit(threadRooms(conversationId), 'message:new', message),
      changed(partyRooms(thread), 'scouts'),
    );
    return { message, unnoticed: thread.notified ? undefined : thread };
  }

  const state = await findThread(context, actor, conversationId);
  // Before the refusals: a retry of a stored message succeeds even if the thread has closed since.
  const [message] = await earlierCopy(context.db).execute(draft);
  if (message) return { message };
  const code = obstacle(from, statusAt(state, draft.createdAt), state.closedAt !== null);
  if (code === 'CONVERSATION_CLOSED') throw refusal(code);
  // With no obstacle left, the scout was opened only after the message was tried.
  throw refusal(actor.deletionRequestedAt ? 'DELETION_PENDING' : 'SCOUT_NOT_OPENED');
}
