import { LIMITS } from '@job-scouting/contract/limits';
import { Callout } from '@/components/ui/Callout';
import { colleagueTexts } from '@/constants/texts/colleagues';
import { useMembersInfiniteQuery } from '@/store/api/colleagues';

/** For a recruiter who is about to go. It stays away only when a colleague is known to remain. */
export function LastRecruiterWarning() {
  const { data } = useMembersInfiniteQuery({ limit: LIMITS.largestPage });
  const members = data?.pages[0]?.items;
  if (members?.some(({ isMe, deletionRequested }) => !isMe && !deletionRequested)) return null;
  return (
    <Callout
      tone="warning"
      icon="warning"
      title={members ? colleagueTexts.last : colleagueTexts.maybeLast}
      text={colleagueTexts.companyCloses}
    />
  );
}
