import { useNavigation } from '@react-navigation/native';
import { shownData } from '@/components/data/QueryView';
import { Card, CardLink } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { noteTexts as texts } from '@/constants/texts/candidates';
import { useNotesInfiniteQuery } from '@/store/api/hiring';
import { NoteText } from './NoteText';

/** For a seeker's card: the team's latest note, which leads to them all. */
export function LatestNote({ publicCode }: { publicCode: string }) {
  const navigation = useNavigation();
  const notes = shownData(useNotesInfiniteQuery(publicCode))?.pages[0]?.items;
  return (
    <Card onPress={() => navigation.navigate('Notes', { publicCode })}>
      <Row spread wrap>
        <Text variant="title">{texts.title}</Text>
        <CardLink label={notes?.length === 0 ? texts.add : texts.open} />
      </Row>
      {notes?.[0] && <NoteText note={notes[0]} numberOfLines={3} />}
    </Card>
  );
}
