import type { ModeratedSeeker } from '@job-scouting/contract/moderation/subjects';
import { seekersApi } from '../../api/seekers';
import { DialogButton } from '../../dialogs/DialogButton';

export const seekerAddress = (publicCode: string) => `#seekers/${encodeURIComponent(publicCode)}`;

export function SeekerLink({ publicCode }: { publicCode: string }) {
  return <a href={seekerAddress(publicCode)}>{publicCode}</a>;
}

export function Photo({ publicCode }: { publicCode: string }) {
  const { currentData: source, error } = seekersApi.usePhotoQuery(publicCode);
  if (error) return <small>The photo could not be loaded.</small>;
  return <img className="picture photo" src={source} alt={`Photo of ${publicCode}`} />;
}

export function SeekerButtons({ seeker: subject }: { seeker: ModeratedSeeker }) {
  const { publicCode, hasPhoto, suspended } = subject;
  return (
    <>
      {hasPhoto && (
        <DialogButton label="Remove photo" on={`of ${publicCode}`} opens={{ name: 'removePhoto', subject }} />
      )}
      {suspended ? (
        <DialogButton label="Restore" on={publicCode} opens={{ name: 'restoreSeeker', subject }} />
      ) : (
        <DialogButton
          label="Suspend"
          icon="ban-outline"
          on={publicCode}
          opens={{ name: 'suspendSeeker', subject }}
        />
      )}
    </>
  );
}
