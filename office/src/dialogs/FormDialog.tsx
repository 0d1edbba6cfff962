import type { UnknownAction } from '@reduxjs/toolkit';
import { type ReactNode, type SubmitEvent, useId, useState } from 'react';
import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { type Problem, problemText } from '../api/base';
import { Button, type ButtonProps } from '../components/Button';
import { toastShown } from '../toast';
import { Dialog } from './Dialog';
import { FieldFaults } from './Field';
import { formEdited, formSent } from './state';

export const NO_FIELDS = z.object({});

export interface FormDialogProps<Values, Reply> {
  title: string;
  verb: string;
  look: ButtonProps['look'];
  closeLabel?: string;
  schema: z.ZodType<Values>;
  act: (values: Values) => Promise<{ data?: Reply; error?: Problem }>;
  /** A toast's text, or else what comes next. */
  done: string | ((reply: Reply) => UnknownAction);
  /** What follows from confirming, and the fields. */
  children: ReactNode;
}

const valuesOf = (form: HTMLFormElement) => Object.fromEntries(new FormData(form)) as Record<string, string>;

export function FormDialog<Values, Reply>(props: FormDialogProps<Values, Reply>) {
  const { title, verb, look, closeLabel, schema, act, done, children } = props;
  const dispatch = useDispatch();
  const formId = useId();
  const [busy, setBusy] = useState(false);
  const [faults, setFaults] = useState<Record<string, string>>({});
  const [problem, setProblem] = useState<Problem>();

  async function submit(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const form = event.currentTarget;
    const input = schema.safeParse(valuesOf(form));
    setProblem(undefined);
    setFaults(Object.fromEntries(input.error?.issues.map(({ path, message }) => [path[0], message]) ?? []));
    if (!input.success)
      return form.querySelector<HTMLElement>(`[name=${String(input.error.issues[0]?.path[0])}]`)?.focus();
    setBusy(true);
    const result = await act(input.data);
    setBusy(false);
    if (result.error) return setProblem(result.error);
    dispatch(formSent());
    dispatch(typeof done === 'string' ? toastShown(done) : done(result.data as Reply));
  }

  return (
    <Dialog
      title={title}
      closeLabel={closeLabel}
      busy={busy}
      problem={problem && problemText(problem)}
      actions={
        <Button look={look} type="submit" form={formId} busy={busy}>
          {verb}
        </Button>
      }
    >
      <form
        id={formId}
        noValidate
        onSubmit={submit}
        onChange={(event) => dispatch(formEdited(valuesOf(event.currentTarget)))}
      >
        <FieldFaults value={faults}>{children}</FieldFaults>
      </form>
    </Dialog>
  );
}
