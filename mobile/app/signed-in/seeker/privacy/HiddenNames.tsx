import { hiddenNameInput, type HiddenName } from '@job-scouting/contract/privacy';
import { useState } from 'react';
import { FormSection } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ConfirmWriteSheet } from '@/components/ui/ConfirmWriteSheet';
import { Row } from '@/components/ui/Layout';
import { Chip } from '@/components/ui/Pills';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAddHiddenNameMutation, useRemoveHiddenNameMutation } from '@/store/api/hiding';

const BLANK = { name: '' };

export function HiddenNames({ names }: { names: HiddenName[] }) {
  const [addName] = useAddHiddenNameMutation();
  const [removeName] = useRemoveHiddenNameMutation();
  const [removing, setRemoving] = useState<HiddenName>();
  const form = useSchemaForm(hiddenNameInput, BLANK, { draft: 'hiddenName' });
  const add = form.submit((values) => addName(values).unwrap(), {
    toast: texts.nameListed,
    values: () => BLANK,
  });

  return (
    <FormSection title={texts.hideMeFrom}>
      {names.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {names.map((entry) => (
            <Chip key={entry.id} label={entry.name} onRemove={() => setRemoving(entry)} />
          ))}
        </Row>
      )}
      <TextField
        control={form.control}
        name="name"
        label={texts.companyName}
        hint={texts.hideMeFromLine}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={add}
      />
      <Button
        compact
        icon="add"
        label={texts.addName}
        busy={form.saving}
        needsConnection
        allowed="whileSuspended"
        onPress={add}
      />
      {removing && (
        <ConfirmWriteSheet
          texts={texts.removingName(removing.name)}
          act={() => removeName(removing.id)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </FormSection>
  );
}
