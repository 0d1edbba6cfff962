import { hiddenNameInput, type HiddenName } from '@job-scouting/contract/privacy';
import { useState } from 'react';
import { FormSection } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Layout';
import { Chip } from '@/components/ui/Pills';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAddHiddenNameMutation, useRemoveHiddenNameMutation } from '@/store/api/hiding';
import { showToast } from '@/utils/toast';

const BLANK = { name: '' };

export function HiddenNames({ names }: { names: HiddenName[] }) {
  const [addName] = useAddHiddenNameMutation();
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
      {removing && <RemoveNameSheet {...removing} onClose={() => setRemoving(undefined)} />}
    </FormSection>
  );
}

function RemoveNameSheet({ id, name, onClose }: HiddenName & { onClose: () => void }) {
  const [removeName, { isLoading }] = useRemoveHiddenNameMutation();
  async function onPress() {
    if ((await removeName(id)).error) return;
    showToast('success', texts.nameRemoved(name));
    onClose();
  }
  return (
    <ConfirmSheet
      visible
      title={texts.removeNameTitle(name)}
      text={texts.removeNameText}
      confirm={{
        label: texts.removeName,
        variant: 'danger',
        busy: isLoading,
        needsConnection: true,
        onPress,
      }}
      onClose={onClose}
    />
  );
}
