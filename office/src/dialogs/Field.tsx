import { createContext, use, useId } from 'react';
import { useSelector } from 'react-redux';
import { selectTyped } from './state';

export const FieldFaults = createContext<Record<string, string>>({});

interface FieldProps {
  name: string;
  label: string;
  hint: string;
  type?: 'text' | 'url' | 'date' | 'lines';
  placeholder?: string;
  defaultValue?: string;
}

export function Field({ name, label, hint, type = 'text', placeholder, defaultValue }: FieldProps) {
  const id = useId();
  const fault = use(FieldFaults)[name];
  const input = {
    id,
    name,
    placeholder,
    defaultValue: useSelector(selectTyped)[name] ?? defaultValue,
    'aria-invalid': !!fault,
    'aria-describedby': `${id}-note`,
  };
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {type === 'lines' ? <textarea rows={3} {...input} /> : <input type={type} {...input} />}
      <small id={`${id}-note`} aria-live="polite">
        {fault ?? hint}
      </small>
    </div>
  );
}

interface ChoiceProps {
  type: 'checkbox' | 'radio';
  name: string;
  value: string;
  label: string;
  defaultValue?: string;
}

export function Choice({ label, defaultValue, ...input }: ChoiceProps) {
  const chosen = useSelector(selectTyped)[input.name] ?? defaultValue;
  return (
    <label className="choice">
      <input {...input} defaultChecked={chosen === input.value} /> {label}
    </label>
  );
}
