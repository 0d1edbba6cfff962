import type { Scout } from '@job-scouting/contract/scouts';
import { useEffect, useSyncExternalStore } from 'react';
import { useAppDispatch } from '@/store/hooks';
import { threadFor } from '@/store/threads';
import { countUnseen } from '@/utils/chat/reading';
import type { Thread } from '@/utils/chat/thread';
import type { ThreadState } from '@/utils/chat/threadStore';
import { useSide } from './useSide';
import { useTransport } from './useTransport';
import { useWatching } from './useWatching';

/** A scout's thread, joined for as long as the person can see this screen. */
export function useThread(scout: Scout): Thread {
  const dispatch = useAppDispatch();
  const watching = useWatching();
  const thread = dispatch(threadFor(useTransport(), scout.conversationId));

  useEffect(() => (watching ? thread.watch() : undefined), [thread, watching]);
  // A phone stops timers in the background, so the expiry is looked at again on return.
  useEffect(() => thread.follow(scout), [thread, scout, watching]);
  return thread;
}

/** One part of a thread's state. The component draws again only when that part changes. */
export function useThreadState<Key extends keyof ThreadState>(thread: Thread, key: Key): ThreadState[Key] {
  return useSyncExternalStore(thread.subscribe, () => thread.state[key]);
}

/** How many of the other side's messages have not been on screen. */
export function useUnseenCount(thread: Thread): number {
  const side = useSide();
  return useSyncExternalStore(thread.subscribe, () => countUnseen(thread.state, side));
}
