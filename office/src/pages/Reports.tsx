import type { Report } from '@job-scouting/contract/moderation/reports';
import { useState } from 'react';
import { operatorApi } from '../api/operator';
import { ConfirmButton } from '../components/ConfirmButton';
import { Filter } from '../components/Filter';
import { Heading } from '../components/Heading';
import { PagedTable } from '../components/PagedTable';
import { Status } from '../components/Status';
import { Time } from '../components/Time';

const TARGET_NAMES = {
  company: 'Company page',
  seeker: 'Seeker profile',
  message: 'Chat message',
  scout: 'Scout',
  event: 'Event',
};

const subjectOf = (report: Report) => report.subject ?? 'Deleted user';

export function Reports() {
  const [resolved, setResolved] = useState(false);
  const list = operatorApi.useReportsInfiniteQuery({ resolved });
  const [resolve] = operatorApi.useResolveMutation();

  return (
    <>
      <Heading
        title="Reports"
        about="You see the reported item alone. The rest of a conversation stays private."
      />
      <div className="tools">
        <Filter
          label="Status"
          choices={{ Open: false, Resolved: true }}
          value={resolved}
          onChange={setResolved}
        />
      </div>
      <PagedTable
        list={list}
        keyOf={(report) => report.id}
        empty={{
          icon: 'flag-outline',
          title: resolved ? 'No resolved reports' : 'No open reports',
          hint: 'People report a company, a seeker or a message from the app.',
        }}
        columns={{
          Reported: (report) => (
            <>
              <strong>{subjectOf(report)}</strong>
              <small>{TARGET_NAMES[report.target]}</small>
              {report.content && <blockquote>{report.content}</blockquote>}
            </>
          ),
          Reason: ({ reason, reporterRole, createdAt }) => (
            <>
              <p className="written">{reason}</p>
              <small>
                From a {reporterRole ?? 'deleted user'}, <Time at={createdAt} />
              </small>
            </>
          ),
          Outcome: (report) =>
            report.resolvedAt ? (
              <>
                <Status tint="green">Resolved</Status>
                <small>
                  <Time at={report.resolvedAt} />
                </small>
              </>
            ) : (
              <ConfirmButton
                verb="Resolve"
                subject={`the report on ${subjectOf(report)}`}
                look="main"
                act={() => resolve(report.id)}
                done="The report is resolved."
              >
                <p>It moves to the resolved reports. Nothing happens to the reported account.</p>
              </ConfirmButton>
            ),
        }}
      />
    </>
  );
}
