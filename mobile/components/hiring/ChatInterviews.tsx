import { LIMITS } from '@job-scouting/contract/limits';
import type { Scout } from '@job-scouting/contract/scouts';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { interviewTexts as texts } from '@/constants/texts/interviews';
import { SPACE } from '@/constants/theme';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { useNow } from '@/hooks/useNow';
import { useInterviewsQuery } from '@/store/api/interviews';
import { InterviewCard } from './InterviewCard';
import { interviewPhase, isCurrent } from './interviewPhase';
import { ProposeButton } from './ProposeButton';

/** The end of a thread: its interviews to come, or else the latest one until the conversation has moved on. */
export function ChatInterviews({ scout, lastMessageAt = '' }: { scout: Scout; lastMessageAt?: string }) {
  const now = useNow();
  // Above a keyboard there is room only for the messages that are being answered.
  const typing = useKeyboardVisible();
  const { id, status } = scout;
  const { data, error, refetch } = useInterviewsQuery(
    { id, limit: LIMITS.interviewsPerScout },
    { skip: status !== 'accepted' },
  );
  if (!data)
    return error ? (
      <Button variant="link" label={texts.reload} needsConnection allowed="whileDeleting" onPress={refetch} />
    ) : null;

  const current = data.items.filter((interview) => isCurrent(interviewPhase(interview, now))).reverse();
  const justEnded = data.items.slice(0, 1).filter(({ currentUntil }) => currentUntil > lastMessageAt);
  return (
    <Column style={{ paddingTop: SPACE.sm, display: typing ? 'none' : 'flex' }}>
      {(current.length > 0 ? current : justEnded).map((interview) => (
        <InterviewCard key={interview.id} interview={interview} scout={scout} />
      ))}
      {current.length === 0 && <ProposeButton scout={scout} label={texts.propose} />}
    </Column>
  );
}
