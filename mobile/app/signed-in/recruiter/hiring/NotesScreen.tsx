import { noteInput, type Note } from '@job-scouting/contract/hiring';
import { LIMITS } from '@job-scouting/contract/limits';
import type { ScreenProps } from '@/app/navigation/routes';
import { byId, PagedList } from '@/components/data/PagedList';
import { shownData } from '@/components/data/QueryView';
import { FormSection } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { seekerName } from '@/components/seekers/seekerName';
import { Button } from '@/components/ui/Button';
import { noteTexts as texts } from '@/constants/texts/candidates';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAddNoteMutation, useNotesInfiniteQuery } from '@/store/api/hiring';
import { useSeekerQuery } from '@/store/api/search';
import { NoteCard } from './NoteCard';

const BLANK = { text: '' };

const renderNote = (note: Note) => <NoteCard note={note} />;

/** What colleagues have written about a seeker. */
export default function NotesScreen({ route }: ScreenProps<'Notes'>) {
  const { publicCode } = route.params;
  const query = useNotesInfiniteQuery(publicCode);
  return (
    <PagedList
      query={query}
      renderItem={renderNote}
      keyOf={byId}
      empty={{ icon: 'document-text-outline', ...texts.none }}
      header={shownData(query) && <NewNote publicCode={publicCode} />}
    />
  );
}

function NewNote({ publicCode }: { publicCode: string }) {
  const seeker = useSeekerQuery(publicCode).data?.seeker;
  const [addNote] = useAddNoteMutation();
  const form = useSchemaForm(noteInput, BLANK, { draft: `note:${publicCode}` });
  const add = form.submit((values, clientId) => addNote({ publicCode, ...values, clientId }).unwrap(), {
    toast: texts.added,
    values: () => BLANK,
  });
  return (
    <FormSection>
      <TextField
        control={form.control}
        name="text"
        label={texts.field(seeker ? seekerName(seeker) : publicCode)}
        hint={texts.hint}
        limit={LIMITS.note}
        multiline
      />
      <Button label={texts.add} busy={form.saving} needsConnection onPress={add} />
    </FormSection>
  );
}
