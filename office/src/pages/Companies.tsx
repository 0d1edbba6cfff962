import type { CatalogEntry } from '@job-scouting/contract/catalog';
import type { CompanyRecord } from '@job-scouting/contract/companies';
import { LIMITS } from '@job-scouting/contract/limits';
import { useState } from 'react';
import { operatorApi } from '../api/operator';
import { ConfirmButton } from '../components/ConfirmButton';
import { Filter } from '../components/Filter';
import { Heading } from '../components/Heading';
import { PagedTable } from '../components/PagedTable';
import { Status } from '../components/Status';
import { Time } from '../components/Time';

const labelOf = (id: string, entries: CatalogEntry[] = []) =>
  entries.find((entry) => entry.id === id)?.label ?? id;

export function Companies() {
  const [search, setSearch] = useState('');
  const [verified, setVerified] = useState<boolean>();
  const list = operatorApi.useCompaniesInfiniteQuery({ q: search.trim() || undefined, verified });
  const { data: catalog } = operatorApi.useCatalogQuery();

  return (
    <>
      <Heading
        title="Companies"
        about="Those awaiting verification come first. Until then they cannot send scouts."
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
        <Filter
          label="Status"
          choices={{ All: undefined, Waiting: false, Verified: true }}
          value={verified}
          onChange={setVerified}
        />
      </div>
      <PagedTable
        list={list}
        keyOf={(company) => company.id}
        empty={{
          icon: 'business-outline',
          title: 'No companies',
          hint: 'None matches this search and status.',
        }}
        columns={{
          Company: ({ name, industry, area }) => (
            <>
              <strong>{name}</strong>
              <small>
                {labelOf(industry, catalog?.industries)} · {labelOf(area, catalog?.areas)}
              </small>
            </>
          ),
          'Website and work e-mail': (company) => <Evidence company={company} />,
          Registered: (company) => <Time at={company.createdAt} />,
          Status: (company) =>
            company.verified ? <Status tint="green">Verified</Status> : <Status tint="amber">Waiting</Status>,
          Action: (company) =>
            company.verified ? <Unverify company={company} /> : <Verify company={company} />,
        }}
      />
    </>
  );
}

function Evidence({ company: { website, workEmail } }: { company: CompanyRecord }) {
  return (
    <div className="evidence">
      {website ? (
        <a href={website} target="_blank" rel="noreferrer">
          {website}
        </a>
      ) : (
        <small>No website given</small>
      )}
      {workEmail ? <a href={`mailto:${workEmail}`}>{workEmail}</a> : <small>No work e-mail given</small>}
    </div>
  );
}

function Verify({ company }: { company: CompanyRecord }) {
  const [verify] = operatorApi.useVerifyMutation();
  return (
    <ConfirmButton
      verb="Verify"
      subject={company.name}
      look="main"
      // The name makes the server refuse a company that was renamed after the operator saw it.
      act={() => verify({ id: company.id, name: company.name })}
      done={`${company.name} is verified.`}
    >
      <p>
        Its recruiters will see seekers’ photos, schools and introductions, and can send scouts. Check first
        that the website is this company’s, and that they answer at the work e-mail.
      </p>
      <Evidence company={company} />
    </ConfirmButton>
  );
}

function Unverify({ company }: { company: CompanyRecord }) {
  const [unverify] = operatorApi.useUnverifyMutation();
  return (
    <ConfirmButton
      verb="Unverify"
      subject={company.name}
      look="danger"
      act={() => unverify(company.id)}
      done={`${company.name} is no longer verified.`}
    >
      <p>
        It can then neither send scouts nor have one accepted. Seekers who already accepted stay known to it.
      </p>
    </ConfirmButton>
  );
}
