import { Notice } from '@/components/ui/Notice';
import { seekerTexts } from '@/constants/texts/seekers';
import { useOwnCompanyQuery } from '@/store/api/ownCompany';

/** Says why cards are thin while the recruiter's company waits for verification. */
export function UnverifiedNote() {
  if (useOwnCompanyQuery().data?.verified !== false) return null;
  return (
    <Notice tone="warning" icon="time" title={seekerTexts.unverifiedTitle} text={seekerTexts.unverified} />
  );
}
