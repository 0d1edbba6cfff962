import { Callout } from '@/components/ui/Callout';
import { seekerTexts } from '@/constants/texts/seekers';
import { useOwnCompanyQuery } from '@/store/api/ownCompany';

/** Says why cards are thin while the recruiter's company waits for verification. */
export function UnverifiedNote() {
  if (useOwnCompanyQuery().data?.verified !== false) return null;
  return (
    <Callout tone="warning" icon="time" title={seekerTexts.unverifiedTitle} text={seekerTexts.unverified} />
  );
}
