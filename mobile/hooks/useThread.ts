import type { Scout } from '@job-scouting/contract/scouts';
import { randomUUID } from 'expo-crypto';
import { useEffect, useSyncExternalStore } from 'react';
import { scoutsApi } from '@/store/api/scouts';
import { useAppDispatch } from '@/store/hooks';
import { Thread, type ThreadOptions, type ThreadState } from '@/utils/chat/thread';
import type { Transport } from '@/utils/realtime/transport';
import { useSide } from './useSide';
import { useTransport } from './useTransport';
import { useWatching } from './useWatching';

/** Held by the session's transport, so signing out lets go of every message. */
const sessions = new WeakMap<Transport, Map<string, Thread>>();

function threadFor(options: ThreadOptions): Thread {
  const threads = sessions.get(options.transport) ?? new Map<string, Thread>();
  const thread = threads.get(options.conversationId) ?? new Thread(options);
  sessions.set(options.transport, threads.set(options.conversationId, thread));
  return thread;
}

/** A scout's thread, joined and marked read for as long as the person can see this screen. */
export function useThread(scout: Scout): Thread {
  const { conversationId } = scout;
  const dispatch = useAppDispatch();
  const watching = useWatching();
  const thread = threadFor({
    conversationId,
    side: useSide(),
    transport: useTransport(),
    newClientId: randomUUID,
    async fetchPage(query) {
      const options = { subscribe: false, forceRefetch: true };
      const { data, error } = await dispatch(
        scoutsApi.endpoints.messages.initiate({ conversationId, ...query }, options),
      );
      return data && !error ? data : null;
    },
  });

  useEffect(() => (watching ? thread.watch() : undefined), [thread, watching]);
  // A phone stops timers in the background, so the expiry is looked at again on return.
  useEffect(() => thread.follow(scout), [thread, scout, watching]);
  return thread;
}

/** One part of a thread's state. The component draws again only when that part changes. */
export function useThreadState<Key extends keyof ThreadState>(thread: Thread, key: Key): ThreadState[Key] {
  return useSyncExternalStore(thread.subscribe, () => thread.state[key]);
}
