import type { ModeratedCompany, OperatorCompany } from '@job-scouting/contract/moderation/subjects';
import { Status } from '../../components/Status';

export function CompanyLink({ id, name }: { id: string; name: string }) {
  return <a href={`#companies/${id}`}>{name}</a>;
}

export function Logo({ company: { name, logoUrl } }: { company: ModeratedCompany }) {
  return logoUrl && <img className="picture" src={logoUrl} alt={`Logo of ${name}`} />;
}

export function CompanyStatus({ company: { suspendedAt, listed, verified } }: { company: OperatorCompany }) {
  if (suspendedAt) return <Status tint="red">Suspended</Status>;
  if (!listed) return <Status tint="grey">Closed</Status>;
  return verified ? <Status tint="green">Verified</Status> : <Status tint="amber">Waiting</Status>;
}

/** What an operator checks before verifying. */
export function Evidence({ company: { website, workEmail } }: { company: OperatorCompany }) {
  return (
    <div className="evidence">
      {website ? (
        <a className="clipped" href={website} title={website} target="_blank" rel="noreferrer">
          {website}
        </a>
      ) : (
        <small>No website given</small>
      )}
      {workEmail ? (
        <a className="clipped" href={`mailto:${workEmail}`} title={workEmail}>
          {workEmail}
        </a>
      ) : (
        <small>No work e-mail given</small>
      )}
    </div>
  );
}
