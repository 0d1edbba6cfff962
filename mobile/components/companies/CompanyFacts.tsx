import type { CompanySummary } from '@job-scouting/contract/companies';
import type { ReactNode } from 'react';
import { StatusPill, Tag } from '@/components/ui/Badges';
import { Row } from '@/components/ui/Layout';
import { companyTexts } from '@/constants/texts/companies';
import { useCatalog } from '@/hooks/useCatalog';

/** A company's industry and area, and whether the operators have checked it. */
export function CompanyFacts({ company, children }: { company: CompanySummary; children?: ReactNode }) {
  const { label } = useCatalog();
  return (
    <Row wrap>
      <Tag icon="briefcase-outline" label={label('industries', company.industry)} />
      <Tag icon="location-outline" label={label('areas', company.area)} />
      <Standing company={company} />
      {children}
    </Row>
  );
}

function Standing({ company: { gone, verified } }: { company: CompanySummary }) {
  if (gone) return <StatusPill icon="exit" tone="neutral" label={companyTexts.gone} />;
  if (!verified) return <UnverifiedPill label={companyTexts.unverified} />;
  return <StatusPill icon="shield-checkmark" tone="success" label={companyTexts.verified} />;
}

export function UnverifiedPill({ label }: { label: string }) {
  return <StatusPill icon="alert-circle" tone="warning" label={label} />;
}
