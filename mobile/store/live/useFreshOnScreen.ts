import { SECOND } from '@job-scouting/contract/time';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useWatching } from '@/hooks/useWatching';
import type { CallOptions } from '../api/baseQuery';
import { refetchStarted, selectStale, type LiveState } from './stale';

const MAX_AGE = 30 * SECOND;
/** Long enough for a write's reply and the events about it to become one request. */
const SETTLE = 80;
const BURST_GAP = SECOND;

const isSettled = ({ api }: LiveState, key: string) =>
  ['fulfilled', 'rejected'].includes(api.queries[key]?.status ?? '');

/** Fetches a query again while its screen can be seen: when it is stale, and when it comes into view old. */
export function useFreshOnScreen(key: string, refetch: () => unknown, { ageless, offScreen }: CallOptions) {
  const store = useStore<LiveState>();
  const watching = useWatching() || offScreen;
  const staleRequest = useSelector(
    (state: LiveState) =>
      watching && isSettled(state, key) && selectStale(state, key) && state.api.queries[key]?.requestId,
  );
  const nextAt = useRef(0);

  const fetchAgain = useCallback(() => {
    // Another part of the screen may have asked already.
    if (!isSettled(store.getState(), key)) return;
    store.dispatch(refetchStarted(key));
    refetch();
  }, [key, refetch, store]);

  useEffect(() => {
    if (!watching) return;
    const state = store.getState();
    const { fulfilledTimeStamp = 0, error } = state.api.queries[key] ?? {};
    const isOld = !ageless && Date.now() - fulfilledTimeStamp > MAX_AGE;
    if (isOld || error || selectStale(state, key)) fetchAgain();
  }, [ageless, fetchAgain, key, store, watching]);

  useEffect(() => {
    if (!staleRequest) return;
    const wait = Math.max(SETTLE, nextAt.current - performance.now());
    nextAt.current = performance.now() + wait + BURST_GAP;
    const timer = setTimeout(fetchAgain, wait);
    return () => clearTimeout(timer);
  }, [staleRequest, fetchAgain]);
}
