import { SECOND } from '@job-scouting/contract/time';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useWatching } from '@/hooks/useWatching';
import { isGone } from '@/utils/apiError';
import type { CallOptions } from '../api/baseQuery';
import { useFailedRefresh } from './failedRefreshes';
import { refetchStarted, selectStale, type LiveState } from './stale';

const MAX_AGE = 30 * SECOND;
/** Long enough for a write's reply and the events about it to become one request. */
const SETTLE = 80;
const BURST_GAP = SECOND;

const isSettled = ({ api }: LiveState, key: string) =>
  ['fulfilled', 'rejected'].includes(api.queries[key]?.status ?? '');

/** A next page that failed has its own Retry, at the end of its list. */
function showsOldData({ api }: LiveState, key: string): boolean {
  const query = api.queries[key];
  if (query?.status !== 'rejected' || query.data === undefined) return false;
  return !isGone(query.error) && !('direction' in query && query.direction);
}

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

  const failed = useSelector((state: LiveState) => showsOldData(state, key));
  useFailedRefresh(failed && !!watching && !offScreen, fetchAgain);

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
