import { Heading } from '../../components/Heading';
import { StatusFilter, useStatus } from '../../components/StatusFilter';
import { ReportList } from './ReportList';

const STATUSES = { Open: { resolved: false }, Resolved: { resolved: true } };

export function Reports() {
  const { query } = useStatus(STATUSES);
  return (
    <>
      <Heading
        title="Reports"
        about="Act if a rule is broken, then resolve. You see the reported item alone: the rest of a chat stays private."
      />
      <div className="tools">
        <StatusFilter statuses={STATUSES} />
      </div>
      <ReportList
        query={query}
        empty={{
          icon: 'flag-outline',
          title: query.resolved ? 'No resolved reports' : 'No open reports',
          hint: 'People report a company, a seeker, a scout, an event or a message from the app.',
        }}
      />
    </>
  );
}
