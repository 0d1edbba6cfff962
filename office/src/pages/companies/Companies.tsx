import { LIMITS } from '@job-scouting/contract/limits';
import { useState } from 'react';
import { Filter } from '../../components/Filter';
import { Heading } from '../../components/Heading';
import { COMPANY_FILTERS, CompanyTable } from './CompanyTable';

export function Companies() {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(COMPANY_FILTERS.All);
  return (
    <>
      <Heading
        title="Companies"
        about="Those awaiting verification come first. Open one to see its record, or to suspend it."
      />
      <div className="tools">
        <input
          type="search"
          aria-label="Search by name"
          placeholder="Search by name"
          maxLength={LIMITS.searchText}
          value={search}
          onChange={(event) => setSearch(event.target.value)}
        />
        <Filter label="Status" choices={COMPANY_FILTERS} value={status} onChange={setStatus} />
      </div>
      <CompanyTable query={{ ...status, q: search.trim() || undefined }} />
    </>
  );
}
