import type { OperatorAction } from '@job-scouting/contract/moderation/log';
import type { SubjectQuery } from '@job-scouting/contract/moderation/subjects';
import { accountApi } from '../../api/account';
import { logApi } from '../../api/log';
import type { PagedListProps } from '../../components/PagedList';
import { PagedTable } from '../../components/PagedTable';
import { Time } from '../../components/Time';
import { Written } from '../../components/Written';
import { shortId } from '../../short-id';
import { CompanyLink } from '../companies/CompanyParts';
import { SeekerLink } from '../seekers/SeekerParts';

const ACTION_NAMES: Record<OperatorAction, string> = {
  verifyCompany: 'Verified a company',
  unverifyCompany: 'Unverified a company',
  suspendCompany: 'Suspended a company',
  restoreCompany: 'Restored a company',
  removeLogo: 'Removed a logo',
  cancelEvent: 'Cancelled an event',
  suspendSeeker: 'Suspended a seeker',
  restoreSeeker: 'Restored a seeker',
  removePhoto: 'Removed a photo',
  resolveReport: 'Resolved a report',
  createQrCode: 'Created a QR code',
  deactivateQrCode: 'Deactivated a QR code',
  purgeAccount: 'Purged an account',
};

interface Props extends Pick<PagedListProps<unknown>, 'empty'> {
  query: Partial<SubjectQuery>;
}

export function LogTable({ query, empty }: Props) {
  const { data: me } = accountApi.endpoints.me.useQueryState();
  const list = logApi.useLogInfiniteQuery(query);
  return (
    <PagedTable
      list={list}
      keyOf={(entry) => entry.id}
      empty={empty}
      columns={{
        Action: ({ action }) => <strong>{ACTION_NAMES[action]}</strong>,
        Subject: ({ subject, companyId, publicCode }) => {
          if (companyId) return <CompanyLink id={companyId} name={subject} />;
          return publicCode ? <SeekerLink publicCode={publicCode} /> : subject;
        },
        Reason: ({ reason }) => reason && <Written text={reason} />,
        Operator: ({ operatorId }) => (
          <span className="unbroken" title={operatorId}>
            <code>{shortId(operatorId)}</code>
            {operatorId === me?.id && ' (you)'}
          </span>
        ),
        When: ({ createdAt }) => <Time at={createdAt} />,
      }}
    />
  );
}
