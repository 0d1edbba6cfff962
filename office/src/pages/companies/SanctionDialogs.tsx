import { companiesApi } from '../../api/companies';
import { eventsApi } from '../../api/events';
import { ReasonDialog } from '../../dialogs/ReasonDialog';
import type { DialogProps } from '../../dialogs/state';
import { Logo } from './CompanyParts';

export function SuspendCompany({ subject: { id, name } }: DialogProps<'suspendCompany'>) {
  const [suspend] = companiesApi.useSuspendCompanyMutation();
  return (
    <ReasonDialog
      title={`Suspend ${name}?`}
      verb="Suspend"
      look="danger"
      act={({ reason }) => suspend({ id, reason })}
      done={`${name} is suspended.`}
    >
      <p>It is unlisted at once, and its recruiters see no seeker and can change nothing.</p>
      <p>
        Its open scouts are withdrawn, its chats closed and its events cancelled, and it loses every seeker’s
        name. <strong>Restoring brings none of these back.</strong>
      </p>
    </ReasonDialog>
  );
}

export function RestoreCompany({ subject: { id, name } }: DialogProps<'restoreCompany'>) {
  const [restore] = companiesApi.useRestoreCompanyMutation();
  return (
    <ReasonDialog
      title={`Restore ${name}?`}
      verb="Restore"
      look="main"
      act={({ reason }) => restore({ id, reason })}
      done={`${name} is restored.`}
    >
      <p>It is listed again and its recruiters can work. Its earlier scouts, chats and events stay ended.</p>
    </ReasonDialog>
  );
}

export function RemoveLogo({ subject: company }: DialogProps<'removeLogo'>) {
  const [remove] = companiesApi.useRemoveLogoMutation();
  return (
    <ReasonDialog
      title={`Remove the logo of ${company.name}?`}
      verb="Remove logo"
      look="danger"
      act={({ reason }) => remove({ id: company.id, reason })}
      done="The logo is removed."
    >
      <Logo company={company} />
      <p>The picture is erased. The company can upload another.</p>
    </ReasonDialog>
  );
}

export function CancelEvent({ subject: { id, title } }: DialogProps<'cancelEvent'>) {
  const [cancel] = eventsApi.useCancelEventMutation();
  return (
    <ReasonDialog
      title={`Cancel “${title}”?`}
      verb="Cancel event"
      closeLabel="Keep it"
      look="danger"
      act={({ reason }) => cancel({ id, reason })}
      done="The event is cancelled."
    >
      <p>It leaves Home and Events for good. Its guests are told, but only the company gets your reason.</p>
    </ReasonDialog>
  );
}
