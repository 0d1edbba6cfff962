import { eventRefusal } from '@job-scouting/contract/event-rules';
import type { CompanyEvent } from '@job-scouting/contract/events';
import { isTimeZone } from '@job-scouting/contract/time';
import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@/app/navigation/routes';
import { CompanyFacts } from '@/components/companies/CompanyFacts';
import { QueryView } from '@/components/data/QueryView';
import { EventFacts } from '@/components/events/EventFacts';
import { HostActions } from '@/components/events/HostActions';
import { AddToCalendar } from '@/components/hiring/AddToCalendar';
import { ReportButton } from '@/components/ReportButton';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { Card, CardLink } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { IconText } from '@/components/ui/IconText';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { eventTexts as texts } from '@/constants/texts/events';
import { useUser } from '@/hooks/useUser';
import { useEventQuery } from '@/store/api/events';
import { formatClock, now } from '@/utils/dates';
import { openOutside } from '@/utils/openOutside';
import { BookButton, CancelBookingButton } from './BookingButton';
import { TicketStub } from './TicketStub';

export default function EventScreen({ route }: ScreenProps<'Event'>) {
  const query = useEventQuery(route.params.id);
  return (
    <QueryView query={query}>{(event) => <EventPage event={event} onRefresh={query.refetch} />}</QueryView>
  );
}

function EventPage({ event, onRefresh }: { event: CompanyEvent; onRefresh: () => unknown }) {
  const navigation = useNavigation();
  const user = useUser();
  const { company, myTicket, onlineUrl } = event;
  const isSeeker = user?.role === 'seeker';
  const isAhead = !eventRefusal(event, now());
  const mayBook = isSeeker && !myTicket && isAhead;
  const mayCancel = myTicket?.status === 'booked' && isAhead;
  const seatAction = myTicket ? <TicketStub ticket={myTicket} /> : <BookButton event={event} />;
  const hostActions = user?.companyId === event.companyId && <HostActions event={event} />;
  return (
    <Screen onRefresh={onRefresh} action={isSeeker ? seatAction : hostActions} worksOffline={!mayBook}>
      <Hero title={event.title} subtitle={company.name} leading={<CompanyLogo company={company} />} />
      <Card>
        <EventFacts event={event}>
          <HostTime event={event} />
          {isSeeker && <IconText icon="people-outline">{texts.capacity(event.capacity)}</IconText>}
        </EventFacts>
        {event.mode === 'online' && onlineUrl && event.status !== 'cancelled' ? (
          <Button
            compact
            variant="secondary"
            icon="open-outline"
            label={texts.join}
            onPress={() => openOutside(onlineUrl)}
          />
        ) : null}
        {event.mode === 'online' && mayBook && (
          <IconText icon="link-outline">{texts.linkAfterBooking}</IconText>
        )}
        {mayCancel && <AddToCalendar kind="event" id={event.id} />}
        {mayCancel && <CancelBookingButton event={event} />}
      </Card>
      {event.description ? (
        <Card>
          <Text variant="title" role="heading">
            {texts.about}
          </Text>
          <Text selectable>{event.description}</Text>
        </Card>
      ) : null}
      {(mayBook || myTicket) && <Callout text={texts.anonymous} />}
      <Card onPress={() => navigation.navigate('Company', { id: company.id })}>
        <Text variant="strong">{company.name}</Text>
        <CompanyFacts company={company} />
        <CardLink label={texts.viewCompany} />
      </Card>
      {isSeeker && <ReportButton target="event" targetId={event.id} />}
    </Screen>
  );
}

/** The start on the host's clocks, where they differ from the device's. An old phone may not know the zone. */
function HostTime({ event: { startsAt, timeZone } }: { event: CompanyEvent }) {
  const there = isTimeZone(timeZone) && formatClock(startsAt, timeZone);
  if (!there || there === formatClock(startsAt)) return null;
  return <IconText icon="globe-outline">{texts.localTime(there, timeZone.replaceAll('_', ' '))}</IconText>;
}
