import type { Event, Notification } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { inboxTexts } from '@/constants/texts/inbox';
import { reportCrash } from '../crashReports';
import type { NotificationLink, Notifier } from './notification';
import { pressed, toastNotifier } from './toastNotifier';

type Notifee = typeof import('@notifee/react-native');

const CHANNEL = 'notices';

let queue = Promise.resolve();

/** Tasks run in turn, so that a sign-out also removes what was still being scheduled. */
function withNotifee(task: (library: Notifee) => Promise<unknown>): Promise<void> {
  queue = queue.then(async () => void (await task(await import('@notifee/react-native')))).catch(reportCrash);
  return queue;
}

/** The server's reminder shares this id, so it replaces the local one and does not double it. */
const reminderId = (eventId: string) => `event-${eventId}`;

async function compose(
  { default: notifee, AndroidImportance }: Notifee,
  id: string,
  body: string,
  link: NotificationLink,
): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: CHANNEL,
    name: inboxTexts.channel,
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    body,
    data: { link: JSON.stringify(link) },
    android: {
      channelId,
      // Android draws only the icon's outline, and the default icon's is a square.
      smallIcon: 'ic_launcher_monochrome',
      onlyAlertOnce: link.target === 'event',
      pressAction: { id: 'default' },
    },
  };
}

async function isAllowed({ default: notifee, AuthorizationStatus }: Notifee): Promise<boolean> {
  return (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function open(notification: Notification | undefined) {
  const link = notification?.data?.link;
  if (typeof link === 'string') pressed(JSON.parse(link) as NotificationLink);
}

const systemNotifier: Notifier = {
  start: () =>
    void withNotifee(async ({ default: notifee, EventType }) => {
      const onEvent = async ({ type, detail }: Event) => {
        if (type === EventType.PRESS) open(detail.notification);
      };
      notifee.onBackgroundEvent(onEvent);
      notifee.onForegroundEvent(onEvent);
      // iOS reports the press that started the app as a foreground event.
      if (Platform.OS === 'android') open((await notifee.getInitialNotification())?.notification);
    }),

  askPermission: () => withNotifee(({ default: notifee }) => notifee.requestPermission()),

  show: (message) =>
    withNotifee(async (library) => {
      if (!(await isAllowed(library))) return toastNotifier.show(message);
      const { id, kind, title, url, target, targetId } = message;
      const key = kind === 'eventReminder' && targetId ? reminderId(targetId) : id;
      return library.default.displayNotification(
        await compose(library, key, title, { id, url, target, targetId }),
      );
    }),

  onPress: toastNotifier.onPress,

  setReminders: (reminders) =>
    withNotifee(async (library) => {
      await library.default.cancelTriggerNotifications();
      if (!(await isAllowed(library))) return;
      for (const { eventId, title, at } of reminders) {
        const notification = await compose(library, reminderId(eventId), title, {
          target: 'event',
          targetId: eventId,
        });
        // Notifee throws on a time that has passed.
        if (at <= Date.now()) continue;
        await library.default.createTriggerNotification(notification, {
          type: library.TriggerType.TIMESTAMP,
          timestamp: at,
        });
      }
    }),

  async clear() {
    await toastNotifier.clear();
    await withNotifee(({ default: notifee }) => notifee.cancelAllNotifications());
  },
};

// Expo Go lacks Notifee's native module, and importing the library there throws.
export const notifier = NativeModules.NotifeeApiModule ? systemNotifier : toastNotifier;
