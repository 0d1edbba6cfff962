import { LIMITS } from '@job-scouting/contract/limits';
import { positionInput, type Position } from '@job-scouting/contract/positions';
import { skipToken } from '@reduxjs/toolkit/query';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Missing, QueryView } from '@/components/data/QueryView';
import { FormSection } from '@/components/form/Field';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { TermsFields } from '@/components/terms/TermsFields';
import { termsField, termsValues } from '@/components/terms/termsForm';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Screen } from '@/components/ui/Screen';
import { positionTexts as texts } from '@/constants/texts/positions';
import { useCatalog } from '@/hooks/useCatalog';
import { useLastKnown } from '@/hooks/useLastKnown';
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
  const stored = positions.data?.pages[0]?.items.find((position) => position.id === id);
  const position = useLastKnown(stored);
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
  if (!positions.data) return <Missing query={positions} />;
  return <Editor start={position ?? { id }} isDeleted={!stored} />;
}

interface Props {
  start: Partial<Position>;
  scoutId?: string;
  isDeleted?: boolean;
}

function Editor({ start, scoutId, isDeleted }: Props) {
  const navigation = useNavigation();
  const [createdId, setCreatedId] = useState<string>();
  const id = createdId ?? (isDeleted ? undefined : start.id);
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
      if (id) await editPosition({ ...values, id }).unwrap();
      else setCreatedId((await createPosition({ ...values, clientId }).unwrap()).id);
    },
    { toast: texts.saved, leave: () => navigation.goBack() },
  );

  return (
    <Screen action={<Button label={texts.save} busy={form.saving} needsConnection onPress={save} />}>
      {isDeleted && <Callout tone="warning" icon="trash" text={texts.deleted} />}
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
