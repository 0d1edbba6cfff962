import { TZDate } from '@date-fns/tz';
import type { CompanyEvent } from '@job-scouting/contract/events';
import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/data/QueryView';
import { EventFacts } from '@/components/events/EventFacts';
import { HostActions } from '@/components/events/HostActions';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { Card, CardLink } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { eventTexts as texts } from '@/constants/texts/events';
import { useUser } from '@/hooks/useUser';
import { useEventQuery } from '@/store/api/events';
import { formatDateTime } from '@/utils/dates';
import { openOutside } from '@/utils/openOutside';
import { BookButton, CancelBookingButton } from './BookingButton';

export default function EventScreen({ route }: ScreenProps<'Event'>) {
  const query = useEventQuery(route.params.id);
  return (
    <QueryView query={query}>{(event) => <EventPage event={event} onRefresh={query.refetch} />}</QueryView>
  );
}

function EventPage({ event, onRefresh }: { event: CompanyEvent; onRefresh: () => unknown }) {
  const navigation = useNavigation();
  const user = useUser();
  const { company, myTicket, onlineUrl, timeZone } = event;
  const isSeeker = user?.role === 'seeker';
  const seat = myTicket?.status === 'cancelled' ? null : myTicket;
  const Booking = seat ? CancelBookingButton : BookButton;
  const hostActions = user?.companyId === event.companyId ? <HostActions event={event} /> : undefined;
  const startOnSite = formatDateTime(new TZDate(event.startsAt, timeZone));
  return (
    <Screen onRefresh={onRefresh} action={isSeeker ? <Booking event={event} /> : hostActions}>
      <Hero title={event.title} subtitle={company.name} leading={<CompanyLogo company={company} />} />
      {seat && (
        <Notice
          tone="success"
          icon="ticket"
          title={texts.yourTicket(seat.ticketCode)}
          text={texts.anonymous}
        />
      )}
      <Card>
        <EventFacts event={event} />
        {startOnSite !== formatDateTime(event.startsAt) && (
          <IconText icon="globe-outline">{texts.localTime(startOnSite, timeZone)}</IconText>
        )}
        {event.mode === 'online' &&
          (onlineUrl ? (
            <Button
              compact
              variant="secondary"
              icon="open-outline"
              label={texts.join}
              onPress={() => openOutside(onlineUrl)}
            />
          ) : (
            <IconText icon="link-outline">{texts.linkAfterBooking}</IconText>
          ))}
      </Card>
      {event.description ? (
        <Card>
          <Text variant="title" role="heading">
            {texts.about}
          </Text>
          <Text selectable>{event.description}</Text>
        </Card>
      ) : null}
      {isSeeker && !seat && <Notice text={texts.anonymous} />}
      <Card onPress={() => navigation.navigate('Company', { id: company.id })}>
        <Text variant="strong">{company.name}</Text>
        <CardLink label={texts.viewCompany} />
      </Card>
    </Screen>
  );
}
