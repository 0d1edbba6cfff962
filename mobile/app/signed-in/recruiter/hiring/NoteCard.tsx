import { noteInput, type Note } from '@job-scouting/contract/hiring';
import { LIMITS } from '@job-scouting/contract/limits';
import { useState } from 'react';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { noteTexts as texts } from '@/constants/texts/candidates';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUser } from '@/hooks/useUser';
import { useDeleteNoteMutation, useEditNoteMutation } from '@/store/api/hiring';
import { NoteText } from './NoteText';

export function NoteCard({ note }: { note: Note }) {
  const isMine = useUser()?.id === note.author?.id;
  const [deleteNote] = useDeleteNoteMutation();
  const [editing, setEditing] = useState(false);
  return (
    <Card testID="note">
      <NoteText note={note} />
      {isMine && (
        <Row wrap>
          <Button
            compact
            variant="secondary"
            label={texts.edit}
            needsConnection
            onPress={() => setEditing(true)}
          />
          <ConfirmButton
            compact
            label={texts.remove.label}
            texts={texts.remove}
            act={() => deleteNote(note.id)}
          />
        </Row>
      )}
      {editing && <NoteEditor note={note} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function NoteEditor({ note: { id, text }, onClose }: { note: Note; onClose: () => void }) {
  const [editNote] = useEditNoteMutation();
  const form = useSchemaForm(noteInput, { text }, { draft: `note:${id}` });
  const save = form.submit((values) => editNote({ id, ...values }).unwrap(), {
    toast: texts.saved,
    leave: onClose,
  });
  return (
    <Sheet
      visible
      title={texts.editTitle}
      onClose={onClose}
      footer={<Button label={texts.save} busy={form.saving} needsConnection onPress={save} />}
    >
      <TextField control={form.control} name="text" label={texts.editField} limit={LIMITS.note} multiline />
    </Sheet>
  );
}
