import type { Scout } from '@job-scouting/contract/scouts';
import { useCallback, useEffect } from 'react';
import { useOpenScoutMutation } from '@/store/api/scouts';
import { useAutoRetry } from './useAutoRetry';
import { useSide } from './useSide';
import { useWatching } from './useWatching';
import { useWriteObstacle } from './useWriteObstacle';

/** For a scout that is on screen in full: a new one becomes read once its seeker sees it. */
export function useScoutOpening({ id, status }: Scout) {
  const [openScout, { isError }] = useOpenScoutMutation();
  const unopened = useSide() === 'seeker' && status === 'sent';
  const watching = useWatching();
  const due = !useWriteObstacle() && watching && unopened;
  const open = useCallback(() => void openScout(id), [id, openScout]);

  useEffect(() => {
    if (due) open();
  }, [due, open]);
  useAutoRetry(due && isError, open);
  return { unopened, failed: unopened && isError, retry: open };
}
