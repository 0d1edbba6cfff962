import { LIMITS } from '@job-scouting/contract/limits';
import { positionInput, type Position } from '@job-scouting/contract/positions';
import { skipToken } from '@reduxjs/toolkit/query';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/data/QueryView';
import { FormSection } from '@/components/form/Field';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { TermsFields } from '@/components/terms/TermsFields';
import { termsField, termsValues } from '@/components/terms/termsForm';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { positionTexts as texts } from '@/constants/texts/positions';
import { useCatalog } from '@/hooks/useCatalog';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  useCreatePositionMutation,
  useDeletePositionMutation,
  useEditPositionMutation,
  usePositionsQuery,
} from '@/store/api/positions';
import { useScoutQuery } from '@/store/api/scouts';

const positionForm = positionInput.omit({ clientId: true }).extend({ terms: termsField });

/** Edits a position, or writes a new one: blank, or from a scout that was sent. */
export default function PositionEditorScreen({ route }: ScreenProps<'PositionEditor'>) {
  const { id, scoutId } = route.params ?? {};
  const positions = usePositionsQuery();
  const scout = useScoutQuery(scoutId ?? skipToken);
  if (scoutId) {
    return (
      <QueryView query={scout}>
        {({ position: title, terms, message }) => (
          <Editor key={scoutId} start={{ title, terms, message }} scoutId={scoutId} />
        )}
      </QueryView>
    );
  }
  if (!id) return <Editor start={{}} />;
  return (
    <QueryView query={positions}>
      {({ pages }) => {
        const stored = pages[0]?.items.find((position) => position.id === id);
        return stored ? (
          <Editor key={id} start={stored} />
        ) : (
          <EmptyState icon="trash-outline" {...texts.gone} />
        );
      }}
    </QueryView>
  );
}

function Editor({ start, scoutId }: { start: Partial<Position>; scoutId?: string }) {
  const navigation = useNavigation();
  const [id, setId] = useState(start.id);
  const [createPosition] = useCreatePositionMutation();
  const [editPosition] = useEditPositionMutation();
  const [deletePosition] = useDeletePositionMutation();
  const { title = '', message = '', listed = false } = start;
  const form = useSchemaForm(
    positionForm,
    { title, message, listed, terms: termsValues(start.terms, useCatalog().currency) },
    { draft: `position:${start.id ?? scoutId ?? 'new'}`, followsServer: true },
  );
  const { control } = form;

  const save = form.submit(
    async (values, clientId) => {
      const saving = id ? editPosition({ ...values, id }) : createPosition({ ...values, clientId });
      setId((await saving.unwrap()).id);
    },
    { toast: texts.saved, leave: () => navigation.goBack() },
  );

  return (
    <Screen action={<Button label={texts.save} busy={form.saving} needsConnection onPress={save} />}>
      <FormSection>
        <TextField control={control} name="title" label={texts.name} placeholder={texts.nameExample} />
        <TextField
          control={control}
          name="message"
          label={texts.letter}
          hint={scoutId ? texts.copiedLetterHint : texts.letterHint}
          limit={LIMITS.scoutMessage}
          multiline
        />
      </FormSection>
      <TermsFields control={control} />
      <FormSection>
        <SwitchField control={control} name="listed" label={texts.list} hint={texts.listHint} />
      </FormSection>
      {id && (
        <ConfirmButton
          label={texts.remove.label}
          texts={texts.remove}
          act={() => deletePosition(id)}
          onDone={() => form.abandon(() => navigation.goBack())}
        />
      )}
      <LeaveGuard form={form} />
    </Screen>
  );
}
