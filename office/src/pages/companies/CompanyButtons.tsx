import type {
  ModeratedCompany,
  ModeratedEvent,
  OperatorCompany,
} from '@job-scouting/contract/moderation/subjects';
import { isFuture } from 'date-fns';
import { DialogButton } from '../../dialogs/DialogButton';

export function VerificationButton({ company: subject }: { company: OperatorCompany }) {
  if (subject.verified)
    return <DialogButton label="Unverify" on={subject.name} opens={{ name: 'unverifyCompany', subject }} />;
  return (
    subject.listed && (
      <DialogButton label="Verify" look="main" on={subject.name} opens={{ name: 'verifyCompany', subject }} />
    )
  );
}

export function CompanySuspensionButton({ company: subject }: { company: ModeratedCompany }) {
  return subject.suspendedAt ? (
    <DialogButton label="Restore" on={subject.name} opens={{ name: 'restoreCompany', subject }} />
  ) : (
    <DialogButton
      label="Suspend"
      icon="ban-outline"
      on={subject.name}
      opens={{ name: 'suspendCompany', subject }}
    />
  );
}

export function RemoveLogoButton({ company: subject }: { company: ModeratedCompany }) {
  return (
    subject.logoUrl && (
      <DialogButton label="Remove logo" on={`of ${subject.name}`} opens={{ name: 'removeLogo', subject }} />
    )
  );
}

export const isCancellable = (event: ModeratedEvent) =>
  event.status === 'published' && isFuture(event.endsAt);

export function CancelEventButton({ event: subject }: { event: ModeratedEvent }) {
  return (
    isCancellable(subject) && (
      <DialogButton label="Cancel event" on={subject.title} opens={{ name: 'cancelEvent', subject }} />
    )
  );
}
