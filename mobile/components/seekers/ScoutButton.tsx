import { isOpen, statusAt } from '@job-scouting/contract/scout-states';
import type { SeekerResult } from '@job-scouting/contract/search';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { seekerTexts } from '@/constants/texts/seekers';
import { now } from '@/utils/dates';
import { seekerName } from './SeekerCard';

/** Leads to the scout that is open or accepted, and otherwise to a new one. */
export function ScoutButton({
  seeker,
  scout,
  compact,
}: Omit<SeekerResult, 'favorite'> & { compact?: boolean }) {
  const navigation = useNavigation();
  const name = seekerName(seeker);
  if (scout && (scout.status === 'accepted' || isOpen(statusAt(scout, now())))) {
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
  return (
    <Button
      compact={compact}
      icon="paper-plane"
      label={seekerTexts.sendScout}
      aria-label={compact ? seekerTexts.sendScoutTo(name) : undefined}
      onPress={() => navigation.navigate('ScoutForm', { publicCode: seeker.publicCode })}
    />
  );
}
