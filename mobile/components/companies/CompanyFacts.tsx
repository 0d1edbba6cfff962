import type { CompanySummary } from '@job-scouting/contract/companies';
import { StatusPill, Tag } from '@/components/ui/Badges';
import { Row } from '@/components/ui/Layout';
import { companyTexts } from '@/constants/texts/companies';
import { useCatalog } from '@/hooks/useCatalog';

/** A company's industry and area, and whether the operators have checked it. */
export function CompanyFacts({ company }: { company: CompanySummary }) {
  const { label } = useCatalog();
  return (
    <Row wrap>
      <Tag icon="briefcase-outline" label={label('industries', company.industry)} />
      <Tag icon="location-outline" label={label('areas', company.area)} />
      {company.verified ? (
        <StatusPill icon="shield-checkmark" tone="success" label={companyTexts.verified} />
      ) : (
        <UnverifiedPill label={companyTexts.unverified} />
      )}
    </Row>
  );
}

export function UnverifiedPill({ label }: { label: string }) {
  return <StatusPill icon="alert-circle" tone="warning" label={label} />;
}
