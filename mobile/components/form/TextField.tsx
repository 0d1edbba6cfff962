import { countCharacters } from '@job-scouting/contract/text';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useField } from '@/hooks/useField';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output>, TextInputProps {
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  limit?: number;
  aside?: ReactNode;
  /** Other fields whose errors a change of this one can cure. */
  deps?: FieldPath<Values>[];
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  limit,
  aside,
  deps,
  onChangeText,
  ...input
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useField({ control, name, label, rules: { deps } });
  const isAddress = input.inputMode === 'url' || input.inputMode === 'email';
  const text = String(value ?? '');
  return (
    <Field
      label={label}
      hint={hint}
      error={error?.message}
      aside={limit ? <Counter text={text} limit={limit} /> : aside}
    >
      <Input
        {...(isAddress && { autoCapitalize: 'none', autoCorrect: false })}
        {...input}
        ref={ref}
        aria-label={label}
        value={text}
        invalid={!!error}
        // Leaving a field checks it, unless nothing was typed there.
        onBlur={isDirty ? onBlur : undefined}
        onChangeText={(typed) => {
          onChange(typed);
          onChangeText?.(typed);
        }}
      />
    </Field>
  );
}

function Counter({ text, limit }: { text: string; limit: number }) {
  const length = countCharacters(text.trim());
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'secondary'}>
      {`${length} / ${limit}`}
    </Text>
  );
}
