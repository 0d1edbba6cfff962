import { LIMITS } from '@job-scouting/contract/limits';
import { FormSection } from '@/components/form/Field';
import { MultiSelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/ui/Icon';
import { Callout } from '@/components/ui/Callout';
import { profileTexts as texts } from '@/constants/texts/profile';
import { useCatalog } from '@/hooks/useCatalog';
import { EmployerField } from './EmployerField';
import { IntroOffers } from './IntroOffers';
import type { ProfileControl } from './profileForm';
import { SkillsField } from './SkillsField';

export function PublicFields({ control }: { control: ProfileControl }) {
  const { jobTypes, areas } = useCatalog();
  return (
    <>
      <FormSection title={texts.wishes}>
        <MultiSelectField control={control} name="jobTypes" label={texts.jobTypes} options={jobTypes} />
        <MultiSelectField control={control} name="areas" label={texts.areas} options={areas} />
      </FormSection>
      <FormSection title={texts.about}>
        <SkillsField control={control} />
        <TextField
          control={control}
          name="intro"
          label={texts.intro}
          hint={texts.introHint}
          limit={LIMITS.intro}
          multiline
          style={{ minHeight: 200 }}
        />
        <IntroOffers control={control} />
      </FormSection>
      <FormSection title={texts.background}>
        <TextField control={control} name="gradYear" label={texts.gradYear} inputMode="numeric" />
        <EmployerField control={control} />
      </FormSection>
    </>
  );
}

export function IdentityFields({ control }: { control: ProfileControl }) {
  const locked = { control, aside: <Icon name="lock-closed" size={14} />, accessibilityHint: texts.private };
  return (
    <FormSection title={texts.identity}>
      <Callout text={texts.private} />
      <TextField
        {...locked}
        name="fullName"
        label={texts.fullName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField {...locked} name="email" label={texts.email} autoComplete="email" inputMode="email" />
      <TextField {...locked} name="phone" label={texts.phone} autoComplete="tel" inputMode="tel" />
    </FormSection>
  );
}
