import { useEffect } from 'react';
import { useMoveScoutMutation, useScoutQuery } from '@/store/api/scouts';
import { useOnline } from './useOnline';
import { useSide } from './useSide';
import { useWatching } from './useWatching';

/** The query of a scout that is on screen in full. A new one becomes read once its seeker sees it. */
export function useOpenedScout(id: string) {
  const query = useScoutQuery(id);
  const [moveScout] = useMoveScoutMutation();
  const side = useSide();
  const watching = useWatching();
  const online = useOnline();
  const opens = side === 'seeker' && watching && online && query.currentData?.status === 'sent';

  useEffect(() => {
    if (opens) void moveScout({ id, move: 'read' });
  }, [id, moveScout, opens]);
  return query;
}
