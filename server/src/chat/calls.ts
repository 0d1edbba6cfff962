import { conversationRef, readInput, sendInput } from '@job-scouting/contract/chat';
import { otherSide, type Side } from '@job-scouting/contract/scout-states';
import { and, eq, gt, not } from 'drizzle-orm';
import { scouts } from '../db/scouts';
import { partyOf } from '../platform/access/actors';
import { rooms } from '../platform/realtime/announcements';
import { transact } from '../platform/context';
import { loggable } from '../platform/errors';
import { socketCall, type Caller } from '../platform/realtime/socket-calls';
import { notifyParty, type Parties } from '../scouts/notices';
import { sendMessage, type Sent } from './sending';
import { findThread, markRead } from './thread';

/** One notice for a burst, and none for a side that has the thread on screen. */
async function noticeIfAway({ context, realtime }: Caller, scout: Parties, side: Side): Promise<void> {
  const notified = `${side}Notified` as const;
  if (await realtime.isAnyoneIn(rooms.thread(scout.conversationId, side))) return;
  await transact(context, async (tx) => {
    const stillDue = and(eq(scouts.id, scout.id), not(scouts[notified]), gt(scouts[`${side}Unread`], 0));
    const claimed = await tx.db
      .update(scouts)
      .set({ [notified]: true })
      .where(stillDue)
      .returning({ id: scouts.id });
    if (claimed.length === 0) return;
    await notifyParty(tx, [scout], side, 'newMessage', {
      subject: `chat:${scout.id}`,
    });
  });
}

function acknowledge(caller: Caller, { message, unnoticed }: Sent) {
  if (!unnoticed) return { message };
  // Not awaited: the message is stored, so its acknowledgement must not depend on the notice.
  noticeIfAway(caller, unnoticed, otherSide(message.from)).catch((error: unknown) =>
    caller.context.log.error({ error: loggable(error) }, 'message notice failed'),
  );
  return { message };
}

export const chatCalls = [
  socketCall('conversation:join', conversationRef, async ({ context, actor, socket }, { conversationId }) => {
    await findThread(context, actor, conversationId);
    if (socket.connected) await socket.join(rooms.thread(conversationId, partyOf(actor).side));
    return {};
  }),
  socketCall('conversation:leave', conversationRef, async ({ actor, socket }, { conversationId }) => {
    await socket.leave(rooms.thread(conversationId, partyOf(actor).side));
    return {};
  }),
  socketCall('message:send', sendInput, async (caller, input) =>
    acknowledge(caller, await sendMessage(caller.context, caller.actor, input)),
  ),
  socketCall('message:read', readInput, ({ context, actor }, input) =>
    transact(context, (tx) => markRead(tx, actor, input)),
  ),
];
