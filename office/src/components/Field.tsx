import { type ComponentProps, useId } from 'react';

interface Props extends ComponentProps<'input'> {
  label: string;
  hint: string;
  error?: string;
}

export function Field({ label, hint, error, ...input }: Props) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input id={id} aria-invalid={!!error} aria-describedby={`${id}-note`} {...input} />
      <small id={`${id}-note`} aria-live="polite">
        {error ?? hint}
      </small>
    </div>
  );
}
