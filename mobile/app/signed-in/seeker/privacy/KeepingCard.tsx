import type { Company } from '@job-scouting/contract/companies';
import { FormSection } from '@/components/form/Field';
import { Callout } from '@/components/ui/Callout';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { BlockButton } from './BlockButtons';
import { CompanyLine } from './CompanyLine';

/** The companies that the seeker hides from, whose open or accepted scout goes on. */
export function KeepingCard({ companies }: { companies: Company[] }) {
  if (companies.length === 0) return null;
  return (
    <FormSection title={texts.keepingCard}>
      <Callout tone="warning" icon="time-outline" text={texts.keepingCardLine} />
      {companies.map((company) => (
        <CompanyLine key={company.id} company={company}>
          <BlockButton company={company} />
        </CompanyLine>
      ))}
    </FormSection>
  );
}
