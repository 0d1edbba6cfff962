import type { Report, ReportOutcome } from '@job-scouting/contract/moderation/reports';
import type { ReportTarget } from '@job-scouting/contract/reports';
import { Status } from '../../components/Status';
import { Written } from '../../components/Written';

export const TARGET_NAMES: Record<ReportTarget, string> = {
  company: 'Company page',
  seeker: 'Seeker profile',
  message: 'Chat message',
  scout: 'Scout',
  event: 'Event',
};

export const OUTCOME_NAMES: Record<ReportOutcome, string> = {
  actionTaken: 'Action taken',
  noAction: 'No rule broken',
};

export const reportName = ({ subject }: Pick<Report, 'subject'>) =>
  `the report on ${subject ?? 'a deleted user'}`;

export function ReportStatus({ report: { resolvedAt, outcome } }: { report: Report }) {
  if (!resolvedAt) return <Status tint="amber">Open</Status>;
  return (
    <Status tint={outcome === 'noAction' ? 'grey' : 'green'}>
      {outcome ? OUTCOME_NAMES[outcome] : 'Resolved'}
    </Status>
  );
}

export function ReportedText({ report: { subject, content, details } }: { report: Report }) {
  if (!content && !details)
    return <small>{subject ? 'It had no text.' : 'The text went with its author’s account.'}</small>;
  return (
    <blockquote>
      {content && <Written text={content} />}
      {details && <Written text={details} />}
    </blockquote>
  );
}

export function ReportReason({ report: { reason } }: { report: Report }) {
  return reason ? <Written text={reason} /> : <small>The reason went with its author’s account.</small>;
}
