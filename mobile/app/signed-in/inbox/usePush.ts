import { useDeferredValue, useEffect } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useTransport } from '@/hooks/useTransport';
import { useUser } from '@/hooks/useUser';
import { inboxApi } from '@/store/api/inbox';
import { useAppDispatch } from '@/store/hooks';
import { createLocalPushGateway } from '@/utils/push/gateway';
import { notifier } from '@/utils/push/notifier';
import { useOpenNotice } from './useOpenNotice';
import { useReminders } from './useReminders';

/** Shows notices as they arrive, opens the one that is pressed, and keeps a seeker's reminders in step. */
export function usePush() {
  const dispatch = useAppDispatch();
  const transport = useTransport();
  const open = useOpenNotice();
  const online = useOnline();
  const { id: userId, role } = useUser() ?? {};

  // Registers again after an outage, which may have swallowed the first try.
  useEffect(() => {
    if (!userId) return;
    const gateway = createLocalPushGateway(
      transport,
      async (input) =>
        online && dispatch(inboxApi.endpoints.registerPushToken.initiate(input, { track: false })),
    );
    const stop = gateway.onReceive(notifier.show);
    void gateway.register(userId);
    return () => {
      stop();
      gateway.unregister();
    };
  }, [dispatch, transport, userId, online]);

  useEffect(() => void notifier.askPermission(), []);

  // A waiting press opens its screen at once, and a stack that is still mounting would lose it.
  const mounted = useDeferredValue(true, false);
  useEffect(() => (mounted ? notifier.onPress(open) : undefined), [mounted, open]);

  useReminders({ skip: role !== 'seeker' });
}
