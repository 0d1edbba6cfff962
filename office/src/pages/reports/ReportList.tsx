import type { ReportQuery } from '@job-scouting/contract/moderation/reports';
import { reportsApi } from '../../api/reports';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { ReportCard } from './ReportCard';

interface Props extends Pick<PagedListProps<unknown>, 'empty'> {
  query: Partial<ReportQuery>;
}

export function ReportList({ query, empty }: Props) {
  const list = reportsApi.useReportsInfiniteQuery(query);
  return (
    <PagedList list={list} empty={empty}>
      {(reports) => reports.map((report) => <ReportCard key={report.id} report={report} />)}
    </PagedList>
  );
}
