import type { CompanyEvent } from '@job-scouting/contract/events';
import { useNavigation } from '@react-navigation/native';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Card, type CardProps } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { EventFacts } from './EventFacts';

export function EventCard({ event, ...card }: { event: CompanyEvent } & Pick<CardProps, 'footer' | 'style'>) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Event', { id: event.id })} {...card}>
      <Row gap="md">
        <CompanyLogo company={event.company} />
        <Column grow gap="xs">
          <Text variant="title" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {event.company.name}
          </Text>
        </Column>
      </Row>
      <EventFacts event={event} brief />
    </Card>
  );
}
