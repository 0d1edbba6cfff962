import { useNavigation } from '@react-navigation/native';
import { partyName } from '@/components/scouts/party';
import { Card, CardLink } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { interviewTexts as texts } from '@/constants/texts/interviews';
import { useSide } from '@/hooks/useSide';
import { useNextInterviewsQuery } from '@/store/api/interviews';
import { InterviewDetails, InterviewTimes } from './InterviewDetails';
import { InterviewPill } from './InterviewPill';

/** For Home and the Dashboard. A seeker also gets the proposal that waits for their answer. */
export function NextInterview() {
  const navigation = useNavigation();
  const side = useSide();
  const shown = useNextInterviewsQuery().data?.items.filter(({ startsAt }) => startsAt || side === 'seeker');
  return shown?.map(({ scout, ...interview }) => (
    <Card key={interview.id} testID="next-interview" edge="action">
      <Row spread wrap>
        <Row style={{ flexShrink: 1 }}>
          <Icon name="calendar" color="action" />
          <Text variant="strong" color="action" role="heading">
            {interview.startsAt ? texts.next : texts.proposal}
          </Text>
        </Row>
        <InterviewPill interview={interview} />
      </Row>
      <Touchable onPress={() => navigation.navigate('Chat', { id: scout.id })}>
        <Column gap="xs">
          <Text variant="title" numberOfLines={2}>
            {partyName(scout, side)}
          </Text>
          <Row spread wrap>
            <Text variant="small" numberOfLines={2}>
              {scout.position}
            </Text>
            <CardLink label={texts.openChat} />
          </Row>
        </Column>
      </Touchable>
      <InterviewTimes interview={interview} />
      <InterviewDetails interview={interview} />
    </Card>
  ));
}
