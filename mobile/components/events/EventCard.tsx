import type { CompanyEvent } from '@job-scouting/contract/events';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { EventFacts } from './EventFacts';

export function EventCard({ event, footer }: { event: CompanyEvent; footer?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Event', { id: event.id })} footer={footer}>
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
