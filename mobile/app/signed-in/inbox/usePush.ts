import { addListener } from '@reduxjs/toolkit';
import { useDeferredValue, useEffect } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useTransport } from '@/hooks/useTransport';
import { useUser } from '@/hooks/useUser';
import { inboxApi } from '@/store/api/inbox';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDiscreet } from '@/store/pushAccount';
import { signedOut } from '@/store/session';
import { reportCrash } from '@/utils/crashReports';
import { createLocalPushGateway } from '@/utils/push/gateway';
import { notifier } from '@/utils/push/notifier';
import { useOpenNotice } from './useOpenNotice';
import { useReminders } from './useReminders';

/** Shows notices as they arrive, opens the one that is pressed, and keeps the reminders in step. */
export function usePush() {
  const dispatch = useAppDispatch();
  const transport = useTransport();
  const open = useOpenNotice();
  const online = useOnline();
  const userId = useUser()?.id;
  const discreet = useAppSelector(selectDiscreet);

  // Registers again after an outage, which may have swallowed the first try.
  useEffect(() => {
    if (!userId) return;
    const gateway = createLocalPushGateway(
      transport,
      async (input) =>
        online && dispatch(inboxApi.endpoints.registerPushToken.initiate(input, { track: false })),
    );
    const stops = [
      gateway.onReceive((message) => notifier.show(message, { discreet })),
      dispatch(addListener({ actionCreator: signedOut, effect: gateway.unregister })),
    ];
    gateway.register(userId).catch(reportCrash);
    return () => stops.forEach((stop) => stop());
  }, [dispatch, transport, userId, online, discreet]);

  useEffect(() => void notifier.askPermission(), []);

  // A waiting press opens its screen at once, and a stack that is still mounting would lose it.
  const mounted = useDeferredValue(true, false);
  useEffect(() => (mounted ? notifier.onPress(open) : undefined), [mounted, open]);

  useReminders();
}
