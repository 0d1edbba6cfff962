import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type * as z from 'zod';
import { commonTexts } from '@/constants/texts/common';
import { isApiError } from '@/utils/apiError';
import { showToast } from '@/utils/toast';

interface Options {
  /** For an editor of a stored record. A save replaces it whole, so an untouched field must never be stale. */
  followsServer?: boolean;
}

/**
 * A form checked by one of the contract's schemas. `submit(save)` gives the press handler. Let `save`
 * throw the server's refusal (`.unwrap()`): its `fields` appear beside the inputs, and the input stays.
 */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  { followsServer }: Options = {},
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    values: followsServer ? (defaultValues as Input) : undefined,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepTouched: true, keepIsSubmitted: true },
    mode: 'onTouched',
  });

  function submit(save: (values: Output) => unknown) {
    return form.handleSubmit(
      async (values) => {
        try {
          await save(values);
        } catch (error) {
          if (!isApiError(error)) throw error;
          for (const [path, message] of Object.entries(error.fields ?? {})) {
            // One bad entry of a list is reported at the list's own field.
            form.setError(path.replace(/\.\d+$/, '') as Path<Input>, { message }, { shouldFocus: true });
          }
        }
      },
      () => showToast('danger', commonTexts.checkFields),
    );
  }

  return { ...form, submit };
}
