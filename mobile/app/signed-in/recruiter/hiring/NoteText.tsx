import type { Note } from '@job-scouting/contract/hiring';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { noteTexts as texts } from '@/constants/texts/candidates';
import { colleagueTexts } from '@/constants/texts/colleagues';
import { formatDateTime } from '@/utils/dates';

/** A note under its author and date. */
export function NoteText({ note, numberOfLines }: { note: Note; numberOfLines?: number }) {
  const date = formatDateTime(note.createdAt);
  return (
    <Column gap="xs">
      <Row spread wrap gap="xs">
        <Text variant="label" color="heading">
          {note.author ? note.author.name || colleagueTexts.unnamed : texts.formerColleague}
        </Text>
        <Text variant="caption">{note.editedAt ? texts.edited(date) : date}</Text>
      </Row>
      <Text selectable={!numberOfLines} numberOfLines={numberOfLines}>
        {note.text}
      </Text>
    </Column>
  );
}
