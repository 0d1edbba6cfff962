import { qrCodeInput } from '@job-scouting/contract/qr';
import { addMonths, endOfDay, format, isFuture, parseISO } from 'date-fns';
import { useState } from 'react';
import * as z from 'zod';
import { qrCodesApi } from '../../api/qr-codes';
import { Field } from '../../dialogs/Field';
import { FormDialog, NO_FIELDS } from '../../dialogs/FormDialog';
import { dialogOpened, type DialogProps } from '../../dialogs/state';

const qrCodeForm = qrCodeInput.extend({
  expiresAt: z
    .string()
    .transform((day) => endOfDay(parseISO(day)))
    .refine(isFuture, 'Choose today or a later day')
    .transform((end) => end.toISOString()),
});

export function CreateQrCode() {
  const [create] = qrCodesApi.useCreateQrCodeMutation();
  const [inAMonth] = useState(() => format(addMonths(new Date(), 1), 'yyyy-MM-dd'));
  return (
    <FormDialog
      title="New QR code"
      verb="Create"
      look="main"
      schema={qrCodeForm}
      act={create}
      done={(subject) => dialogOpened({ name: 'showQrCode', subject })}
    >
      <Field
        name="source"
        label="Source"
        hint="Where it will be shown, such as a fair. People see this name."
      />
      <Field
        name="url"
        type="url"
        label="Link"
        placeholder="https://"
        hint="Whoever scans the code gets this link in their Inbox."
      />
      <Field
        name="expiresAt"
        type="date"
        label="Last day"
        defaultValue={inAMonth}
        hint="The code works until this day ends, in your time zone."
      />
    </FormDialog>
  );
}

export function DeactivateQrCode({ subject: { code, source } }: DialogProps<'deactivateQrCode'>) {
  const [deactivate] = qrCodesApi.useDeactivateMutation();
  return (
    <FormDialog
      title={`Deactivate ${source}?`}
      verb="Deactivate"
      look="danger"
      schema={NO_FIELDS}
      act={() => deactivate(code)}
      done={`${source} is deactivated.`}
    >
      <p>
        Every printed copy of <code>{code}</code> stops working, for good. Those who signed up keep their
        accounts.
      </p>
    </FormDialog>
  );
}
