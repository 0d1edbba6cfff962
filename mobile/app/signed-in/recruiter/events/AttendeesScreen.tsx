import type { Ticket } from '@job-scouting/contract/events';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { byId, PagedList } from '@/components/data/PagedList';
import { TicketPill } from '@/components/events/EventFacts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Layout';
import { Callout } from '@/components/ui/Callout';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { eventTexts as texts } from '@/constants/texts/events';
import { useDebounced } from '@/hooks/useDebounced';
import {
  useAttendeesInfiniteQuery,
  useEventQuery,
  useMarkAttendedMutation,
  useUnmarkAttendedMutation,
} from '@/store/api/events';

const renderTicket = (ticket: Ticket) => <TicketRow ticket={ticket} />;

export default function AttendeesScreen({ route: { params } }: ScreenProps<'Attendees'>) {
  const { currentData: event } = useEventQuery(params.id);
  const [code, setCode] = useState('');
  const q = useDebounced(code.trim()) || undefined;
  return (
    <PagedList
      query={useAttendeesInfiniteQuery({ id: params.id, q })}
      renderItem={renderTicket}
      keyOf={byId}
      empty={
        q
          ? { icon: 'search-outline', title: texts.noTicketTitle, text: texts.noTicket }
          : { icon: 'ticket-outline', title: texts.noAttendeesTitle, text: texts.noAttendees }
      }
      header={
        <>
          {event && (
            <Hero title={event.title} subtitle={texts.seatsBooked(event.bookedCount, event.capacity)} />
          )}
          <Callout text={texts.attendeesNote} />
          <SearchField
            label={texts.findTicket}
            value={code}
            onChangeText={setCode}
            autoCapitalize="characters"
            maxLength={20}
          />
        </>
      }
    />
  );
}

function TicketRow({ ticket: { id, ticketCode, status } }: { ticket: Ticket }) {
  const [mark, marking] = useMarkAttendedMutation();
  const [unmark, unmarking] = useUnmarkAttendedMutation();
  const attended = status === 'attended';
  const label = attended ? texts.undoAttended : texts.markAttended;
  return (
    <Card>
      <Row spread wrap>
        <Column gap="xs">
          <Text variant="title">{ticketCode}</Text>
          <Row>
            <TicketPill status={status} />
          </Row>
        </Column>
        {status !== 'cancelled' && (
          <Button
            compact
            needsConnection
            variant={attended ? 'link' : 'secondary'}
            label={label}
            aria-label={`${label}: ${ticketCode}`}
            busy={marking.isLoading || unmarking.isLoading}
            onPress={() => (attended ? unmark : mark)(id)}
          />
        )}
      </Row>
    </Card>
  );
}
