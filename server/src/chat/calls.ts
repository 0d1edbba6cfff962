import { conversationRef, readInput, sendInput } from '@job-scouting/contract/chat';
import { otherSide } from '@job-scouting/contract/scout-states';
import { partyOf } from '../platform/access/actors';
import { afterwards } from '../platform/afterwards';
import { rooms } from '../platform/realtime/announcements';
import { transact } from '../platform/context';
import { socketCall, type Caller } from '../platform/realtime/socket-calls';
import { markStateNoticesRead } from '../scouts/read-notices';
import { sendMessage, type Sent } from './sending';
import { findThread, markRead } from './thread';
import { noticeIfAway } from './unread-notices';

function acknowledge(caller: Caller, { message, unnoticed }: Sent) {
  if (unnoticed)
    afterwards(caller.context, 'message notice', noticeIfAway(caller, unnoticed, otherSide(message.from)));
  return { message };
}

export const chatCalls = [
  socketCall('conversation:join', conversationRef, async ({ context, actor, socket }, { conversationId }) => {
    const { id } = await findThread(context, actor, conversationId);
    if (socket.connected) await socket.join(rooms.thread(conversationId, partyOf(actor).side));
    await markStateNoticesRead(context, actor.userId, id);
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
