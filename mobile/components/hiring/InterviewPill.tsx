import type { Interview } from '@job-scouting/contract/interviews';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { StatusPill } from '@/components/ui/Badges';
import { interviewTexts as texts } from '@/constants/texts/interviews';
import { useNow } from '@/hooks/useNow';
import { useSide } from '@/hooks/useSide';
import { interviewPhase } from './interviewPhase';

/** The state of an interview, or the countdown to it. */
export function InterviewPill({ interview }: { interview: Interview }) {
  const side = useSide();
  const now = useNow();
  const phase = interviewPhase(interview, now);
  switch (phase) {
    case 'proposed':
      return <StatusPill tone="warning" icon="hourglass" label={texts.proposed[side]} />;
    case 'coming': {
      const distance = formatDistanceStrict(interview.startsAt ?? now, now);
      return <StatusPill tone="success" icon="time" label={texts.startsIn(distance)} />;
    }
    case 'underWay':
      return <StatusPill tone="success" icon="radio-button-on" label={texts.underWay} />;
    case 'cancelled':
      return <StatusPill tone="danger" icon="close-circle" label={texts.cancelled} />;
    default:
      return <StatusPill tone="neutral" icon="time" label={texts[phase]} />;
  }
}
