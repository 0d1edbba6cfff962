import { isOpen } from '@job-scouting/contract/scout-states';
import type { ScoutQuota, ScoutSummary } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { scoutFormTexts as texts } from '@/constants/texts/scoutForm';
import { formatDate } from '@/utils/dates';

interface Props {
  unverified: boolean;
  quota: ScoutQuota | undefined;
  /** The company's latest scout to this seeker. */
  latest: ScoutSummary | null | undefined;
}

const link = { variant: 'secondary', compact: true, style: { alignSelf: 'flex-start' } } as const;

/** Says why a scout would be refused, before the recruiter spends time on it. */
export function ScoutObstacle({ unverified, quota, latest }: Props) {
  const navigation = useNavigation();
  if (unverified) {
    return (
      <Callout tone="warning" icon="time" title={texts.ownUnverifiedTitle} text={texts.ownUnverified}>
        <Button {...link} label={texts.addDetails} onPress={() => navigation.navigate('CompanyEditor')} />
      </Callout>
    );
  }
  if (quota?.left === 0)
    return <Callout tone="warning" icon="hourglass" text={texts.quotaUsed(formatDate(quota.resetsAt))} />;
  if (latest?.waitUntil)
    return <Callout tone="warning" icon="hourglass" text={texts.wait(formatDate(latest.waitUntil))} />;
  if (!latest || !isOpen(latest.status)) return null;
  return (
    <Callout tone="warning" icon="paper-plane" text={texts.alreadyOpen(latest.position)}>
      <Button
        {...link}
        label={texts.viewScout}
        onPress={() => navigation.navigate('Scout', { id: latest.id })}
      />
    </Callout>
  );
}
