import { statusAt, type ScoutStatus } from '@job-scouting/contract/scout-states';
import type { ScoutSummary } from '@job-scouting/contract/scouts';
import { useCallback, useSyncExternalStore } from 'react';
import { onExpiry } from '@/utils/chat/expiry';
import { now } from '@/utils/dates';

/** The scout's status, which turns to expired on the instant, without waiting for the server. */
export function useScoutStatus({
  status,
  expiresAt,
}: Pick<ScoutSummary, 'status' | 'expiresAt'>): ScoutStatus {
  return useSyncExternalStore(
    useCallback((onChange) => onExpiry({ status, expiresAt }, onChange), [status, expiresAt]),
    () => statusAt({ status, expiresAt }, now()),
  );
}
