import type { FieldValues } from 'react-hook-form';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { useField } from '@/hooks/useField';
import type { FieldProps } from './Field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field } = useField({ control, name, label });
  const on = Boolean(field.value);
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => field.onChange(!on)}
    >
      <Row gap="md">
        <Column gap="xs" grow>
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="small">{hint}</Text> : null}
        </Column>
        <Toggle on={on} />
      </Row>
    </Touchable>
  );
}
