import { isOpen } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { Callout } from '@/components/ui/Callout';
import { scoutTexts } from '@/constants/texts/scouts';
import { useScoutStatus } from '@/hooks/useScoutStatus';
import { useSide } from '@/hooks/useSide';

/** What the company knows of the seeker. It goes by the data that the company gets, not by the status. */
export function DisclosureNote({ scout }: { scout: Scout }) {
  const { seeker, company } = scout;
  const open = isOpen(useScoutStatus(scout));
  const revealed = seeker?.fullName !== undefined;
  if (useSide() === 'company')
    return open && !revealed ? <Callout text={scoutTexts.anonymous.company} /> : null;

  if (!seeker) return <Callout text={scoutTexts.cutOff} />;
  if (revealed) return <Callout tone="success" icon="lock-open" text={scoutTexts.revealed(company.name)} />;
  return (
    <Callout text={open ? scoutTexts.anonymous.seeker(seeker.publicCode) : scoutTexts.stayedAnonymous} />
  );
}
