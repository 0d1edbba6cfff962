import { companyInput, type CompanyRecord } from '@job-scouting/contract/companies';
import { LIMITS } from '@job-scouting/contract/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { QueryView } from '@/components/data/QueryView';
import { FormSection } from '@/components/form/Field';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import { ownCompanyTexts as texts } from '@/constants/texts/ownCompany';
import { useCatalog } from '@/hooks/useCatalog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useOwnCompanyQuery, useSaveCompanyMutation } from '@/store/api/ownCompany';
import { LogoPicker } from './LogoPicker';
import { useLogoChoice } from './useLogoChoice';

const PROSE = { multiline: true, limit: LIMITS.description };

export default function CompanyEditorScreen() {
  return <QueryView query={useOwnCompanyQuery()}>{(company) => <CompanyForm company={company} />}</QueryView>;
}

function CompanyForm({ company }: { company: CompanyRecord }) {
  const navigation = useNavigation();
  const { industries, areas } = useCatalog();
  const form = useSchemaForm(companyInput, company, { draft: `company:${company.id}`, followsServer: true });
  const { control } = form;
  const [saveCompany] = useSaveCompanyMutation();
  const losesVerification = useWatch({ control, name: 'name' }).trim() !== company.name && company.verified;
  const logo = useLogoChoice();
  const withLogo = {
    saving: form.saving,
    formState: { isDirty: form.formState.isDirty || logo.choice !== undefined },
    discard() {
      form.discard();
      logo.choose(undefined);
    },
  };
  const save = form.submit((input) => saveCompany(input).unwrap().then(logo.save), {
    toast: texts.saved,
    leave: () => navigation.goBack(),
  });
  // As it was on opening, so that a verification moves no field under the finger.
  const [detailsFirst] = useState(!company.verified);
  const details = (
    <FormSection title={texts.checkSection}>
      <IconText icon="lock-closed">{texts.checkNote}</IconText>
      <TextField control={control} name="website" label={texts.website} inputMode="url" />
      <TextField control={control} name="workEmail" label={texts.workEmail} inputMode="email" />
    </FormSection>
  );
  return (
    <Screen
      action={
        <Button
          label={losesVerification ? texts.saveRenamed : texts.save}
          busy={form.saving}
          needsConnection
          onPress={save}
        />
      }
    >
      {detailsFirst && details}
      <FormSection title={texts.publicSection}>
        <LogoPicker company={company} logo={logo} disabled={form.saving} />
        <TextField control={control} name="name" label={texts.name} />
        {losesVerification && (
          <Callout tone="warning" icon="warning" title={texts.renameTitle} text={texts.rename} />
        )}
        <SelectField control={control} name="industry" label={texts.industry} options={industries} />
        <SelectField control={control} name="area" label={texts.area} options={areas} />
        <TextField {...PROSE} control={control} name="description" label={texts.description} />
        <TextField {...PROSE} control={control} name="culture" label={texts.culture} />
      </FormSection>
      {!detailsFirst && details}
      <LeaveGuard form={withLogo} />
    </Screen>
  );
}
