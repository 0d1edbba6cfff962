import { eventRefusal } from '@job-scouting/contract/event-rules';
import type { CompanyEvent, Ticket } from '@job-scouting/contract/events';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { UnverifiedPill } from '@/components/companies/CompanyFacts';
import { StatusPill, Tag } from '@/components/ui/Badges';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { eventTexts as texts } from '@/constants/texts/events';
import { useSide } from '@/hooks/useSide';
import { formatDateTime, formatTime, now } from '@/utils/dates';

const LOOKS = {
  draft: { icon: 'create', tone: 'warning' },
  published: { icon: 'megaphone', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  ended: { icon: 'flag', tone: 'neutral' },
  booked: { icon: 'ticket', tone: 'success' },
  attended: { icon: 'checkmark-done', tone: 'info' },
} as const;

interface Props {
  event: CompanyEvent;
  /** Cuts a long place short, for a list. */
  brief?: boolean;
  /** Further lines, above the tags. */
  children?: ReactNode;
}

/** When, where, and whether there is a seat. */
export function EventFacts({ event, brief, children }: Props) {
  const { startsAt, endsAt, mode } = event;
  const seats = useSeats(event);
  const end = isSameDay(startsAt, endsAt) ? formatTime(endsAt) : formatDateTime(endsAt);
  return (
    <Column>
      <IconText icon="calendar-outline">{`${formatDateTime(startsAt)} – ${end}`}</IconText>
      <IconText
        icon={mode === 'online' ? 'videocam-outline' : 'location-outline'}
        numberOfLines={brief ? 2 : undefined}
      >
        {(mode === 'inPerson' && event.place) || texts.modes[mode]}
      </IconText>
      {children}
      <Row wrap>
        <Tag label={texts.kinds[event.kind]} />
        {event.status !== 'cancelled' && <Tag icon="people-outline" label={seats} />}
        <EventPill event={event} />
        {!event.company.verified && !event.company.gone && <UnverifiedPill label={texts.unverifiedHost} />}
      </Row>
    </Column>
  );
}

export function TicketPill({ status }: Pick<Ticket, 'status'>) {
  return <StatusPill label={texts.tickets[status]} {...LOOKS[status]} />;
}

function useSeats({ status, seatsLeft, bookedCount, capacity }: CompanyEvent): string {
  if (useSide() === 'company' || status !== 'published') return texts.seatsBooked(bookedCount, capacity);
  return seatsLeft > 0 ? texts.seatsLeft(seatsLeft) : texts.full;
}

function EventPill({ event }: { event: CompanyEvent }) {
  const { status, myTicket } = event;
  if (useSide() === 'company' || status !== 'published') {
    return <StatusPill label={texts.statuses[status]} {...LOOKS[status]} />;
  }
  if (myTicket) return <TicketPill status={myTicket.status} />;
  return eventRefusal(event, now()) && <StatusPill label={texts.started} icon="time" tone="neutral" />;
}
