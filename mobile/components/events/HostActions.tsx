import { eventRefusal } from '@job-scouting/contract/event-rules';
import type { CompanyEvent } from '@job-scouting/contract/events';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { eventTexts as texts } from '@/constants/texts/events';
import { now } from '@/utils/dates';

/** What the company that posted an event can do with it. */
export function HostActions({ event }: { event: CompanyEvent }) {
  const navigation = useNavigation();
  const look = { compact: true, variant: 'secondary', style: { flexGrow: 1 } } as const;
  return (
    <Row wrap>
      {!eventRefusal(event, now()) && (
        <Button
          {...look}
          icon="create-outline"
          label={texts.edit}
          onPress={() => navigation.navigate('EventEditor', { id: event.id })}
        />
      )}
      {event.status !== 'draft' && (
        <Button
          {...look}
          icon="people-outline"
          label={texts.attendees}
          onPress={() => navigation.navigate('Attendees', { id: event.id })}
        />
      )}
    </Row>
  );
}
