import { useEffect, useRef } from 'react';
import { pauseAfter } from '@/utils/chat/stepper';

/** Calls `retry` after each failure, with a growing pause. `failed` must turn false while a try is under way. */
export function useAutoRetry(failed: boolean, retry: () => unknown): void {
  const tries = useRef(0);
  useEffect(() => {
    if (!failed) return;
    const timer = setTimeout(retry, pauseAfter(tries.current++));
    return () => clearTimeout(timer);
  }, [failed, retry]);
}
