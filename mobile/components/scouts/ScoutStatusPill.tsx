import { isOpen, type ScoutStatus } from '@job-scouting/contract/scout-states';
import type { ScoutSummary } from '@job-scouting/contract/scouts';
import { MINUTE, type Instant } from '@job-scouting/contract/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState } from 'react';
import { StatusPill } from '@/components/ui/Badges';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { scoutTexts } from '@/constants/texts/scouts';
import type { Ink, Tone } from '@/constants/theme';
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
  scout: Pick<ScoutSummary, 'status' | 'expiresAt'>;
}

export function ScoutStatusPill({ scout }: Props) {
  const status = useScoutStatus(scout);
  return <StatusPill label={scoutTexts.statuses[useSide()][status]} {...SCOUT_LOOKS[status]} />;
}

/** The pill, and the time left while the scout is open. */
export function ScoutStatusLine({ scout, color }: Props & { color?: Ink }) {
  return (
    <Row wrap>
      <ScoutStatusPill scout={scout} />
      {isOpen(useScoutStatus(scout)) && <TimeLeft until={scout.expiresAt} color={color} />}
    </Row>
  );
}

function TimeLeft({ until, color }: { until: Instant; color?: Ink }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="caption" color={color}>
      {scoutTexts.timeLeft(formatDistanceStrict(until, now))}
    </Text>
  );
}
