import type { FieldValues } from 'react-hook-form';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Chip } from '@/components/ui/Pills';
import { Text } from '@/components/ui/Text';
import { commonTexts } from '@/constants/texts/common';
import { useField } from '@/hooks/useField';
import { Chooser, type Option } from './Chooser';
import { Field, messageOf, useInputStyles, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option[];
  placeholder?: string;
}

/** The closed box of a field that opens a picker. */
export function SelectFace({
  text,
  placeholder,
  icon = 'chevron-down',
  invalid,
}: {
  text?: string;
  placeholder: string;
  icon?: IconName;
  invalid: boolean;
}) {
  const styles = useInputStyles();
  return (
    <Row spread style={[styles.box, invalid && styles.invalid]}>
      <Text color={text ? 'body' : 'secondary'}>{text ?? placeholder}</Text>
      <Icon name={icon} />
    </Row>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  placeholder = commonTexts.choose,
}: Props<Values, Output>) {
  const { field, fieldState } = useField({ control, name, label });
  const value = String(field.value ?? '');
  const choose = (id: string) => {
    field.onChange(id);
    field.onBlur();
  };
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chooser label={label} options={options} value={value} placeholder={placeholder} onChange={choose}>
        <SelectFace
          text={options.find(({ id }) => id === value)?.label}
          placeholder={placeholder}
          invalid={fieldState.invalid}
        />
      </Chooser>
    </Field>
  );
}

/** Each choice becomes a chip, and leaves the picker. */
export function MultiSelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  placeholder = commonTexts.add,
}: Props<Values, Output>) {
  const { field, fieldState } = useField({ control, name, label });
  const chosen: string[] = field.value;
  return (
    <Field label={label} hint={hint} error={messageOf(fieldState.error)}>
      <Chooser
        label={label}
        options={options.filter(({ id }) => !chosen.includes(id))}
        value=""
        placeholder={placeholder}
        onChange={(id) => id && field.onChange([...chosen, id])}
      >
        <SelectFace placeholder={placeholder} icon="add" invalid={fieldState.invalid} />
      </Chooser>
      {chosen.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {chosen.map((id) => (
            <Chip
              key={id}
              label={options.find((option) => option.id === id)?.label ?? id}
              onRemove={() => field.onChange(chosen.filter((other) => other !== id))}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
