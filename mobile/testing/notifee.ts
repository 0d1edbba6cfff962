import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const PRESS = 1;
export const [NOT_ASKED, DENIED, ALLOWED] = [-1, 0, 1];

const fresh = () => ({
  permission: NOT_ASKED,
  /** What the person answers when asked. */
  answer: ALLOWED,
  channels: new Map(),
  shown: new Map(),
  /** The text of each notification that the app displayed, in turn. */
  alerts: [],
  scheduled: new Map(),
  launchedBy: null,
});

/** What the phone's notification centre holds. Import this before the app. */
export const centre = fresh();
beforeEach(() => void Object.assign(centre, fresh()));

const settings = () => ({ authorizationStatus: centre.permission });

// Only the native half is replaced, so Notifee's own checks run on every call.
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  async requestPermission() {
    if (centre.permission === NOT_ASKED) centre.permission = centre.answer;
    return settings();
  },
  getNotificationSettings: async () => settings(),
  getInitialNotification: async () => centre.launchedBy && { notification: centre.launchedBy },
  createChannel: async (channel) => centre.channels.set(channel.id, channel),
  deleteChannel: async (id) => centre.channels.delete(id),
  async displayNotification(notification) {
    centre.shown.set(notification.id, notification);
    centre.alerts.push(notification.body);
  },
  createTriggerNotification: async (notification, trigger) =>
    centre.scheduled.set(notification.id, { ...notification, trigger }),
  getTriggerNotificationIds: async () => [...centre.scheduled.keys()],
  // The first is iOS's, and the second Android's.
  cancelTriggerNotification: async (id) => centre.scheduled.delete(id),
  cancelAllNotificationsWithIds: async ([id]) => centre.scheduled.delete(id),
  cancelTriggerNotifications: async () => centre.scheduled.clear(),
  async cancelAllNotifications() {
    centre.scheduled.clear();
    centre.shown.clear();
  },
};

export function pressNotification(notification) {
  const event = { type: PRESS, detail: { notification } };
  return act(async () => DeviceEventEmitter.emit('app.notifee.notification-event', event));
}
