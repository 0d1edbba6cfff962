import type { Ticket } from '@job-scouting/contract/events';
import type { ScreenProps } from '@/app/navigation/routes';
import { byId, PagedList } from '@/components/data/PagedList';
import { TicketPill } from '@/components/events/EventFacts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { eventTexts as texts } from '@/constants/texts/events';
import { useAttendeesInfiniteQuery, useEventQuery, useMarkAttendedMutation } from '@/store/api/events';

const renderTicket = (ticket: Ticket) => <TicketRow ticket={ticket} />;

export default function AttendeesScreen({ route: { params } }: ScreenProps<'Attendees'>) {
  const { currentData: event } = useEventQuery(params.id);
  return (
    <PagedList
      query={useAttendeesInfiniteQuery({ eventId: params.id })}
      renderItem={renderTicket}
      keyOf={byId}
      empty={{ icon: 'ticket-outline', title: texts.noAttendeesTitle, text: texts.noAttendees }}
      header={
        <>
          {event && (
            <Hero title={event.title} subtitle={texts.seatsBooked(event.bookedCount, event.capacity)} />
          )}
          <Notice text={texts.attendeesNote} />
        </>
      }
    />
  );
}

function TicketRow({ ticket: { id, ticketCode, status } }: { ticket: Ticket }) {
  const [markAttended, { isLoading }] = useMarkAttendedMutation();
  return (
    <Card>
      <Row spread wrap>
        <Column gap="xs">
          <Text variant="title">{ticketCode}</Text>
          <Row>
            <TicketPill status={status} />
          </Row>
        </Column>
        {status === 'booked' && (
          <Button
            compact
            needsConnection
            variant="secondary"
            label={texts.markAttended}
            aria-label={texts.markTicket(ticketCode)}
            busy={isLoading}
            onPress={() => markAttended(id)}
          />
        )}
      </Row>
    </Card>
  );
}
