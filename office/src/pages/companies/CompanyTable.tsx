import type { OperatorCompanyQuery } from '@job-scouting/contract/moderation/subjects';
import { useLabelOf } from '../../api/catalog';
import { companiesApi } from '../../api/companies';
import { PagedTable } from '../../components/PagedTable';
import { Time } from '../../components/Time';
import { CompanySuspensionButton, VerificationButton } from './CompanyButtons';
import { CompanyLink, CompanyStatus, Evidence } from './CompanyParts';

export const COMPANY_STATUSES = {
  All: {},
  Waiting: { verified: false, suspended: false },
  Verified: { verified: true, suspended: false },
  Suspended: { suspended: true },
};

export function CompanyTable({ query }: { query: Partial<OperatorCompanyQuery> }) {
  const list = companiesApi.useCompaniesInfiniteQuery(query);
  const labelOf = useLabelOf();
  return (
    <PagedTable
      list={list}
      keyOf={(company) => company.id}
      empty={{
        icon: 'business-outline',
        title: 'No companies',
        hint: Object.values(query).some((value) => value !== undefined)
          ? 'Try another name or status.'
          : 'They appear here when a recruiter signs up in the app.',
      }}
      columns={{
        Company: ({ id, name, industry, area }) => (
          <>
            <strong>
              <CompanyLink id={id} name={name} />
            </strong>
            <small>
              {labelOf('industries', industry)} · {labelOf('areas', area)}
            </small>
          </>
        ),
        'Website and work e-mail': (company) => <Evidence company={company} />,
        Registered: (company) => <Time at={company.createdAt} />,
        Status: (company) => <CompanyStatus company={company} />,
        Action: (company) =>
          company.suspendedAt ? (
            <CompanySuspensionButton company={company} />
          ) : (
            <VerificationButton company={company} />
          ),
      }}
    />
  );
}
