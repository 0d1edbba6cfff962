import type { ReactNode } from 'react';
import type { Control, FieldError, FieldPath, FieldValues } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';

/** What binds an input to a form made by `useSchemaForm`. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** A list's error can sit on one of its entries. */
export function messageOf(error: FieldError | (FieldError | undefined)[] | undefined): string | undefined {
  return [error].flat().find(Boolean)?.message;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** Right of the label: a counter, or a mark that the field is private. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A label above an input, and its hint or error below. */
export function Field({ label, hint, error, aside, children }: Props) {
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text variant="label">{label}</Text>
        {aside}
      </Row>
      {children}
      {error ? (
        <Column role="alert">
          <IconText icon="alert-circle" iconColor="danger" color="danger">
            {error}
          </IconText>
        </Column>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

export function FormSection({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Card>
      {title ? (
        <Text variant="title" role="heading">
          {title}
        </Text>
      ) : null}
      <Column gap="lg">{children}</Column>
    </Card>
  );
}

/** The outlined box of any input. */
export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { fontSize: TYPE.body.fontSize, color: colors.body, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 132, lineHeight: TYPE.body.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
