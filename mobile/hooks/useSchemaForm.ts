import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type * as z from 'zod';
import { commonTexts } from '@/constants/texts/common';
import { isApiError } from '@/utils/apiError';
import { showToast } from '@/utils/toast';
import { useExit } from './useExit';
import { labelOf } from './useField';
import { editsOf, useFormDraft } from './useFormDraft';

interface Options {
  /** The name under which unsaved edits outlive the screen and a restart, such as `event:${id}`. */
  draft: string;
  /** For an editor of a stored record. A save replaces it whole, so an untouched field must never be stale. */
  followsServer?: boolean;
}

interface Outcome<Input, Reply> {
  toast?: string;
  /** What the form holds after the save. Without it, what was sent. */
  values?: (reply: Reply) => Input;
  /** Closes or leaves. It waits until this screen is in front, and is skipped if more was typed meanwhile. */
  leave?: (reply: Reply) => void;
}

/**
 * The one way to save a form, which one of the contract's schemas checks. `submit(save, outcome)` gives the press
 * handler. Let `save` throw the server's refusal (`.unwrap()`): its `fields` appear beside the inputs, and the
 * input stays. A `save` that creates something sends the `clientId`, which is the same until it has succeeded.
 */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  stored: NoInfer<DefaultValues<Input>>,
  { draft: draftName, followsServer }: Options,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: stored,
    mode: 'onTouched',
  });
  const draft = useFormDraft(form, stored as Input, draftName);
  const [saving, setSaving] = useState(false);
  const exit = useExit(saving);
  const pressed = useRef(false);

  const storedJson = followsServer ? JSON.stringify(stored) : '';
  const followed = useRef(storedJson);
  const justSaved = useRef(false);
  useEffect(() => {
    if (saving) return;
    // What was fetched during a save may be older than the save's own reply.
    if (storedJson !== followed.current && !justSaved.current) draft.rebase(JSON.parse(storedJson) as Input);
    followed.current = storedJson;
    justSaved.current = false;
  });

  function showProblems(fields: Record<string, string> = {}) {
    // Backwards, so that the first field keeps the focus and the toast.
    for (const [name, message] of Object.entries(fields).reverse()) {
      form.setError(name as Path<Input>, { message }, { shouldFocus: true });
      const label = labelOf(form.control, name);
      if (label) showToast('danger', commonTexts.fieldProblem(label, message));
    }
  }

  /** A press handler for a step before the save, such as a question: it checks the form, and saves nothing. */
  const check = (next: (values: Output) => unknown) =>
    form.handleSubmit(next, () => showToast('danger', commonTexts.checkFields));

  function submit<Reply>(
    save: (values: Output, clientId: string) => Reply | Promise<Reply>,
    { toast, values, leave }: Outcome<Input, Reply> = {},
  ) {
    async function send(checked: Output, sent: Input) {
      const reply = await save(checked, draft.clientId());
      const typedSince = editsOf(form.getValues(), sent);
      const isWhole = Object.keys(typedSince).length === 0;
      justSaved.current = !!values;
      draft.saved(values?.(reply) ?? sent, typedSince);
      if (toast) showToast('success', isWhole ? toast : commonTexts.editedSinceSave(toast));
      if (leave && isWhole) exit(() => leave(reply));
    }

    /** Resolves to whether it was saved. */
    return async () => {
      if (pressed.current) return false;
      let isSaved = false;
      pressed.current = true;
      const sent = structuredClone(form.getValues());
      const press = check(async (checked) => {
        setSaving(true);
        try {
          await send(checked, sent);
          isSaved = true;
        } catch (error) {
          if (!isApiError(error)) throw error;
          showProblems(error.fields);
        } finally {
          setSaving(false);
        }
      });
      await press().finally(() => (pressed.current = false));
      return isSaved;
    };
  }

  /** Drops the edits and leaves without a question, as when the record itself has just been deleted. */
  function abandon(leave: () => void) {
    draft.discard();
    exit(leave);
  }

  return { ...form, saving, submit, check, abandon, discard: draft.discard };
}
