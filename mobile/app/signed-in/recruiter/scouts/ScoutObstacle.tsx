import type { CompanyRecord } from '@job-scouting/contract/companies';
import { isOpen } from '@job-scouting/contract/scout-states';
import type { ScoutQuota, ScoutSummary } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { scoutFormTexts as texts } from '@/constants/texts/scoutForm';
import { formatDate } from '@/utils/dates';
import { AwaitingVerification } from '../company/AwaitingVerification';

interface Props {
  company: CompanyRecord | undefined;
  quota: ScoutQuota | undefined;
  /** The company's latest scout to this seeker. */
  latest: ScoutSummary | null | undefined;
}

/** Says why a scout would be refused, before the recruiter spends time on it. */
export function ScoutObstacle({ company, quota, latest }: Props) {
  const navigation = useNavigation();
  if (company?.verified === false) return <AwaitingVerification company={company} />;
  if (quota?.left === 0)
    return <Callout tone="warning" icon="hourglass" text={texts.quotaUsed(formatDate(quota.resetsAt))} />;
  if (latest?.waitUntil)
    return <Callout tone="warning" icon="hourglass" text={texts.wait(formatDate(latest.waitUntil))} />;
  if (!latest || !isOpen(latest.status)) return null;
  return (
    <Callout tone="warning" icon="paper-plane" text={texts.alreadyOpen(latest.position)}>
      <Button
        compact
        variant="secondary"
        label={texts.viewScout}
        onPress={() => navigation.navigate('Scout', { id: latest.id })}
      />
    </Callout>
  );
}
