import type { Booking } from '@job-scouting/contract/events';
import { useNavigation } from '@react-navigation/native';
import { byId, PagedList } from '@/components/data/PagedList';
import { EventCard } from '@/components/events/EventCard';
import { myAreaTexts as texts } from '@/constants/texts/myArea';
import { useCountsQuery } from '@/store/api/account';
import { useBookingsInfiniteQuery } from '@/store/api/events';

const renderBooking = (booking: Booking) => <EventCard event={booking.event} />;

export function BookingList() {
  const navigation = useNavigation();
  const query = useBookingsInfiniteQuery();
  const counts = useCountsQuery();
  // No announcement tells that an event has ended, so a pull corrects the tab's count too.
  const refetch = () => Promise.all([query.refetch(), counts.refetch()]);
  return (
    <PagedList
      query={{ ...query, refetch }}
      renderItem={renderBooking}
      keyOf={byId}
      empty={{
        icon: 'ticket-outline',
        title: texts.noBookingsTitle,
        text: texts.noBookings,
        action: { label: texts.findEvents, onPress: () => navigation.navigate('Tabs', { screen: 'Events' }) },
      }}
    />
  );
}
