import { figuresApi } from '../../api/figures';
import { Heading } from '../../components/Heading';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { COMPANY_STATUSES, CompanyTable } from '../companies/CompanyTable';
import { DueStatus } from '../deletions/DueStatus';
import { WeekChart } from './WeekChart';

export function Overview() {
  const query = figuresApi.useFiguresQuery();
  return (
    <>
      <Heading title="Overview" about="What is waiting for an operator, and how the service is used." />
      <QueryView query={query}>
        {({ waiting, nextDeletionDueAt, weeks }) => (
          <>
            <div className="tiles">
              <Tile
                href="#companies?status=Waiting"
                icon="business-outline"
                count={waiting.verifications}
                label="Companies to verify"
              />
              <Tile href="#reports" icon="flag-outline" count={waiting.reports} label="Open reports" />
              <Tile
                href="#deletions"
                icon="trash-outline"
                count={waiting.deletions}
                label="Deletion requests"
              >
                {nextDeletionDueAt && <DueStatus dueAt={nextDeletionDueAt} />}
              </Tile>
            </div>
            <Section title="By week">
              <div className="charts">
                <WeekChart title="Sign-ups" about="New accounts" weeks={weeks} of="signUps" />
                <WeekChart
                  title="Visible profiles"
                  about="Of each week’s sign-ups, those visible now"
                  weeks={weeks}
                  of="visibleProfiles"
                />
                <WeekChart title="Scouts" about="Sent by companies" weeks={weeks} of="scouts" />
                <WeekChart
                  title="Acceptances"
                  about="Scouts that seekers accepted"
                  weeks={weeks}
                  of="acceptances"
                />
              </div>
            </Section>
            {waiting.verifications > 0 && (
              <Section title="Waiting for verification">
                <CompanyTable query={COMPANY_STATUSES.Waiting} />
              </Section>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
