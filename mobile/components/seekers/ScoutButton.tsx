import { isOpen, statusAt } from '@job-scouting/contract/scout-states';
import type { SeekerResult } from '@job-scouting/contract/search';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconText } from '@/components/ui/IconText';
import { scoutFormTexts } from '@/constants/texts/scoutForm';
import { seekerTexts } from '@/constants/texts/seekers';
import { formatDate, now } from '@/utils/dates';
import { seekerName } from './seekerName';

/** Leads to the scout whose conversation is open, and otherwise to a new one, or says until when that must wait. */
export function ScoutButton({
  seeker,
  scout,
  interested,
  compact,
}: Pick<SeekerResult, 'seeker' | 'scout'> & { interested?: boolean; compact?: boolean }) {
  const navigation = useNavigation();
  const name = seekerName(seeker);
  if (scout && !scout.closeReason && (scout.status === 'accepted' || isOpen(statusAt(scout, now())))) {
    return (
      <Button
        compact={compact}
        variant={compact ? 'secondary' : 'primary'}
        icon="chatbubbles-outline"
        label={seekerTexts.openScout}
        aria-label={compact ? seekerTexts.openScoutTo(name) : undefined}
        onPress={() => navigation.navigate('Scout', { id: scout.id })}
      />
    );
  }
  if (scout?.waitUntil) {
    const day = formatDate(scout.waitUntil);
    return compact ? (
      <IconText icon="hourglass-outline" color="secondary">
        {scoutFormTexts.shortWait(day)}
      </IconText>
    ) : (
      <Callout tone="warning" icon="hourglass" text={scoutFormTexts.wait(day)} />
    );
  }
  return (
    <Button
      compact={compact}
      // In a list, green is kept for the people who are waiting for it.
      variant={compact && !interested ? 'secondary' : 'primary'}
      icon="paper-plane"
      label={seekerTexts.sendScout}
      aria-label={compact ? seekerTexts.sendScoutTo(name) : undefined}
      onPress={() => navigation.navigate('ScoutForm', { publicCode: seeker.publicCode })}
    />
  );
}
