import { useEffect } from 'react';
import { useController, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form';

const labels = new WeakMap<object, Map<string, string>>();

/** What people know a form's field as, if it has been on screen. */
export const labelOf = (control: object, name: string) => labels.get(control)?.get(name);

/** Binds an input to its form, which learns the label to use in a toast. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  label,
  ...field
}: UseControllerProps<Values, Name, Output> & { control: object; label: string }) {
  const { control, name } = field;
  useEffect(() => {
    labels.set(control, (labels.get(control) ?? new Map<string, string>()).set(name, label));
  }, [control, label, name]);
  return useController(field);
}
