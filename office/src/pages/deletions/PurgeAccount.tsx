import { refusalIn } from '../../api/base';
import { deletionsApi } from '../../api/deletions';
import { FormDialog, NO_FIELDS } from '../../dialogs/FormDialog';
import type { DialogProps } from '../../dialogs/state';
import { shortId } from '../../short-id';

export function PurgeAccount({ subject: { userId, role, suspended } }: DialogProps<'purgeAccount'>) {
  const [purge] = deletionsApi.usePurgeMutation();

  async function act() {
    const result = await purge(userId);
    // Another operator, the server or a try whose reply was lost has already done it.
    return refusalIn(result.error)?.code === 'NOT_FOUND' ? {} : result;
  }

  return (
    <FormDialog
      title={`Purge account ${shortId(userId)}?`}
      verb="Purge"
      look="danger"
      schema={NO_FIELDS}
      act={act}
      done="The account is purged."
    >
      <p>
        {role === 'recruiter'
          ? 'This erases the account. The scouts and messages that it sent stay with its company.'
          : 'This erases the account, its profile, its photo and its messages. Companies see “Deleted user”.'}{' '}
        It cannot be undone.
      </p>
      {suspended && (
        <p>
          <strong>This account is suspended.</strong> Once it is purged, the same person can sign up again.
        </p>
      )}
    </FormDialog>
  );
}
