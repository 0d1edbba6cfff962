import type { Event, Notification } from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';
import { notificationTexts } from '@/constants/texts/notifications';
import { reportCrash } from '../crashReports';
import { forgetHistory, pushKey, readHistory, reminderKey, repeats, writeHistory } from './history';
import type { NotificationLink, Notifier } from './notification';
import { pressed, toastNotifier } from './toastNotifier';
import { notificationText } from './wording';

type Notifee = typeof import('@notifee/react-native');

const CHANNEL = 'alerts';
/** Earlier versions made this one, and Android lets no app change a channel's sound. */
const SILENT_CHANNEL = 'notices';

let queue = Promise.resolve();

/** Tasks run in turn, so that a sign-out also removes what was still being scheduled. */
function withNotifee(task: (library: Notifee) => Promise<unknown>): Promise<void> {
  queue = queue.then(async () => void (await task(await import('@notifee/react-native')))).catch(reportCrash);
  return queue;
}

/** On Android, Notifee reads the body as HTML, and a company chooses its own name. */
const escapeHtml = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

async function compose(
  { default: notifee, AndroidImportance }: Notifee,
  id: string,
  body: string,
  link: NotificationLink,
): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: CHANNEL,
    name: notificationTexts.channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    body: Platform.OS === 'android' ? escapeHtml(body) : body,
    data: { link: JSON.stringify(link) },
    ios: { sound: 'default' },
    android: {
      channelId,
      // Android 7 has no channels.
      sound: 'default',
      // Android draws only the icon's outline, and the default icon's is a square.
      smallIcon: 'ic_launcher_monochrome',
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

  show: (message, wording) =>
    withNotifee(async (library) => {
      const { default: notifee } = library;
      const history = await readHistory();
      if (history.pushes.includes(pushKey(message))) return;
      await writeHistory({ ...history, pushes: [...history.pushes, pushKey(message)] });
      if (!(await isAllowed(library))) return toastNotifier.show(message, wording);

      // Of a scheduled reminder and the server's copy, only the first to come is shown.
      const scheduled = history.reminders.find((reminder) => repeats(message, reminder));
      if (scheduled) {
        if (!(await notifee.getTriggerNotificationIds()).includes(reminderKey(scheduled))) return;
        await notifee.cancelTriggerNotification(reminderKey(scheduled));
      }
      const { id, url, target, targetId } = message;
      const text = notificationText(message, wording);
      await notifee.displayNotification(await compose(library, id, text, { id, url, target, targetId }));
    }),

  onPress: toastNotifier.onPress,

  setReminders: (reminders, wording) =>
    withNotifee(async (library) => {
      const { default: notifee, AlarmType, TriggerType } = library;
      const [history, pending] = await Promise.all([readHistory(), notifee.getTriggerNotificationIds()]);
      await notifee.cancelTriggerNotifications();
      await notifee.deleteChannel(SILENT_CHANNEL);
      const shownOrScheduled = history.reminders.filter(
        (reminder) => !pending.includes(reminderKey(reminder)),
      );
      for (const reminder of (await isAllowed(library)) ? reminders : []) {
        const { target, targetId } = reminder;
        const text = notificationText(reminder, wording);
        const notification = await compose(library, reminderKey(reminder), text, { target, targetId });
        const timestamp = Date.parse(reminder.at);
        // Notifee throws on a time that has passed.
        if (timestamp <= Date.now()) continue;
        await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // Fires while the phone dozes, and being inexact needs no permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
        shownOrScheduled.push(reminder);
      }
      await writeHistory({ ...history, reminders: shownOrScheduled });
    }),

  async clear() {
    await toastNotifier.clear();
    await withNotifee(({ default: notifee }) =>
      Promise.all([notifee.cancelAllNotifications(), forgetHistory()]),
    );
  },
};

// Expo Go lacks Notifee's native module, and importing the library there throws.
export const notifier = NativeModules.NotifeeApiModule ? systemNotifier : toastNotifier;
