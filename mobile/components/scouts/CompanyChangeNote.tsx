import { isOpen } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { Callout } from '@/components/ui/Callout';
import { scoutTexts } from '@/constants/texts/scouts';
import { useScoutStatus } from '@/hooks/useScoutStatus';

/** Only a verified company can send a scout, so one that is unverified now has lost that. */
const lostVerification = ({ company }: Scout) => !company.verified && !company.gone;

function formerName({ company, formerNames }: Scout): string | undefined {
  return formerNames.find(({ name }) => name !== company.name)?.name;
}

export const companyHasChanged = (scout: Scout) => lostVerification(scout) || !!formerName(scout);

/** Tells the seeker that the company is not as it was when it sent the scout. */
export function CompanyChangeNote({ scout }: { scout: Scout }) {
  const open = isOpen(useScoutStatus(scout));
  const former = formerName(scout);
  const renamed = former && scoutTexts.formerly(former);
  if (!lostVerification(scout)) return renamed ? <Callout icon="swap-horizontal" text={renamed} /> : null;
  const advice = open ? scoutTexts.unverified : scoutTexts.noLongerVerified;
  return (
    <Callout
      tone="warning"
      icon="alert-circle"
      title={scoutTexts.unverifiedTitle}
      text={renamed ? `${renamed} ${advice}` : advice}
    />
  );
}
