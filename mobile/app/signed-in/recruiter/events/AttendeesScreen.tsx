import { hasDayCome } from '@job-scouting/contract/event-rules';
import type { Ticket } from '@job-scouting/contract/events';
import { isTimeZone } from '@job-scouting/contract/time';
import { useCallback, useState } from 'react';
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
import { now } from '@/utils/dates';

export default function AttendeesScreen({ route: { params } }: ScreenProps<'Attendees'>) {
  const { currentData: event } = useEventQuery(params.id);
  const [code, setCode] = useState('');
  const q = useDebounced(code.trim()) || undefined;
  const isEarly = !!event && isTimeZone(event.timeZone) && !hasDayCome(event, now());
  const renderTicket = useCallback(
    (ticket: Ticket) => <TicketRow ticket={ticket} isEarly={isEarly} />,
    [isEarly],
  );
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
          <Callout text={isEarly ? texts.attendeesEarly : texts.attendeesNote} />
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

function TicketRow({ ticket: { id, ticketCode, status }, isEarly }: { ticket: Ticket; isEarly: boolean }) {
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
            disabled={isEarly && !attended}
            busy={marking.isLoading || unmarking.isLoading}
            onPress={() => (attended ? unmark : mark)(id)}
          />
        )}
      </Row>
    </Card>
  );
}
