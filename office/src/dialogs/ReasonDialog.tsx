import { reasonInput } from '@job-scouting/contract/moderation/subjects';
import { Field } from './Field';
import { FormDialog, type FormDialogProps } from './FormDialog';

/** A sanction, which is `danger`, or its end. The people concerned read the reason. */
export function ReasonDialog({
  children,
  ...props
}: Omit<FormDialogProps<{ reason: string }, unknown>, 'schema'>) {
  const appeal = props.look === 'danger' ? ', with where to appeal' : '';
  return (
    <FormDialog {...props} schema={reasonInput}>
      {children}
      <Field
        name="reason"
        type="lines"
        label="Reason"
        hint={`They read it in their Inbox${appeal}. The log keeps it for good, so name no person.`}
      />
    </FormDialog>
  );
}
