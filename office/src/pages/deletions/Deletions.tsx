import { LIMITS } from '@job-scouting/contract/limits';
import { deletionsApi } from '../../api/deletions';
import { Heading } from '../../components/Heading';
import { PagedTable } from '../../components/PagedTable';
import { Status } from '../../components/Status';
import { Time } from '../../components/Time';
import { DialogButton } from '../../dialogs/DialogButton';
import { shortId } from '../../short-id';
import { DueStatus } from './DueStatus';

const ROLE_NAMES = { seeker: 'Job seeker', recruiter: 'Recruiter', operator: 'Operator' };

export function Deletions() {
  const list = deletionsApi.useDeletionsInfiniteQuery();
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
          Account: ({ role, userId, suspended }) => (
            <>
              <div className="titled">
                <strong>{role ? ROLE_NAMES[role] : 'No role chosen'}</strong>
                {suspended && <Status tint="red">Suspended</Status>}
              </div>
              <small>{userId}</small>
            </>
          ),
          Requested: (request) => <Time at={request.requestedAt} />,
          Due: (request) => <Time at={request.dueAt} />,
          Status: (request) => <DueStatus dueAt={request.dueAt} />,
          Action: (subject) => (
            <DialogButton
              label="Purge"
              on={`account ${shortId(subject.userId)}`}
              opens={{ name: 'purgeAccount', subject }}
            />
          ),
        }}
      />
    </>
  );
}
