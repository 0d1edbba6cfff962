import type { RoleChoiceInput } from '@job-scouting/contract/accounts';
import { useController, type Control } from 'react-hook-form';
import { FormSection } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Callout } from '@/components/ui/Callout';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { onboardingTexts as texts } from '@/constants/texts/onboarding';
import { useCatalog } from '@/hooks/useCatalog';
import type { RoleFormValues } from './roleForm';

const WAYS = [
  { id: 'create', label: texts.create },
  { id: 'join', label: texts.join },
] as const;

export function RecruiterFields({ control }: { control: Control<RoleFormValues, unknown, RoleChoiceInput> }) {
  const { industries, areas } = useCatalog();
  const { field: way } = useController({ control, name: 'way' });
  return (
    <FormSection>
      <TextField
        control={control}
        name="name"
        label={texts.yourName}
        hint={texts.yourNameHint}
        autoComplete="name"
      />
      <SegmentedTabs tabs={WAYS} value={way.value} onChange={way.onChange} />
      {way.value === 'join' ? (
        <TextField
          control={control}
          name="invite"
          label={texts.invite}
          hint={texts.inviteHint}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : (
        <>
          <TextField control={control} name="company.name" label={texts.companyName} />
          <SelectField
            control={control}
            name="company.industry"
            label={texts.industry}
            options={industries}
          />
          <SelectField control={control} name="company.area" label={texts.area} options={areas} />
          <Callout icon="shield-checkmark" text={texts.unverified} />
        </>
      )}
    </FormSection>
  );
}
