import { useEffect } from 'react';
import { useBookingsInfiniteQuery } from '@/store/api/events';
import { useTogglesQuery } from '@/store/api/inbox';
import { notifier } from '@/utils/push/notifier';
import { remindersFor } from '@/utils/push/reminders';

/** Keeps the device's reminders in step with a seeker's bookings, over as many pages as it has room for. */
export function useReminders(options: { skip: boolean }) {
  const { data, fulfilledTimeStamp, hasNextPage, isFetching, isError, fetchNextPage } =
    useBookingsInfiniteQuery(undefined, options);
  const wanted = useTogglesQuery(undefined, options).data?.events;

  // After every fetch, since notifications may have been allowed while the app was away.
  useEffect(() => {
    if (!data || wanted === undefined || isFetching) return;
    const bookings = data.pages.flatMap((page) => page.items);
    const reminders = wanted ? remindersFor(bookings) : [];
    const needsMore = hasNextPage && reminders.length === bookings.length;
    if (!needsMore) void notifier.setReminders(reminders);
    else if (!isError) void fetchNextPage();
  }, [data, fulfilledTimeStamp, wanted, hasNextPage, isFetching, isError, fetchNextPage]);
}
