import { type QrCode, qrCodeInput } from '@job-scouting/contract/qr';
import { addMonths, endOfDay, format, isFuture, parseISO } from 'date-fns';
import { type SubmitEvent, useId, useState } from 'react';
import * as z from 'zod';
import { problemText, refusalIn } from '../api/base';
import { operatorApi } from '../api/operator';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Field } from '../components/Field';

const qrCodeForm = qrCodeInput.extend({
  expiresAt: z
    .string()
    .transform((day) => endOfDay(parseISO(day)))
    .refine(isFuture, 'Choose today or a later day')
    .transform((end) => end.toISOString()),
});

export function NewQrCode({
  onCreated,
  onClose,
}: {
  onCreated: (code: QrCode) => void;
  onClose: () => void;
}) {
  const formId = useId();
  const [create, { isLoading, error: problem }] = operatorApi.useCreateQrCodeMutation();
  const [faults, setFaults] = useState<Record<string, string>>({});
  const [inAMonth] = useState(() => format(addMonths(new Date(), 1), 'yyyy-MM-dd'));

  async function submit(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const input = qrCodeForm.safeParse(Object.fromEntries(new FormData(event.currentTarget)));
    setFaults(Object.fromEntries(input.error?.issues.map(({ path, message }) => [path[0], message]) ?? []));
    if (!input.success) return;
    const { data: code, error } = await create(input.data);
    if (!code) return setFaults(refusalIn(error)?.fields ?? {});
    onClose();
    onCreated(code);
  }

  return (
    <Dialog
      title="New QR code"
      onClose={onClose}
      actions={
        <Button look="main" type="submit" form={formId} busy={isLoading}>
          Create
        </Button>
      }
    >
      <form id={formId} noValidate onSubmit={submit}>
        <Field
          name="source"
          label="Source"
          hint="Where it will be shown, such as a fair. People see this name."
          error={faults.source}
        />
        <Field
          name="url"
          type="url"
          label="Link"
          placeholder="https://"
          hint="Whoever scans the code gets this link in their Inbox."
          error={faults.url}
        />
        <Field
          name="expiresAt"
          type="date"
          label="Last day"
          defaultValue={inAMonth}
          hint="The code works until this day ends, in your time zone."
          error={faults.expiresAt}
        />
      </form>
      {problem && !refusalIn(problem)?.fields && <p role="alert">{problemText(problem)}</p>}
    </Dialog>
  );
}
