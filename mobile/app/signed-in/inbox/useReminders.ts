import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useRemindersQuery } from '@/store/api/push';
import { useAppSelector } from '@/store/hooks';
import { selectDiscreet } from '@/store/pushAccount';
import { notifier } from '@/utils/push/notifier';

/** Keeps the phone's scheduled reminders in step with the server's. */
export function useReminders() {
  const { data, fulfilledTimeStamp } = useRemindersQuery(undefined, { skip: Platform.OS === 'web' });
  const discreet = useAppSelector(selectDiscreet);

  // After every fetch, since notifications may have been allowed while the app was away.
  useEffect(() => {
    if (data) void notifier.setReminders(data.items, { discreet });
  }, [data, fulfilledTimeStamp, discreet]);
}
