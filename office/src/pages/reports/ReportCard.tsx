import type { Report } from '@job-scouting/contract/moderation/reports';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Status } from '../../components/Status';
import { Time } from '../../components/Time';
import { DialogButton } from '../../dialogs/DialogButton';
import { CancelEventButton, CompanySuspensionButton, RemoveLogoButton } from '../companies/CompanyButtons';
import { CompanyLink, Logo } from '../companies/CompanyParts';
import { Photo, SeekerButtons, SeekerLink } from '../seekers/SeekerParts';
import { EarlierReports } from './EarlierReports';
import { ReportedText, reportName, ReportReason, ReportStatus, TARGET_NAMES } from './ReportParts';

export function ReportCard({ report }: { report: Report }) {
  const { target, company, profile, event, earlierReports, resolvedAt } = report;
  const [showsEarlier, setShowsEarlier] = useState(false);
  return (
    <article className="card report">
      <header className="titled">
        <strong>
          {company && <CompanyLink {...company} />}
          {profile && <SeekerLink publicCode={profile.publicCode} />}
          {!report.subject && 'Deleted user'}
        </strong>
        <span className="status">{TARGET_NAMES[target]}</span>
        {(company?.suspendedAt || profile?.suspended) && <Status tint="red">Suspended</Status>}
        {event?.status === 'cancelled' && <Status tint="red">Event cancelled</Status>}
        <small>
          <Time at={report.createdAt} />
        </small>
      </header>
      <div className="sides">
        <div>
          <p className="caption">The text when it was reported</p>
          <ReportedText report={report} />
        </div>
        <div>
          <p className="caption">Why a {report.reporterRole ?? 'deleted user'} reported it</p>
          <ReportReason report={report} />
        </div>
        {target === 'company' && company && <Logo company={company} />}
        {target === 'seeker' && profile?.hasPhoto && <Photo publicCode={profile.publicCode} />}
      </div>
      <footer>
        {earlierReports > 0 ? (
          <Button
            icon={showsEarlier ? 'chevron-up' : 'chevron-down'}
            aria-expanded={showsEarlier}
            onClick={() => setShowsEarlier(!showsEarlier)}
          >
            {earlierReports === 1 ? '1 earlier report' : `${earlierReports} earlier reports`}
          </Button>
        ) : (
          <small>No earlier reports</small>
        )}
        <div className="actions">
          {resolvedAt ? (
            <>
              <small>
                Resolved <Time at={resolvedAt} />
              </small>
              <ReportStatus report={report} />
            </>
          ) : (
            <ReportButtons report={report} />
          )}
        </div>
      </footer>
      {showsEarlier && <EarlierReports than={report.id} />}
    </article>
  );
}

function ReportButtons({ report }: { report: Report }) {
  const { id, target, subject, company, profile, event, actedOn, reporterRole } = report;
  return (
    <>
      {event && <CancelEventButton event={event} />}
      {target === 'company' && company && <RemoveLogoButton company={company} />}
      {company && <CompanySuspensionButton company={company} />}
      {profile && <SeekerButtons seeker={profile} />}
      <DialogButton
        label="Resolve"
        look="main"
        on={reportName(report)}
        opens={{ name: 'resolveReport', subject: { id, subject, actedOn, reporterRole } }}
      />
    </>
  );
}
