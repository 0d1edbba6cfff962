import { signatureInput, type Signature } from '@job-scouting/contract/signatures';
import { useState } from 'react';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { scoutFormTexts } from '@/constants/texts/scoutForm';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSaveSignatureMutation, useSignatureQuery } from '@/store/api/scouts';
import { formatSignature } from './party';

const texts = scoutFormTexts.signature;

/** Shows a recruiter how seekers see them, and edits it. */
export function SignatureRow() {
  const { data: signature } = useSignatureQuery();
  const [editing, setEditing] = useState(false);
  if (!signature) return null;
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="create-outline"
          tone={signature.name ? 'info' : 'warning'}
          title={signature.name ? texts.title : texts.add}
          subtitle={formatSignature(signature) || texts.missing}
          onPress={() => setEditing(true)}
        />
      </SettingsGroup>
      {editing && <SignatureSheet signature={signature} onClose={() => setEditing(false)} />}
    </>
  );
}

function SignatureSheet({ signature, onClose }: { signature: Signature; onClose: () => void }) {
  const [saveSignature] = useSaveSignatureMutation();
  const form = useSchemaForm(signatureInput, signature, { draft: 'signature', followsServer: true });
  const save = form.submit((values) => saveSignature(values).unwrap(), {
    toast: texts.saved,
    leave: onClose,
  });
  return (
    <Sheet
      visible
      title={texts.title}
      onClose={onClose}
      footer={<Button label={texts.save} busy={form.saving} needsConnection onPress={save} />}
    >
      <Text>{texts.text}</Text>
      <TextField control={form.control} name="name" label={texts.name} autoCapitalize="words" />
      <TextField
        control={form.control}
        name="title"
        label={texts.jobTitle}
        placeholder={texts.jobTitleExample}
      />
    </Sheet>
  );
}
