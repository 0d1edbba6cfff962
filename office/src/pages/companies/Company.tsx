import type { CompanyFile } from '@job-scouting/contract/moderation/subjects';
import { useLabelOf } from '../../api/catalog';
import { companiesApi } from '../../api/companies';
import { Facts } from '../../components/Facts';
import { Heading } from '../../components/Heading';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { Time } from '../../components/Time';
import { Written } from '../../components/Written';
import { History } from '../log/History';
import { CompanySuspensionButton, RemoveLogoButton, VerificationButton } from './CompanyButtons';
import { EventTable, RecruiterTable } from './CompanyLists';
import { CompanyStatus, Evidence, Logo } from './CompanyParts';

export function Company({ id }: { id: string }) {
  const query = companiesApi.useCompanyQuery(id);
  const labelOf = useLabelOf();
  return (
    <QueryView
      query={query}
      missing={{
        icon: 'business-outline',
        title: 'There is no such company',
        hint: 'Find it by name under Companies.',
      }}
    >
      {(company) => (
        <>
          <Heading
            title={company.name}
            status={<CompanyStatus company={company} />}
            about={`${labelOf('industries', company.industry)} · ${labelOf('areas', company.area)}`}
          >
            <RemoveLogoButton company={company} />
            <CompanySuspensionButton company={company} />
            <VerificationButton company={company} />
          </Heading>
          <div className="tiles">
            <Tile icon="paper-plane-outline" count={company.scoutsSent} label="Scouts sent" />
            <Tile icon="checkmark-circle-outline" count={company.scoutsAccepted} label="Accepted" />
            <Tile icon="close-circle-outline" count={company.scoutsDeclined} label="Declined" />
            <Tile icon="ban-outline" count={company.blocks} label="Blocks received" />
          </div>
          <CompanyFacts company={company} />
          <Section title="Recruiters">
            <RecruiterTable id={id} />
          </Section>
          <Section title="Events">
            <EventTable id={id} />
          </Section>
          <History of={{ companyId: id }} />
        </>
      )}
    </QueryView>
  );
}

function CompanyFacts({ company }: { company: CompanyFile }) {
  const { createdAt, suspendedAt, formerNames, description, culture, logoUrl } = company;
  return (
    <Facts
      facts={{
        Logo: logoUrl && <Logo company={company} />,
        'Website and work e-mail': <Evidence company={company} />,
        Registered: <Time at={createdAt} />,
        Suspended: suspendedAt && <Time at={suspendedAt} />,
        'Former names':
          formerNames.length === 0
            ? 'None'
            : formerNames.map(({ name, renamedAt }, index) => (
                <p key={index}>
                  <strong>{name}</strong>, until <Time at={renamedAt} />
                </p>
              )),
        Description: description && <Written text={description} />,
        Culture: culture && <Written text={culture} />,
      }}
    />
  );
}
