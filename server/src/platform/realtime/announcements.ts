import { describeChanges, type Change, type Patch, type Topic } from '@job-scouting/contract/changes';
import type { Side } from '@job-scouting/contract/scout-states';
import type { ServerPayloads } from '@job-scouting/contract/socket';

export const rooms = {
  /** For what operators take down. Nobody joins it: every client is told, in waves. */
  everyone: 'everyone',
  session: (id: string) => `session:${id}`,
  user: (id: string) => `user:${id}`,
  company: (id: string) => `company:${id}`,
  /** Those of one side who have the thread on screen. */
  thread: (conversationId: string, side: Side) => `thread:${conversationId}:${side}`,
};

/** Plain data, so a transaction can hold it back and other server processes can replay it. */
export type Announcement = { to: string[] } & (
  | { action: 'emit'; event: keyof ServerPayloads; payload: ServerPayloads[keyof ServerPayloads] }
  | { action: 'join'; room: string }
  | { action: 'disconnect' }
);

export function emit<Event extends keyof ServerPayloads>(
  to: string | string[],
  event: Event,
  payload: ServerPayloads[Event],
): Announcement {
  return { to: [to].flat(), action: 'emit', event, payload };
}

/** Name the thing where you can, as in `one('scouts', id)`: a bare topic has every query of it fetched again. */
export function changed(to: string | string[], ...what: (Topic | Change | Patch)[]): Announcement {
  return emit(to, 'changed', describeChanges(...what));
}

export function join(to: string, room: string): Announcement {
  return { to: [to], action: 'join', room };
}

export function disconnect(to: string[]): Announcement {
  return { to, action: 'disconnect' };
}
