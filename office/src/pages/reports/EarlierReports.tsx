import { reportsApi } from '../../api/reports';
import { PagedTable } from '../../components/PagedTable';
import { Time } from '../../components/Time';
import { ReportedText, ReportReason, ReportStatus, TARGET_NAMES } from './ReportParts';

export function EarlierReports({ than }: { than: string }) {
  const list = reportsApi.useReportsInfiniteQuery({ earlierThan: than });
  return (
    <PagedTable
      list={list}
      keyOf={(report) => report.id}
      empty="No earlier reports are left."
      columns={{
        Reported: ({ target, createdAt }) => (
          <>
            <strong>{TARGET_NAMES[target]}</strong>
            <small>
              <Time at={createdAt} />
            </small>
          </>
        ),
        Text: (report) => <ReportedText report={report} />,
        Reason: (report) => <ReportReason report={report} />,
        Outcome: (report) => <ReportStatus report={report} />,
      }}
    />
  );
}
