import type { TermsInput } from '@job-scouting/contract/terms';
import { Children, type ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { View } from 'react-native';
import { FormSection } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/ui/Layout';
import { termsTexts } from '@/constants/texts/terms';
import { useLargeText } from '@/hooks/useLargeText';

const optionsOf = (labels: Record<string, string>) =>
  Object.entries(labels).map(([id, label]) => ({ id, label }));

/** The section of a form whose `terms` are a `termsField`. */
export function TermsFields<Values extends { terms: TermsInput }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const field = (term: keyof TermsInput) => ({
    control,
    name: `terms.${term}` as FieldPath<Values>,
    label: termsTexts.fields[term],
    placeholder: termsTexts.notStated,
  });
  const amount = { inputMode: 'numeric' as const, deps: ['terms' as FieldPath<Values>] };
  return (
    <FormSection title={termsTexts.title}>
      <SideBySide>
        <TextField {...field('payMin')} {...amount} />
        <TextField {...field('payMax')} {...amount} />
      </SideBySide>
      <SideBySide>
        <TextField {...field('currency')} autoCapitalize="characters" autoCorrect={false} />
        <SelectField {...field('payPeriod')} options={optionsOf(termsTexts.payPeriods)} />
      </SideBySide>
      <SideBySide>
        <SelectField {...field('employment')} options={optionsOf(termsTexts.employments)} />
        <SelectField {...field('workStyle')} options={optionsOf(termsTexts.workStyles)} />
      </SideBySide>
      <TextField {...field('place')} />
    </FormSection>
  );
}

function SideBySide({ children }: { children: ReactNode }) {
  if (useLargeText()) return children;
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      {Children.map(children, (child) => (
        <View style={{ flex: 1 }}>{child}</View>
      ))}
    </Row>
  );
}
