import type { Scout } from '@job-scouting/contract/scouts';
import { chatTexts } from '@/constants/texts/chat';
import { useAutoRetry } from '@/hooks/useAutoRetry';
import { useOnline } from '@/hooks/useOnline';
import { useScoutOpening } from '@/hooks/useScoutOpening';
import { useSide } from '@/hooks/useSide';
import { useThreadState } from '@/hooks/useThread';
import { useRestriction } from '@/hooks/useWriteObstacle';
import { useProfileQuery } from '@/store/api/profile';
import type { Thread } from '@/utils/chat/thread';

/** Whether a message can be written now and, if something that a retry may cure is in the way, what that is. */
export function useComposerLock(scout: Scout, thread: Thread) {
  const closeReason = useThreadState(thread, 'closeReason') ?? scout.closeReason;
  const link = useThreadState(thread, 'link');
  const interrupted = !useOnline() || link === 'interrupted';
  const restriction = useRestriction();
  const opening = useScoutOpening(scout);

  const anonymous = useSide() === 'seeker' && scout.seeker?.fullName === undefined;
  const profile = useProfileQuery(undefined, { skip: !anonymous });
  // Without the profile, the seeker's own name would pass unnoticed.
  const lacksProfile = anonymous && !profile.data;
  const profileFailed = lacksProfile && profile.isError && !profile.isFetching;
  useAutoRetry(profileFailed, profile.refetch);

  const notReady = opening.failed || profileFailed ? chatTexts.notReady : undefined;
  return {
    closeReason,
    anonymous,
    /** What an anonymous seeker's messages are checked against. */
    identity: anonymous ? profile.data : undefined,
    editable: !(closeReason || restriction || interrupted || opening.unopened || lacksProfile),
    holdUp: interrupted ? chatTexts.reconnecting : notReady,
    retry() {
      thread.retry();
      if (opening.failed) opening.retry();
      if (profileFailed) void profile.refetch();
    },
  };
}
