import { seekersApi } from '../../api/seekers';
import { ReasonDialog } from '../../dialogs/ReasonDialog';
import type { DialogProps } from '../../dialogs/state';
import { Photo } from './SeekerParts';

export function SuspendSeeker({ subject: { publicCode } }: DialogProps<'suspendSeeker'>) {
  const [suspend] = seekersApi.useSuspendSeekerMutation();
  return (
    <ReasonDialog
      title={`Suspend ${publicCode}?`}
      verb="Suspend"
      look="danger"
      act={({ reason }) => suspend({ publicCode, reason })}
      done={`${publicCode} is suspended.`}
    >
      <p>
        The profile leaves search at once, and they cannot chat, book or answer a scout. They can still read,
        protect their privacy and ask for deletion.
      </p>
    </ReasonDialog>
  );
}

export function RestoreSeeker({ subject: { publicCode } }: DialogProps<'restoreSeeker'>) {
  const [restore] = seekersApi.useRestoreSeekerMutation();
  return (
    <ReasonDialog
      title={`Restore ${publicCode}?`}
      verb="Restore"
      look="main"
      act={({ reason }) => restore({ publicCode, reason })}
      done={`${publicCode} is restored.`}
    >
      <p>They can use the app again. The profile returns to search unless they have hidden it.</p>
    </ReasonDialog>
  );
}

export function RemovePhoto({ subject: { publicCode } }: DialogProps<'removePhoto'>) {
  const [remove] = seekersApi.useRemovePhotoMutation();
  return (
    <ReasonDialog
      title={`Remove the photo of ${publicCode}?`}
      verb="Remove photo"
      look="danger"
      act={({ reason }) => remove({ publicCode, reason })}
      done="The photo is removed."
    >
      <Photo publicCode={publicCode} />
      <p>The picture is erased. They can upload another.</p>
    </ReasonDialog>
  );
}
