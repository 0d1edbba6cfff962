import type { DeletionRequest } from '@job-scouting/contract/accounts';
import { LIMITS } from '@job-scouting/contract/limits';
import { formatDistanceToNowStrict, isPast } from 'date-fns';
import { operatorApi } from '../api/operator';
import { ConfirmButton } from '../components/ConfirmButton';
import { Heading } from '../components/Heading';
import { PagedTable } from '../components/PagedTable';
import { Status } from '../components/Status';
import { Time } from '../components/Time';

const ROLE_NAMES = { seeker: 'Job seeker', recruiter: 'Recruiter', operator: 'Operator' };

const shortName = ({ userId }: DeletionRequest) => `account ${userId.slice(0, 8)}`;

export function Deletions() {
  const list = operatorApi.useDeletionsInfiniteQuery();
  const [purge] = operatorApi.usePurgeMutation();

  return (
    <>
      <Heading
        title="Deletions"
        about={`Each is due within ${LIMITS.deletionDays} days. The account is already hidden, and the server purges it shortly before then if nobody has.`}
      />
      <PagedTable
        list={list}
        keyOf={(request) => request.userId}
        empty={{
          icon: 'trash-outline',
          title: 'No deletion requests',
          hint: 'They appear here when someone asks in the app’s Settings.',
        }}
        columns={{
          Account: ({ role, userId }) => (
            <>
              <strong>{role ? ROLE_NAMES[role] : 'No role chosen'}</strong>
              <small>{userId}</small>
            </>
          ),
          Requested: (request) => <Time at={request.requestedAt} />,
          Due: (request) => <Time at={request.dueAt} />,
          Status: ({ dueAt }) =>
            isPast(dueAt) ? (
              <Status tint="red">Overdue</Status>
            ) : (
              <Status tint="amber">{`${formatDistanceToNowStrict(dueAt, { unit: 'day' })} left`}</Status>
            ),
          Action: (request) => (
            <ConfirmButton
              verb="Purge"
              subject={shortName(request)}
              look="danger"
              act={() => purge(request.userId)}
              done="The account is purged."
            >
              <p>
                {request.role === 'recruiter'
                  ? 'This erases the account. The scouts and messages that it sent stay with its company.'
                  : 'This erases the account, its profile, its photo and its messages. Companies see “Deleted user”.'}{' '}
                It cannot be undone.
              </p>
            </ConfirmButton>
          ),
        }}
      />
    </>
  );
}
