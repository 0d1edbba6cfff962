import { useAddress } from '../../address';
import { Heading } from '../../components/Heading';
import { StatusFilter, useStatus } from '../../components/StatusFilter';
import { COMPANY_STATUSES, CompanyTable } from './CompanyTable';
import { NameSearch } from './NameSearch';

export function Companies() {
  const { q } = useAddress().filters;
  const status = useStatus(COMPANY_STATUSES);
  return (
    <>
      <Heading
        title="Companies"
        about="Those awaiting verification come first. If one is a fraud, open it and suspend it."
      />
      <div className="tools">
        <NameSearch />
        <StatusFilter statuses={COMPANY_STATUSES} />
      </div>
      <CompanyTable query={{ ...status.query, q: q?.trim() || undefined }} />
    </>
  );
}
