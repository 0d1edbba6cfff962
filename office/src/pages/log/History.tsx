import { Section } from '../../components/Section';
import { ReportList } from '../reports/ReportList';
import { LogTable } from './LogTable';

/** What was reported about one company or seeker, and what operators did. */
export function History({ of: subject }: { of: { companyId: string } | { publicCode: string } }) {
  return (
    <>
      <Section title="Reports">
        <ReportList query={subject} empty="Nobody has sent a report." />
      </Section>
      <Section title="Log">
        <LogTable query={subject} empty="No operator has acted here." />
      </Section>
    </>
  );
}
