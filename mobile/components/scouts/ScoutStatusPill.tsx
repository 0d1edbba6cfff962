import { isOpen, type ScoutStatus } from '@job-scouting/contract/scout-states';
import type { Scout, ScoutSummary } from '@job-scouting/contract/scouts';
import type { Instant } from '@job-scouting/contract/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { StatusPill } from '@/components/ui/Badges';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { scoutTexts } from '@/constants/texts/scouts';
import type { Ink, Tone } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useScoutStatus } from '@/hooks/useScoutStatus';
import { useSide } from '@/hooks/useSide';

export const SCOUT_LOOKS: Record<ScoutStatus, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'paper-plane', tone: 'info' },
  read: { icon: 'mail-open', tone: 'warning' },
  accepted: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'danger' },
  expired: { icon: 'hourglass', tone: 'neutral' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
};

interface Props {
  scout: Pick<ScoutSummary, 'status' | 'expiresAt'> & Partial<Pick<Scout, 'closeReason' | 'declineReason'>>;
}

export function ScoutStatusPill({ scout }: Props) {
  const status = useScoutStatus(scout);
  return <StatusPill label={scoutTexts.statuses[useSide()][status]} {...SCOUT_LOOKS[status]} />;
}

/** The pill, then the time left, the reason for a decline, or that an accepted scout's chat is closed. */
export function ScoutStatusLine({ scout, color }: Props & { color?: Ink }) {
  const { status, closeReason, declineReason } = scout;
  const closed = status === 'accepted' && closeReason && scoutTexts.chatClosed;
  const remark = declineReason ? scoutTexts.reasonGiven(scoutTexts.declineReasons[declineReason]) : closed;
  return (
    <Row wrap>
      <ScoutStatusPill scout={scout} />
      {isOpen(useScoutStatus(scout)) && <TimeLeft until={scout.expiresAt} color={color} />}
      {remark ? (
        <Text variant="caption" color={color}>
          {remark}
        </Text>
      ) : null}
    </Row>
  );
}

function TimeLeft({ until, color }: { until: Instant; color?: Ink }) {
  const now = useNow();
  return (
    <Text variant="caption" color={color}>
      {scoutTexts.timeLeft(formatDistanceStrict(until, now))}
    </Text>
  );
}
