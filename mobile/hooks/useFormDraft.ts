import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { useStore } from 'react-redux';
import type { Store } from '@reduxjs/toolkit';
import type { RootState } from '@/store';
import { formEdited } from '@/store/drafts';

/** The fields of `values` that differ from `base`. */
export function editsOf<Values extends FieldValues>(values: Values, base: Values): Partial<Values> {
  const edited = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(base[name]),
  );
  return Object.fromEntries(edited) as Partial<Values>;
}

type Form<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'reset' | 'setValue' | 'subscribe'
>;

const KEEP_STATE = { keepErrors: true, keepTouched: true, keepIsSubmitted: true, keepFieldsRef: true };

/** A form as what the server holds, and the edits on top of that. Only the edits are kept on the device. */
function createDraft<Values extends FieldValues>(
  form: Form<Values>,
  base: Values,
  store: Store<RootState>,
  name: string,
) {
  const token = store.getState().session?.token;
  let clientId: string = randomUUID();
  const edits = () => editsOf(form.getValues(), base);

  function keep() {
    // An answer that comes after a sign-out must not leave text behind for the next account.
    if (store.getState().session?.token !== token) return;
    // A copy, since the store freezes what it is given.
    store.dispatch(formEdited({ name, edits: structuredClone(edits()), clientId }));
  }

  function apply(changes: Partial<Values>) {
    for (const [field, value] of Object.entries(changes)) {
      form.setValue(field as Path<Values>, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
    }
  }

  function rebase(stored: Values, onTop = edits()) {
    base = stored;
    form.reset(stored, KEEP_STATE);
    apply(onTop);
    keep();
  }

  return {
    rebase,
    clientId: () => clientId,
    /** The next save is another one, and no repeat of this. */
    saved(stored: Values, onTop: Partial<Values>) {
      clientId = randomUUID();
      rebase(stored, onTop);
    },
    open() {
      const kept = store.getState().drafts.forms[name];
      clientId = kept?.clientId ?? clientId;
      apply((kept?.edits ?? {}) as Partial<Values>);
      return form.subscribe({ formState: { values: true }, callback: keep });
    },
    discard() {
      clientId = randomUUID();
      rebase(base, {});
    },
  };
}

export function useFormDraft<Values extends FieldValues>(form: Form<Values>, base: Values, name: string) {
  const store = useStore<RootState>();
  const [draft] = useState(() => createDraft(form, base, store, name));
  // Not a layout effect: a `useWatch` further down the same component subscribes in one, and would miss the edits.
  useEffect(() => draft.open(), [draft]);
  return draft;
}
